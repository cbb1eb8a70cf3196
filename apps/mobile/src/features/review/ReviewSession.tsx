import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUESTION_CONTROLS_HEIGHT, QuestionView } from './QuestionView';
import { ReviewHeader } from './ReviewHeader';
import type { ReviewItem } from './reviewItem';
import { ReviewSummary } from './ReviewSummary';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme';
import { useTrackEvent } from '../analytics/analyticsStore';
import { CanvasSizer } from '../practice/CanvasSizer';

/** Asks for each of items in turn, then shows the summary. */
export function ReviewSession({ items }: { items: ReviewItem[] }): ReactNode {
  const { t } = useTranslation('review');
  const trackEvent = useTrackEvent();
  const [itemIndex, setItemIndex] = useState(0);
  const isLastItem = itemIndex === items.length - 1;

  function showNextItem(): void {
    if (isLastItem) trackEvent('review_completed');
    setItemIndex(itemIndex + 1);
  }

  if (itemIndex === items.length) return <ReviewSummary jamoList={items.map(({ jamo }) => jamo)} />;

  return (
    <Screen header={<ReviewHeader />} isScrollable={false} contentStyle={styles.content}>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar completedCount={itemIndex} totalCount={items.length} label={t('progress')} />
        </View>
        <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('position', { position: itemIndex + 1, total: items.length })}
        </AppText>
      </View>
      <CanvasSizer controlsHeight={QUESTION_CONTROLS_HEIGHT}>
        {(canvasSize) => (
          <QuestionView
            key={itemIndex}
            item={items[itemIndex]}
            canvasSize={canvasSize}
            nextLabel={t(isLastItem ? 'finish' : 'nextLetter')}
            onNext={showNextItem}
          />
        )}
      </CanvasSizer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
