import { z } from 'zod';

import { offerIdSchema } from './quota';
import {
  BillingError,
  type BillingErrorCode,
  type OfferId,
  type StoreEntitlement,
} from '../../services/billing';

/** The state of the purchase whose receipt the server last answered. The receipt is not stored. */
export const submittedPurchaseSchema = z.object({
  source: offerIdSchema,
  isActive: z.boolean(),
  expiresAt: z.string(),
});

export type SubmittedPurchase = z.infer<typeof submittedPurchaseSchema>;
export type PurchaseConflict = 'passActive' | 'subscriptionActive';

/**
 * Returns whether purchase is new or has ended since submitted. A renewal is not sent: the server
 * asks the store itself, and a receipt sent after a sign-out would take Premium from the account.
 */
export function needsSubmission(
  purchase: StoreEntitlement,
  submitted: SubmittedPurchase | null,
): boolean {
  if (purchase.source !== submitted?.source || purchase.isActive !== submitted.isActive)
    return true;
  return purchase.source === 'pass7' && purchase.expiresAt !== submitted.expiresAt;
}

/** Returns why offerId cannot be bought while activeOfferId is active, or null if it can. */
export function getPurchaseConflict(
  offerId: OfferId,
  activeOfferId: OfferId | null,
): PurchaseConflict | null {
  if (activeOfferId === 'monthly') return 'subscriptionActive';
  return activeOfferId === 'pass7' && offerId === 'pass7' ? 'passActive' : null;
}

/** Returns the code of a BillingError, and unavailable for any other error. */
export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unavailable';
}
