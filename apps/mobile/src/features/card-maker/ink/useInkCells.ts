import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type CardInk, EMPTY_INK, getInkCells, INK_DOCUMENT, type InkCells } from './cardInk';
import { useCardRepository } from '../../cards/cardHooks';
import type { CardLetter } from '../text/cardLetter';

/**
 * Returns the card's cells for letter, or undefined while they load. The ink file can be large, so
 * unless isNeeded it is not read and the result is null.
 */
export function useInkCells(
  cardId: string,
  letter: CardLetter,
  isNeeded = true,
): InkCells | null | undefined {
  const cards = useCardRepository();
  const ink = useStore(
    cards.getCardStore(cardId),
    (state) => state.documents.ink as CardInk | null | undefined,
  );

  useEffect(() => {
    if (isNeeded && ink === undefined) void cards.loadDocument(cardId, INK_DOCUMENT);
  }, [cards, cardId, isNeeded, ink]);

  return useMemo(() => {
    if (!isNeeded) return null;
    return ink === undefined ? undefined : getInkCells(ink ?? EMPTY_INK, letter);
  }, [isNeeded, ink, letter]);
}
