import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useCard, useCardRepository } from '../features/cards/cardHooks';
import { CardStepHeader } from '../features/cards/CardStepHeader';
import { findSelectedTranslation, getMessageStatus } from '../features/translation/translation';
import { useCardTranslations } from '../features/translation/useCardTranslations';
import { MessageField } from '../features/write/MessageField';
import { OccasionPicker } from '../features/write/OccasionPicker';
import { RecipientField } from '../features/write/RecipientField';
import { SavedIndicator } from '../features/write/SavedIndicator';
import { SignatureField } from '../features/write/SignatureField';
import { useMessageScroll } from '../features/write/useMessageScroll';
import { WriteActions } from '../features/write/WriteActions';
import { spacing } from '../theme';

/** In a shorter window, several rows of occasions would push the message out of view. */
const MIN_WRAPPED_OCCASIONS_HEIGHT = 700;

export function WriteScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation('write');
  const { height } = useWindowDimensions();
  const cards = useCardRepository();
  const card = useCard(cardId);
  const translation = findSelectedTranslation(card, useCardTranslations(card) ?? []);
  const messageStatus = getMessageStatus(card, translation);
  const { scrollRef, inputRef, handleFieldLayout } = useMessageScroll(card.sourceText.length);

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <CardStepHeader
          cardId={cardId}
          step="write"
          title={t(card.status === 'draft' ? 'title' : 'editTitle')}
          trailing={<SavedIndicator cardId={cardId} />}
        />
      }
      footer={<WriteActions card={card} isTranslated={messageStatus === 'translated'} />}
    >
      <View style={styles.occasion}>
        <AppText variant="captionStrong">{t('occasion')}</AppText>
        <OccasionPicker
          isSingleRow={height < MIN_WRAPPED_OCCASIONS_HEIGHT}
          selectedOccasion={card.occasion}
          onSelect={(occasion) => cards.updateCard(cardId, { occasion })}
        />
      </View>
      <RecipientField card={card} />
      <View style={styles.message} onLayout={handleFieldLayout}>
        <MessageField card={card} inputRef={inputRef} />
      </View>
      {messageStatus === 'changed' && <Notice tone="info" message={t('messageChanged')} />}
      <SignatureField card={card} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  occasion: { gap: spacing.xs + 2 },
  // The language button's touch target provides the space above the label.
  message: { marginTop: -spacing.md },
});
