import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { useTrackEvent } from '../features/analytics/analyticsStore';
import { CheckoutButton } from '../features/premium/CheckoutButton';
import { CheckoutNotice } from '../features/premium/CheckoutNotice';
import { OfferList } from '../features/premium/OfferList';
import { PlanStatus } from '../features/premium/PlanStatus';
import { PremiumHero } from '../features/premium/PremiumHero';
import { useQuotaStore } from '../features/premium/quotaStore';
import { useCheckout } from '../features/premium/useCheckout';
import { useOffers } from '../features/premium/useOffers';
import { useQuota } from '../features/premium/useQuota';
import { spacing } from '../theme';

export function PremiumScreen(): ReactNode {
  const { t } = useTranslation('premium');
  const trackEvent = useTrackEvent();
  const synchronizeQuota = useQuotaStore((state) => state.synchronizeQuota);
  const isPremium = useQuota().entitlement.tier === 'premium';
  const { offersState, reloadOffers } = useOffers();
  const checkout = useCheckout();

  useEffect(() => {
    trackEvent('premium_opened');
    void synchronizeQuota();
  }, [synchronizeQuota, trackEvent]);

  const restoreButton = (
    <TextButton
      label={t('restore')}
      variant="captionStrong"
      disabled={checkout.isBusy}
      onPress={checkout.restorePurchase}
      style={styles.restoreButton}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          leading="close"
          trailing={offersState.status === 'loaded' && restoreButton}
        />
      }
      footer={
        <>
          <CheckoutNotice outcome={checkout.outcome} />
          <CheckoutButton
            checkout={checkout}
            offersStatus={offersState.status}
            onReloadOffers={reloadOffers}
          />
        </>
      }
    >
      <PremiumHero />
      {isPremium && <PlanStatus />}
      <OfferList
        offersState={offersState}
        selectedOfferId={checkout.selectedOfferId}
        onSelect={checkout.selectOffer}
      />
      {!isPremium && <PlanStatus />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginStart: spacing.sm, marginEnd: spacing.md },
});
