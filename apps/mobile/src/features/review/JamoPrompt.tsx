import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JamoGlyph } from './JamoGlyph';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListenButton } from '../../components/ListenButton';
import { getJamoInfo } from '../../hangul';
import { colors, sizes, spacing } from '../../theme';

interface Props {
  jamo: string;
  /** Hides the shape. The name and the sound stay. */
  isHidden?: boolean;
}

/** A jamo with its name and sound. */
export function JamoPrompt({ jamo, isHidden = false }: Props): ReactNode {
  const { t } = useTranslation('review');
  const { name, romanizedName, sound } = getJamoInfo(jamo);

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={isHidden ? t('hiddenLetter') : jamo}
        accessibilityLanguage={isHidden ? undefined : 'ko'}
        style={[styles.glyph, isHidden && styles.hiddenGlyph]}
      >
        {isHidden ? <Icon icon={EyeOff} color="textMuted" /> : <JamoGlyph jamo={jamo} size={40} />}
      </View>
      <View style={styles.names}>
        <AppText
          role="heading"
          variant="title"
          language="en"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {romanizedName}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('sound', { sound })}
        </AppText>
      </View>
      <ListenButton koreanText={name} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  glyph: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  hiddenGlyph: { backgroundColor: colors.surfaceMuted },
  names: { flexShrink: 1, alignItems: 'flex-start' },
  name: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
});
