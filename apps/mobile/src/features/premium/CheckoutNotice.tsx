import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotaStore } from './quotaStore';
import type { CheckoutOutcome } from './useCheckout';
import { Notice } from '../../components/Notice';
import type { Tone } from '../../theme';

const OUTCOME_TONES: Record<CheckoutOutcome, Tone> = {
  purchased: 'success',
  restored: 'success',
  nothingToRestore: 'info',
  cancelled: 'info',
  passActive: 'info',
  subscriptionActive: 'info',
  restoreRequired: 'info',
  refused: 'error',
  offline: 'error',
  unavailable: 'error',
};

/** The outcome of the last store operation, or else the failure of the last receipt. */
export function CheckoutNotice({ outcome }: { outcome: CheckoutOutcome | null }): ReactNode {
  const { t } = useTranslation('premium');
  const receiptFailure = useQuotaStore((state) => state.receiptFailure);

  if (outcome)
    return <Notice isPinned tone={OUTCOME_TONES[outcome]} message={t(`outcomes.${outcome}`)} />;
  if (!receiptFailure) return null;
  return (
    <Notice
      isPinned
      tone={receiptFailure === 'unsent' ? 'warning' : 'error'}
      message={t(`receipt.${receiptFailure}`)}
    />
  );
}
