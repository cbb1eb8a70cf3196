import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme';
import type { Card, CardStatus } from '../cards/card';
import { usePracticeProgress } from '../practice/usePracticeProgress';

const STATUS_TONES: Record<CardStatus, Tone> = {
  draft: 'neutral',
  translated: 'warning',
  practised: 'info',
  finished: 'success',
};

export function CardStatusBadge({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation(['home', 'cards']);
  const progress = usePracticeProgress(card.id);

  if (card.status === 'translated' && progress && progress.completedCount > 0) {
    return (
      <Badge
        tone="info"
        label={t('practisedCount', {
          completed: progress.completedCount,
          total: progress.totalCount,
        })}
      />
    );
  }
  return <Badge tone={STATUS_TONES[card.status]} label={t(`cards:statuses.${card.status}`)} />;
}
