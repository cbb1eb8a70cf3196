import { applyCardEdit, type Translation, TRANSLATIONS_DOCUMENT } from './translation';
import type { Card } from '../cards/card';
import { useCardDocument } from '../cards/cardHooks';

/** Returns the card's translations, oldest first, or undefined while they load. */
export function useCardTranslations(card: Card): Translation[] | undefined {
  const document = useCardDocument(card.id, TRANSLATIONS_DOCUMENT);
  return document === undefined ? undefined : applyCardEdit(card, document?.translations ?? []);
}
