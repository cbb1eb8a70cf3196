import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';
import { useTrackEvent } from '../analytics/analyticsStore';
import { CardStepHeader } from '../cards/CardStepHeader';
import { useOpenStep } from '../cards/useOpenStep';

interface Props {
  cardId: string;
  /** Pass false where the primary action already opens the card maker. */
  canSkip?: boolean;
}

export function PracticeHeader({ cardId, canSkip = true }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const openStep = useOpenStep(cardId);
  const trackEvent = useTrackEvent();

  function skipPractice(): void {
    trackEvent('practice_skipped');
    openStep('decorate');
  }

  return (
    <CardStepHeader
      cardId={cardId}
      step="practise"
      title={t('title')}
      trailing={
        canSkip && <TextButton label={t('skip')} onPress={skipPractice} style={styles.skip} />
      }
    />
  );
}

const styles = StyleSheet.create({
  skip: { paddingHorizontal: spacing.md },
});
