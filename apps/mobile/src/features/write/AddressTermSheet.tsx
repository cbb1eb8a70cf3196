import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RadioCard } from '../../components/RadioCard';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';
import { ADDRESS_TERMS, type AddressTerm, type Card } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';
import { ADDRESS_TERM_WORDS } from '../cards/letter';

export function AddressTermSheet({ card, onClose }: { card: Card; onClose(): void }): ReactNode {
  const { t } = useTranslation('write');
  const cards = useCardRepository();

  function selectTerm(addressTerm: AddressTerm): void {
    if (addressTerm !== card.addressTerm) cards.updateCard(card.id, { addressTerm });
    onClose();
  }

  return (
    <Sheet title={t('addressTermTitle')} onClose={onClose}>
      {ADDRESS_TERMS.map((term) => (
        <RadioCard
          key={term}
          isSelected={term === card.addressTerm}
          onPress={() => selectTerm(term)}
        >
          <View style={styles.heading}>
            <AppText variant="title" language="ko">
              {ADDRESS_TERM_WORDS[term]}
            </AppText>
            <AppText variant="bodyStrong">{t(`addressTerms.${term}.name`)}</AppText>
          </View>
          <AppText variant="caption">{t(`addressTerms.${term}.description`)}</AppText>
        </RadioCard>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
