import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotaStore } from './quotaStore';
import type { Checkout } from './useCheckout';
import type { OffersState } from './useOffers';
import { Button } from '../../components/Button';

interface Props {
  checkout: Checkout;
  offersStatus: OffersState['status'];
  onReloadOffers(): void;
}

/** The primary action of the Premium screen. */
export function CheckoutButton({ checkout, offersStatus, onReloadOffers }: Props): ReactNode {
  const { t } = useTranslation(['premium', 'common']);
  const { goBack } = useNavigation();
  const hasUnsentReceipt = useQuotaStore((state) => state.receiptFailure === 'unsent');
  const { selectedOfferId } = checkout;

  if (checkout.isBusy) return <Button isBusy label={t('waiting')} onPress={goBack} />;
  if (hasUnsentReceipt)
    return <Button label={t('common:retry')} onPress={checkout.resendReceipt} />;
  if (selectedOfferId === null || offersStatus === 'unavailable')
    return <Button label={t('common:done')} onPress={goBack} />;
  if (offersStatus === 'offline')
    return <Button label={t('common:retry')} onPress={onReloadOffers} />;
  return (
    <Button
      label={t(`offers.${selectedOfferId}.buy`)}
      disabled={checkout.isBlocked || offersStatus === 'loading'}
      onPress={() => checkout.purchaseOffer(selectedOfferId)}
    />
  );
}
