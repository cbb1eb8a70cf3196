export type OfferId = 'pass7' | 'monthly';

export interface Offer {
  id: OfferId;
  /** The price as the store formats it for the user's region. */
  displayPrice: string;
}

/** A purchase as the store reports it. Only the server's verification of receipt grants Premium. */
export interface StoreEntitlement {
  source: OfferId;
  isActive: boolean;
  /** ISO 8601 end of the pass or of the current subscription period. */
  expiresAt: string;
  receipt: string;
}

export type BillingErrorCode = 'cancelled' | 'refused' | 'offline' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed: code=${code}`);
  }
}

/** The app store's billing. getOffers, purchase and restore reject with BillingError. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: OfferId): Promise<StoreEntitlement>;
  /** Queries the store account for its latest purchase. */
  restore(): Promise<StoreEntitlement | null>;
  /** Returns the latest purchase known on this device, without a network request. */
  getEntitlement(): Promise<StoreEntitlement | null>;
}
