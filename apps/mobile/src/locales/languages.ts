/** Every supported language by BCP-47 tag, with its name in that language. */
export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  id: 'Bahasa Indonesia',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  fil: 'Filipino',
  ms: 'Bahasa Melayu',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ur: 'اردو',
  ar: 'العربية',
  fa: 'فارسی',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  pl: 'Polski',
  cs: 'Čeština',
  ro: 'Română',
  hu: 'Magyar',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  sv: 'Svenska',
} as const;

export type Language = keyof typeof NATIVE_LANGUAGE_NAMES;
export type TextDirection = 'ltr' | 'rtl';

export const LANGUAGES = Object.keys(NATIVE_LANGUAGE_NAMES) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

const RTL_LANGUAGES: Language[] = ['ar', 'fa', 'ur'];
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
const LANGUAGE_ALIASES: Partial<Record<string, Language>> = {
  pt: 'pt-BR',
  tl: 'fil',
  in: 'id',
  yue: 'zh-Hant',
};

export function getTextDirection(language: Language): TextDirection {
  return RTL_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

function matchLanguageTag(languageTag: string): Language | undefined {
  const [primarySubtag, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'zh') {
    const isTraditional =
      !subtags.includes('hans') &&
      subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return (
    LANGUAGE_ALIASES[primarySubtag] ?? LANGUAGES.find((language) => language === primarySubtag)
  );
}

/** Returns the first supported language among languageTags, or DEFAULT_LANGUAGE. */
export function selectLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguageTag).find(Boolean) ?? DEFAULT_LANGUAGE;
}
