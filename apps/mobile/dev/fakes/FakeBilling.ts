import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Offer,
  type OfferId,
  type StoreEntitlement,
} from '../../src/services/billing';
import type { Services } from '../../src/services/services';

const PURCHASE_KEY = 'dev:billing:purchase';
const HOUR_MS = 60 * 60 * 1000;
const PASS_DURATION_MS = 168 * HOUR_MS;
const SUBSCRIPTION_PERIOD_MS = 30 * 24 * HOUR_MS;

const OFFERS: Offer[] = [
  { id: 'pass7', displayPrice: '$1.99' },
  { id: 'monthly', displayPrice: '$4.99' },
];

interface Purchase {
  purchaseId: string;
  offerId: OfferId;
  purchasedAt: string;
}

/** A store account that sells both offers for nothing. The dev server accepts its receipts. */
export class FakeBilling implements Billing {
  /** The offerId of every completed purchase. */
  readonly purchasedOfferIds: OfferId[] = [];
  private failure: BillingErrorCode | null = null;
  private isLapsed = false;
  private restorablePurchase: Purchase | null = null;

  constructor(private readonly services: Pick<Services, 'clock' | 'keyValueStorage' | 'system'>) {}

  getOffers = async (): Promise<Offer[]> => {
    this.assertStoreReachable();
    return OFFERS;
  };

  purchase = async (offerId: OfferId): Promise<StoreEntitlement> => {
    if (this.failure) throw new BillingError(this.failure);
    const purchase = this.createPurchase(offerId);
    await this.savePurchase(purchase);
    this.isLapsed = false;
    this.purchasedOfferIds.push(offerId);
    return this.createEntitlement(purchase);
  };

  restore = async (): Promise<StoreEntitlement | null> => {
    this.assertStoreReachable();
    if (this.restorablePurchase) await this.savePurchase(this.restorablePurchase);
    return this.getEntitlement();
  };

  getEntitlement = async (): Promise<StoreEntitlement | null> => {
    const json = await this.services.keyValueStorage.getItem(PURCHASE_KEY);
    return json === null ? null : this.createEntitlement(JSON.parse(json));
  };

  /** 'cancelled' and 'refused' reject purchase. 'offline' and 'unavailable' also reject getOffers and restore. */
  setFailure(failure: BillingErrorCode | null): void {
    this.failure = failure;
  }

  /** Reports the stored purchase as lapsed, until the next purchase. */
  setLapsed(isLapsed: boolean): void {
    this.isLapsed = isLapsed;
  }

  /** Gives the store account a purchase, made now on another device, that only restore finds. */
  setRestorablePurchase(offerId: OfferId): void {
    this.restorablePurchase = this.createPurchase(offerId);
  }

  private assertStoreReachable(): void {
    if (this.failure === 'offline' || this.failure === 'unavailable') {
      throw new BillingError(this.failure);
    }
  }

  private createPurchase(offerId: OfferId): Purchase {
    const { clock, system } = this.services;
    return { purchaseId: system.createUuid(), offerId, purchasedAt: clock.getNow().toISOString() };
  }

  private async savePurchase(purchase: Purchase): Promise<void> {
    await this.services.keyValueStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
    this.restorablePurchase = null;
  }

  private createEntitlement(purchase: Purchase): StoreEntitlement {
    const now = this.services.clock.getNow();
    const expiresAt = getExpiry(purchase, now);
    return {
      source: purchase.offerId,
      isActive: !this.isLapsed && now < expiresAt,
      expiresAt: expiresAt.toISOString(),
      receipt: JSON.stringify({ store: 'fake', ...purchase, lapsed: this.isLapsed }),
    };
  }
}

/** Returns the end of the pass, or of the subscription period that contains now. */
function getExpiry({ offerId, purchasedAt }: Purchase, now: Date): Date {
  const startMs = Date.parse(purchasedAt);
  if (offerId === 'pass7') return new Date(startMs + PASS_DURATION_MS);
  const renewalCount = Math.max(0, Math.floor((now.getTime() - startMs) / SUBSCRIPTION_PERIOD_MS));
  return new Date(startMs + (renewalCount + 1) * SUBSCRIPTION_PERIOD_MS);
}
