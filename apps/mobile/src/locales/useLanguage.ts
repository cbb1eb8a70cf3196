import { useTranslation } from 'react-i18next';

import { getTextDirection, type Language, type TextDirection } from './languages';

/** Returns the UI language, for Intl formatters and script-dependent layout. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useTextDirection(): TextDirection {
  return getTextDirection(useLanguage());
}
