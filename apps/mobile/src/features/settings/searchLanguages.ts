import englishNames from '../../locales/en/languages.json';
import { type Language, NATIVE_LANGUAGE_NAMES } from '../../locales/languages';

const LATIN_DIACRITICS = /[\u0300-\u036f]/g;

function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(LATIN_DIACRITICS, '').toLowerCase().trim();
}

/** Returns the languages whose native, localized or English name contains query. */
export function searchLanguages(
  languages: Language[],
  localizedNames: Record<Language, string>,
  query: string,
): Language[] {
  const normalizedQuery = normalizeSearchText(query);
  return languages.filter((language) =>
    [NATIVE_LANGUAGE_NAMES, localizedNames, englishNames].some((names) =>
      normalizeSearchText(names[language]).includes(normalizedQuery),
    ),
  );
}
