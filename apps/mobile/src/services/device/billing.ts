import { type Billing, BillingError } from '../billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The Billing of a build that has no store adapter. */
export const unavailableBilling: Billing = {
  getOffers: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
};
