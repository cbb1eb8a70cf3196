import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { REQUIRED_PASS_COUNT } from './lesson';
import type { PlanEntry } from './practicePlan';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { romanizeText } from '../../hangul';
import { colors, mutedButtonStyle, pressedStyle, sizes } from '../../theme';

interface Props {
  entry: PlanEntry;
  isCurrent: boolean;
  onSelect(syllable: string): void;
}

export function SyllableTile({ entry, isCurrent, onSelect }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { syllable, completed, passCount } = entry;
  const status = completed
    ? t('practised')
    : t('stages.blank', { passed: passCount, required: REQUIRED_PASS_COUNT });

  return (
    <Pressable
      role="radio"
      // A label has one language, so the romanization serves voices that cannot read Hangul.
      aria-label={t('syllableLabel', { syllable, romanization: romanizeText(syllable), status })}
      aria-checked={isCurrent}
      onPress={() => onSelect(syllable)}
      style={({ pressed }) => [
        styles.tile,
        isCurrent && styles.current,
        completed && styles.completed,
        pressed && pressedStyle,
      ]}
    >
      <AppText
        language="ko"
        variant="korean"
        color={completed ? 'success' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {syllable}
      </AppText>
      {passCount > 0 && (
        <Bar
          progress={passCount / REQUIRED_PASS_COUNT}
          animated={false}
          width={32}
          height={4}
          borderWidth={0}
          color={colors.progress}
          unfilledColor={colors.outlineMuted}
          style={styles.bar}
        />
      )}
      {completed && (
        <View style={styles.check}>
          <Icon icon={Check} color="success" size={12} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...mutedButtonStyle,
    height: sizes.touchTarget,
  },
  current: { borderColor: colors.outline, backgroundColor: colors.surface },
  completed: { backgroundColor: colors.successSurface },
  bar: { position: 'absolute', bottom: 2 },
  check: { position: 'absolute', top: 1, right: 1 },
});
