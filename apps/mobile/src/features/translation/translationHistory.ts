import {
  applyCardEdit,
  createTranslation,
  findSelectedTranslation,
  getLatestKoreanText,
  type Translation,
  type TranslationContent,
  TRANSLATIONS_DOCUMENT,
} from './translation';
import type { Services } from '../../services/services';
import { advanceStatus, type Card } from '../cards/card';
import type { CardRepository } from '../cards/cardRepository';

/** Changes the Korean of a card. The Korean that it replaces stays selectable, with its edits. */
export interface TranslationHistory {
  /** Stores translation without selecting it. An id that is already stored is ignored. */
  addTranslation(cardId: string, translation: Translation): Promise<void>;
  selectTranslation(cardId: string, translationId: string): Promise<void>;
  /** Stores and selects Korean that needs no request. */
  applyLocalTranslation(cardId: string, content: TranslationContent): Promise<void>;
}

interface Dependencies {
  services: Pick<Services, 'clock' | 'system'>;
  cards: CardRepository;
}

export function createTranslationHistory({ services, cards }: Dependencies): TranslationHistory {
  function createLocalTranslation(card: Card, content: TranslationContent): Translation {
    return createTranslation(services.system.createUuid(), services.clock.getNow(), card, content);
  }

  /** Returns the stored translations together with the Korean that is on the card now. */
  async function loadTranslations(cardId: string): Promise<Translation[]> {
    const document = await cards.loadDocument(cardId, TRANSLATIONS_DOCUMENT);
    const card = cards.getCard(cardId);
    const translations = applyCardEdit(card, document?.translations ?? []);
    if (card.koreanText === '' || findSelectedTranslation(card, translations)) return translations;
    // The document was lost or is unreadable.
    const content = { koreanText: card.koreanText, gloss: '', engine: 'manual' } as const;
    const recoveredTranslation = createLocalTranslation(card, content);
    cards.updateCard(cardId, { translationId: recoveredTranslation.id });
    return [...translations, recoveredTranslation];
  }

  function saveSelection(cardId: string, translations: Translation[], selected: Translation): void {
    cards.saveDocument(cardId, TRANSLATIONS_DOCUMENT, { translations });
    cards.updateCard(cardId, {
      koreanText: getLatestKoreanText(selected),
      translationId: selected.id,
      status: advanceStatus(cards.getCard(cardId), 'translated'),
    });
  }

  return {
    async addTranslation(cardId, translation) {
      const translations = await loadTranslations(cardId);
      if (!translations.some(({ id }) => id === translation.id)) translations.push(translation);
      cards.saveDocument(cardId, TRANSLATIONS_DOCUMENT, { translations });
    },

    async selectTranslation(cardId, translationId) {
      const translations = await loadTranslations(cardId);
      const translation = translations.find(({ id }) => id === translationId);
      if (translation) saveSelection(cardId, translations, translation);
    },

    async applyLocalTranslation(cardId, content) {
      const translations = await loadTranslations(cardId);
      const translation = createLocalTranslation(cards.getCard(cardId), content);
      const duplicate = translations.find(
        (other) =>
          other.engine === translation.engine &&
          other.sourceLang === translation.sourceLang &&
          other.sourceText === translation.sourceText &&
          getLatestKoreanText(other) === translation.koreanText,
      );
      if (duplicate) saveSelection(cardId, translations, duplicate);
      else saveSelection(cardId, [...translations, translation], translation);
    },
  };
}
