import { type Phrase, PHRASES } from './phraseCatalog';
import { loadResources } from '../../locales/i18n';
import type { Language } from '../../locales/languages';

export interface LocalizedPhrase extends Phrase {
  sourceText: string;
}

/** These scripts put no space between sentences. */
const UNSPACED_LANGUAGES: Language[] = ['ja', 'zh-Hans', 'zh-Hant'];

export function getLocalizedPhrases(language: Language): LocalizedPhrase[] {
  const sourceTexts = loadResources(language).phrases;
  return PHRASES.map((phrase) => ({ ...phrase, sourceText: sourceTexts[phrase.id] }));
}

/**
 * Inserts phraseText into text at the UTF-16 offset cursorIndex, separated from its neighbours as
 * language requires. The returned cursorIndex is the end of the phrase.
 */
export function insertPhrase(
  text: string,
  cursorIndex: number,
  phraseText: string,
  language: Language,
): { text: string; cursorIndex: number } {
  const separator = UNSPACED_LANGUAGES.includes(language) ? '' : ' ';
  const prefix = text.slice(0, cursorIndex);
  const suffix = text.slice(cursorIndex);
  const head = prefix + (/\S$/.test(prefix) ? separator : '') + phraseText;
  return { text: head + (/^\S/.test(suffix) ? separator : '') + suffix, cursorIndex: head.length };
}

/** Removes the differences that typing introduces: case, spacing, punctuation, direction marks. */
function getComparisonKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
}

/**
 * Returns a function that splits a message into the phrases of language that it consists of, in
 * order. Its result is empty if the message holds any other text.
 */
export function createPhraseMatcher(language: Language): (message: string) => LocalizedPhrase[] {
  const candidates = getLocalizedPhrases(language).map((phrase) => ({
    phrase,
    key: getComparisonKey(phrase.sourceText),
  }));

  function matchRemainder(remainder: string): LocalizedPhrase[] | null {
    if (remainder === '') return [];
    for (const { phrase, key } of candidates) {
      const laterPhrases = remainder.startsWith(key) && matchRemainder(remainder.slice(key.length));
      if (laterPhrases) return [phrase, ...laterPhrases];
    }
    return null;
  }

  return (message) => matchRemainder(getComparisonKey(message)) ?? [];
}
