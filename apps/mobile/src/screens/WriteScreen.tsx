import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { useKeyboardScroll } from '../components/useKeyboardScroll';
import type { Occasion } from '../features/cards/card';
import { useCard, useCardRepository } from '../features/cards/cardHooks';
import { CardStepHeader } from '../features/cards/CardStepHeader';
import { findSelectedTranslation, getMessageStatus } from '../features/translation/translation';
import { useCardTranslations } from '../features/translation/useCardTranslations';
import { MessageField } from '../features/write/MessageField';
import { OccasionPicker } from '../features/write/OccasionPicker';
import { RecipientField } from '../features/write/RecipientField';
import { SavedIndicator } from '../features/write/SavedIndicator';
import { SignatureField } from '../features/write/SignatureField';
import { WriteActions } from '../features/write/WriteActions';
import { spacing } from '../theme';

/** The cursor of a longer message can be far below the field's top, so the system scrolls to it. */
const MAX_SCROLLED_MESSAGE_LENGTH = 80;

export function WriteScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation('write');
  const cards = useCardRepository();
  const card = useCard(cardId);
  const translation = findSelectedTranslation(card, useCardTranslations(card) ?? []);
  const messageStatus = getMessageStatus(card, translation);
  const inputRef = useRef<TextInput>(null);
  const { scrollRef, handleFieldLayout } = useKeyboardScroll(
    () =>
      card.sourceText.length <= MAX_SCROLLED_MESSAGE_LENGTH &&
      inputRef.current?.isFocused() === true,
  );
  // The screen renders on every keystroke, and a stable callback lets the picker skip that.
  const selectOccasion = useCallback(
    (occasion: Occasion) => cards.updateCard(cardId, { occasion }),
    [cards, cardId],
  );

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
        <OccasionPicker selectedOccasion={card.occasion} onSelect={selectOccasion} />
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
