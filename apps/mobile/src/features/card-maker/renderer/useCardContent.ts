import { useMemo } from 'react';

import { type CardContent, getCardPhoto } from './cardContent';
import { useCardDesign } from '../design/useCardDesign';
import { useInkCells } from '../ink/useInkCells';
import { usePhotoUri } from '../photo/usePhotoUri';
import { useCardLetter } from '../text/useCardLetter';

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
