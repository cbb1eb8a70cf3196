import { z } from 'zod';

import { normalizeSourceText } from './sourceMessage';
import { LANGUAGES } from '../../locales/languages';
import type { Card } from '../cards/card';
import type { CardDocumentType } from '../cards/cardDocument';

export const TONE_ADJUSTMENTS = ['shorter', 'warmer', 'formal'] as const;

// A translation has no cardId: its file is in the card's directory, and a copy gets a new id.
const translationSchema = z.object({
  id: z.guid(),
  sourceLang: z.enum(LANGUAGES),
  sourceText: z.string(),
  /** The Korean as it was delivered. */
  koreanText: z.string(),
  /** One line per line of koreanText. Empty for the manual engine. */
  gloss: z.string(),
  /** ai and plain come from the server, phrases from the phrase catalog, manual from the user. */
  engine: z.enum(['ai', 'plain', 'phrases', 'manual']),
  toneAdjustment: z.enum(TONE_ADJUSTMENTS).nullable(),
  nameSuggestion: z.object({ recipient: z.string(), hangul: z.string() }).nullable(),
  /** The user's edit. While the translation is selected, the card's koreanText is the current one. */
  editedKoreanText: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type Translation = z.infer<typeof translationSchema>;
export type ToneAdjustment = (typeof TONE_ADJUSTMENTS)[number];
export type TranslationContent = Pick<Translation, 'koreanText' | 'gloss' | 'engine'>;

/** Every translation of a card, oldest first. */
export const TRANSLATIONS_DOCUMENT: CardDocumentType<{ translations: Translation[] }> = {
  name: 'translations',
  schema: z.object({ translations: z.array(translationSchema) }),
};

export function createTranslation(
  id: string,
  now: Date,
  source: Pick<Card, 'sourceLang' | 'sourceText'>,
  content: TranslationContent,
): Translation {
  return {
    id,
    sourceLang: source.sourceLang,
    sourceText: normalizeSourceText(source.sourceText),
    toneAdjustment: null,
    nameSuggestion: null,
    editedKoreanText: null,
    createdAt: now.toISOString(),
    ...content,
  };
}

export function findSelectedTranslation(
  card: Card,
  translations: Translation[],
): Translation | undefined {
  return translations.find(({ id }) => id === card.translationId);
}

/** Returns translations with the card's Korean as the edit of the selected one. */
export function applyCardEdit(card: Card, translations: Translation[]): Translation[] {
  return translations.map((translation) => {
    if (translation.id !== card.translationId) return translation;
    const isEdited = card.koreanText !== translation.koreanText;
    return { ...translation, editedKoreanText: isEdited ? card.koreanText : null };
  });
}

export function getLatestKoreanText(translation: Translation): string {
  return translation.editedKoreanText ?? translation.koreanText;
}

/** Compares the card's message with the one that translation, its selected one, was made from. */
export function getMessageStatus(
  card: Card,
  translation: Translation | undefined,
): 'untranslated' | 'translated' | 'changed' {
  if (!translation || translation.engine === 'manual') return 'untranslated';
  const isUnchanged =
    translation.sourceLang === card.sourceLang &&
    translation.sourceText === normalizeSourceText(card.sourceText);
  return isUnchanged ? 'translated' : 'changed';
}

/** Returns the latest Hangul spelling that the server suggested for the card's recipient. */
export function findSuggestedName(card: Card, translations: Translation[]): string | undefined {
  const recipient = normalizeSourceText(card.recipient);
  return translations.findLast(({ nameSuggestion }) => nameSuggestion?.recipient === recipient)
    ?.nameSuggestion?.hangul;
}
