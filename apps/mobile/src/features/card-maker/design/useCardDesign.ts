import { type CardDesign, DESIGN_DOCUMENT } from './cardDesign';
import { getDefaultDesign } from './templates';
import { useCard, useCardDocument } from '../../cards/cardHooks';

/** Returns the stored design, or else the occasion's first template. Undefined while loading. */
export function useCardDesign(cardId: string): CardDesign | undefined {
  const { occasion } = useCard(cardId);
  const design = useCardDocument(cardId, DESIGN_DOCUMENT);
  return design === null ? getDefaultDesign(occasion) : design;
}
