import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { type CardContent, getCardPhoto } from './cardContent';
import { useCardRepository } from '../../cards/cardHooks';
import { useCardDesign } from '../design/useCardDesign';
import { type CardInk, EMPTY_INK, getInkCells, INK_DOCUMENT, type InkCells } from '../ink/cardInk';
import { usePhotoUri } from '../photo/usePhotoUri';
import type { CardLetter } from '../text/cardLetter';
import { useCardLetter } from '../text/useCardLetter';

/** Reads the ink file, which can be large, only in ink mode. Undefined while it loads. */
function useInkCells(
  cardId: string,
  letter: CardLetter,
  isInkMode: boolean,
): InkCells | null | undefined {
  const cards = useCardRepository();
  const ink = useStore(
    cards.getCardStore(cardId),
    (state) => state.documents.ink as CardInk | null | undefined,
  );

  useEffect(() => {
    if (isInkMode && ink === undefined) void cards.loadDocument(cardId, INK_DOCUMENT);
  }, [cards, cardId, isInkMode, ink]);

  return useMemo(() => {
    if (!isInkMode) return null;
    return ink === undefined ? undefined : getInkCells(ink ?? EMPTY_INK, letter);
  }, [isInkMode, ink, letter]);
}

/** Returns undefined while the card's documents load. */
export function useCardContent(cardId: string): CardContent | undefined {
  const design = useCardDesign(cardId);
  const letter = useCardLetter(cardId);
  const inkCells = useInkCells(cardId, letter, design?.textMode === 'ink');
  const photoUri = usePhotoUri(cardId, design);

  return useMemo(() => {
    if (design === undefined || inkCells === undefined) return undefined;
    return { design, letter, inkCells, photo: getCardPhoto(design, photoUri) };
  }, [design, letter, inkCells, photoUri]);
}
