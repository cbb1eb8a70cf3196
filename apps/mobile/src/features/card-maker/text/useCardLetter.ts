import { useMemo } from 'react';

import { type CardLetter, parseLetter } from './cardLetter';
import { useCard } from '../../cards/cardHooks';

/** The result keeps its identity until the card's Korean text or names change. */
export function useCardLetter(cardId: string): CardLetter {
  const { recipient, addressTerm, koreanText, senderName } = useCard(cardId);
  return useMemo(
    () => parseLetter({ recipient, addressTerm, koreanText, senderName }),
    [recipient, addressTerm, koreanText, senderName],
  );
}
