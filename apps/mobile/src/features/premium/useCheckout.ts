import { useRef, useState } from 'react';

import { getBillingErrorCode, getPurchaseConflict, type PurchaseConflict } from './purchaseRules';
import { useQuotaStore } from './quotaStore';
import { useQuota } from './useQuota';
import type { BillingErrorCode, OfferId } from '../../services/billing';
import { useServices } from '../../services/services';
import { useTrackEvent } from '../analytics/analyticsStore';

export type CheckoutOutcome =
  | BillingErrorCode
  | PurchaseConflict
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreRequired';

export interface Checkout {
  /** The pass by default, and null by default while Premium is active. */
  selectedOfferId: OfferId | null;
  /** True when the active entitlement rules out the selected offer. */
  isBlocked: boolean;
  isBusy: boolean;
  outcome: CheckoutOutcome | null;
  selectOffer(offerId: OfferId): void;
  purchaseOffer(offerId: OfferId): void;
  restorePurchase(): void;
  resendReceipt(): void;
}

/** Runs purchases and restores. A receipt that fails has no outcome: the quota store reports it. */
export function useCheckout(): Checkout {
  const { billing, haptics } = useServices();
  const submitPurchase = useQuotaStore((state) => state.submitPurchase);
  const synchronizeQuota = useQuotaStore((state) => state.synchronizeQuota);
  const activeOfferId = useQuota().entitlement.source;
  const trackEvent = useTrackEvent();
  const [chosenOfferId, setChosenOfferId] = useState<OfferId | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  const selectedOfferId = chosenOfferId ?? (activeOfferId === null ? 'pass7' : null);
  const conflict = selectedOfferId && getPurchaseConflict(selectedOfferId, activeOfferId);

  async function runOperation(operation: () => Promise<CheckoutOutcome | null>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    setOutcome(await operation().catch(getBillingErrorCode));
    setIsBusy(false);
    isRunningRef.current = false;
  }

  async function purchaseOffer(offerId: OfferId): Promise<CheckoutOutcome | null> {
    // The store account can hold a purchase that the server has not assigned to this subject.
    const ownedPurchase = await billing.getEntitlement();
    if (ownedPurchase?.isActive && getPurchaseConflict(offerId, ownedPurchase.source))
      return 'restoreRequired';

    const purchase = await billing.purchase(offerId);
    trackEvent('purchase_completed');
    if (!(await submitPurchase(purchase))) return null;
    haptics.playFeedback('success');
    setChosenOfferId(null);
    return 'purchased';
  }

  async function restorePurchase(): Promise<CheckoutOutcome | null> {
    setChosenOfferId(null);
    const purchase = await billing.restore();
    if (!purchase) return 'nothingToRestore';
    const isAccepted = await submitPurchase(purchase);
    if (!purchase.isActive) return 'nothingToRestore';
    return isAccepted ? 'restored' : null;
  }

  return {
    selectedOfferId,
    isBlocked: conflict !== null,
    isBusy,
    outcome: isBusy ? null : (conflict ?? outcome),
    selectOffer(offerId) {
      setChosenOfferId(offerId);
      setOutcome(null);
    },
    purchaseOffer: (offerId) => void runOperation(() => purchaseOffer(offerId)),
    restorePurchase: () => void runOperation(restorePurchase),
    resendReceipt: () => void runOperation(() => synchronizeQuota().then(() => null)),
  };
}
