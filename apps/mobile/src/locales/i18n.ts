// Hermes has no Intl.PluralRules, and i18next selects wrong plural forms without it.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { getTextDirection, type Language } from './languages';
import { RESOURCE_LOADERS, type Resources } from './resources.gen';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns the texts of language. Its files are evaluated on the first call. */
export function loadResources(language: Language): Resources {
  return RESOURCE_LOADERS[language]();
}

/** Keeps the character order of a Hangul or Latin value inside a right-to-left sentence. */
function isolateValue(value: string): string {
  // Isolated numbers would swap around a separator, and turn 1/28 into 28/1.
  if (!/\p{L}/u.test(value)) return value;
  return FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE;
}

/** Creates an i18next instance that holds language only. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    load: 'currentOnly',
    // locales.test.ts guarantees that every language has every key.
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: loadResources(language) },
    initAsync: false,
    interpolation: { escapeValue: getTextDirection(language) === 'rtl', escape: isolateValue },
  });
  return i18n;
}
