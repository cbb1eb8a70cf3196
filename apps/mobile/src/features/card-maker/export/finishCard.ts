import type { CardRepository } from '../../cards/cardRepository';
import { DESIGN_DOCUMENT } from '../design/cardDesign';
import { getDefaultDesign } from '../design/templates';

/** Marks the card finished. An unedited template is stored, so the card stays as it was exported. */
export async function finishCard(cards: CardRepository, cardId: string): Promise<void> {
  const design = await cards.loadDocument(cardId, DESIGN_DOCUMENT);
  const { occasion, status } = cards.getCard(cardId);
  if (design === null) cards.saveDocument(cardId, DESIGN_DOCUMENT, getDefaultDesign(occasion));
  if (status !== 'finished') cards.updateCard(cardId, { status: 'finished' });
}
