import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refusal } from './syncEngine';
import { Notice } from '../../components/Notice';
import { useCard, useCardIds, useCardTitle } from '../cards/cardHooks';

/** The limits that openapi.yaml states for PUT /cards/{id}. */
const LIMITS = { cardLimit: 5000, cardMegabytes: 8, accountGigabytes: 5 };
const MAX_NAMED_CARD_COUNT = 3;

interface CardRefusal extends Refusal {
  reason: 'sizeLimit' | 'unreadable';
}

function isCardRefusal(refusal: Refusal): refusal is CardRefusal {
  return refusal.reason === 'sizeLimit' || refusal.reason === 'unreadable';
}

function CardRefusalNotice({ cardId, reason }: CardRefusal): ReactNode {
  const { t } = useTranslation('backup');
  const title = useCardTitle(useCard(cardId));
  return <Notice tone="warning" message={t(`refusals.${reason}`, { title, ...LIMITS })} />;
}

/** Explains each cause once, and names the card where the remedy depends on it. */
export function RefusalNotices({ refusals }: { refusals: Refusal[] }): ReactNode {
  const { t } = useTranslation('backup');
  const cardIds = useCardIds();
  const reasons = new Set(refusals.map(({ reason }) => reason));
  const cardRefusals = refusals
    .filter(isCardRefusal)
    .filter(({ cardId }) => cardIds.includes(cardId));

  return (
    <>
      {reasons.has('countLimit') && (
        <Notice tone="warning" message={t('refusals.countLimit', LIMITS)} />
      )}
      {reasons.has('newerVersion') && (
        <Notice tone="warning" message={t('refusals.newerVersion')} />
      )}
      {cardRefusals.slice(0, MAX_NAMED_CARD_COUNT).map((refusal) => (
        <CardRefusalNotice key={refusal.cardId} {...refusal} />
      ))}
    </>
  );
}
