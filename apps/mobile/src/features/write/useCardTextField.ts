import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Card } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';
import { getExcessLength, type TextFieldName } from '../translation/sourceMessage';

interface CardTextField {
  /** The input's React key. It changes whenever the input must load defaultValue again. */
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

  // A native input reverts to its defaultValue when its direction or font size changes.
  const textAttributes = `${card.sourceLang} ${useWindowDimensions().fontScale}`;
  const [mountedAttributes, setMountedAttributes] = useState(textAttributes);
  if (textAttributes !== mountedAttributes) {
    setMountedAttributes(textAttributes);
    setInput({ inputKey: input.inputKey + 1, defaultValue: card[fieldName] });
  }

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
