import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LevelMeter } from './LevelMeter';
import { JAMO_LEVELS } from './reviewItem';
import { useReviewStore } from './reviewStore';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { ALL_JAMO } from '../../hangul';
import { spacing } from '../../theme';

/** The count of learned jamo, and the legend of the levels. */
export function AlphabetProgress(): ReactNode {
  const { t } = useTranslation('review');
  const learnedCount = useReviewStore((state) => Object.keys(state.items).length);
  const label = t('alphabet.progress', { learned: learnedCount, total: ALL_JAMO.length });

  return (
    <Panel>
      <View>
        <AppText variant="title">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('alphabet.instruction')}
        </AppText>
      </View>
      <ProgressBar completedCount={learnedCount} totalCount={ALL_JAMO.length} label={label} />
      <View aria-hidden style={styles.legend}>
        {JAMO_LEVELS.slice(1).map((level) => (
          <View key={level} style={styles.legendItem}>
            <LevelMeter level={level} />
            <AppText variant="label" color="textMuted">
              {t(`alphabet.levels.${level}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
