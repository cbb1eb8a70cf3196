import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getPlanProgress, type PlanEntry } from './practicePlan';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { pressedStyle, sizes, spacing } from '../../theme';

interface Props {
  plan: PlanEntry[];
  onPress(): void;
}

/** The overall progress. It opens the list of syllables. */
export function PlanProgressButton({ plan, onPress }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const progress = getPlanProgress(plan);
  const counts = { completed: progress.completedCount, total: progress.totalCount };

  return (
    <Pressable
      role="button"
      aria-label={t('progress', counts)}
      accessibilityHint={t('syllableList')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      <View style={styles.counts}>
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {t('progressShort', counts)}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" size={16} />
      </View>
      <ProgressBar {...progress} label={t('progress', counts)} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 64, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  counts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
