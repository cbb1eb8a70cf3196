import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';
import { getExcessLength, type TextFieldName } from '../translation/sourceMessage';

interface CardTextField {
  /** The input's React key. It changes when the text changes by any means other than typing. */
  inputKey: number;
  defaultValue: string;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

/**
 * Binds an uncontrolled input to a card field and saves every change. A controlled value would
 * interrupt Korean, Japanese and Chinese composition.
 */
export function useCardTextField(card: Card, fieldName: TextFieldName): CardTextField {
  const { t } = useTranslation();
  const cards = useCardRepository();
  const [input, setInput] = useState({ inputKey: 0, defaultValue: card[fieldName] });
  const inputTextRef = useRef(card[fieldName]);
  const excessLength = getExcessLength(card, fieldName);

  useEffect(
    () =>
      cards.getCardStore(card.id).subscribe((state) => {
        const text = state.card[fieldName];
        if (text === inputTextRef.current) return;
        inputTextRef.current = text;
        setInput(({ inputKey }) => ({ inputKey: inputKey + 1, defaultValue: text }));
      }),
    [cards, card.id, fieldName],
  );

  return {
    ...input,
    errorMessage: excessLength > 0 ? t('tooLong', { count: excessLength }) : undefined,
    onChangeText(text) {
      inputTextRef.current = text;
      cards.updateCard(card.id, { [fieldName]: text });
    },
  };
}
