import { useEffect, useState } from 'react';

import { getBillingErrorCode } from './purchaseRules';
import type { Offer } from '../../services/billing';
import { useServices } from '../../services/services';

export type OffersState =
  { status: 'loading' | 'offline' | 'unavailable' } | { status: 'loaded'; offers: Offer[] };

/** Loads the store's offers. After an offline failure, it loads them again on reconnection. */
export function useOffers(): { offersState: OffersState; reloadOffers(): void } {
  const { billing, network } = useServices();
  const [offersState, setOffersState] = useState<OffersState>({ status: 'loading' });
  const { status } = offersState;

  useEffect(() => {
    if (status !== 'loading') return;
    billing.getOffers().then(
      (offers) => setOffersState({ status: 'loaded', offers }),
      (error: unknown) =>
        setOffersState({
          status: getBillingErrorCode(error) === 'offline' ? 'offline' : 'unavailable',
        }),
    );
  }, [billing, status]);

  useEffect(() => {
    if (status !== 'offline') return;
    return network.subscribe((isOnline) => {
      if (isOnline) setOffersState({ status: 'loading' });
    });
  }, [network, status]);

  return { offersState, reloadOffers: () => setOffersState({ status: 'loading' }) };
}
