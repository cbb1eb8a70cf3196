import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAILY_LIMITS } from './quota';
import type { OffersState } from './useOffers';
import { AppText } from '../../components/AppText';
import { LoadingView } from '../../components/LoadingView';
import { Notice } from '../../components/Notice';
import { RadioCard } from '../../components/RadioCard';
import type { OfferId } from '../../services/billing';
import { spacing } from '../../theme';

interface Props {
  offersState: OffersState;
  selectedOfferId: OfferId | null;
  onSelect(offerId: OfferId): void;
}

/** The store's offers, or the reason why there are none. */
export function OfferList({ offersState, selectedOfferId, onSelect }: Props): ReactNode {
  const { t } = useTranslation('premium');

  switch (offersState.status) {
    case 'loading':
      return <LoadingView />;
    case 'offline':
      return <Notice tone="warning" icon={WifiOff} message={t('outcomes.offline')} />;
    case 'unavailable':
      return <Notice tone="info" message={t('outcomes.unavailable')} />;
    case 'loaded':
      return (
        <View role="radiogroup" aria-label={t('title')} style={styles.list}>
          {offersState.offers.map(({ id, displayPrice }) => (
            <RadioCard key={id} isSelected={id === selectedOfferId} onPress={() => onSelect(id)}>
              <View style={styles.heading}>
                <AppText variant="title">{t(`offers.${id}.name`)}</AppText>
                <AppText variant="title">{displayPrice}</AppText>
              </View>
              <AppText variant="captionStrong">
                {t('allowance', { limit: DAILY_LIMITS.premium })}
              </AppText>
              <AppText variant="caption">{t(`offers.${id}.terms`)}</AppText>
            </RadioCard>
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
