import { type CardEditor, getCardEditor } from './cardEditor';
import { useCardDocument, useCardRepository } from '../../cards/cardHooks';
import { DESIGN_DOCUMENT } from '../design/cardDesign';
import { INK_DOCUMENT } from '../ink/cardInk';

/** Returns undefined while the card's design and ink load. */
export function useCardEditor(cardId: string): CardEditor | undefined {
  const cards = useCardRepository();
  const design = useCardDocument(cardId, DESIGN_DOCUMENT);
  const ink = useCardDocument(cardId, INK_DOCUMENT);
  return design === undefined || ink === undefined ? undefined : getCardEditor(cards, cardId);
}
