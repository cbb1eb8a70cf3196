import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { JamoGlyph } from './JamoGlyph';
import { LevelMeter } from './LevelMeter';
import { getJamoLevel } from './reviewItem';
import { useReviewStore } from './reviewStore';
import { AppText } from '../../components/AppText';
import { getJamoInfo } from '../../hangul';
import { colors, pressedStyle, sizes, spacing } from '../../theme';

/** A jamo with its sound and level. It opens the jamo's lesson. */
export function AlphabetTile({ jamo }: { jamo: string }): ReactNode {
  const { t } = useTranslation('review');
  const { navigate } = useNavigation();
  const level = useReviewStore((state) => getJamoLevel(state.items[jamo]));
  const { romanizedName, sound } = getJamoInfo(jamo);

  return (
    <Pressable
      role="button"
      aria-label={t('labelWithValue', {
        label: romanizedName,
        value: t(`alphabet.levels.${level}`),
      })}
      onPress={() => navigate('JamoPractice', { jamo })}
      style={({ pressed }) => [
        styles.tile,
        level !== 'new' && styles.learned,
        pressed && pressedStyle,
      ]}
    >
      <JamoGlyph jamo={jamo} size={34} />
      <AppText variant="label" language="en" numberOfLines={1} maxFontSizeMultiplier={1.6}>
        {sound}
      </AppText>
      <LevelMeter level={level} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  learned: { borderColor: colors.progress, backgroundColor: colors.successSurface },
});
