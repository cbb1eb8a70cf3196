import { getTextDirection, LANGUAGES, selectLanguage } from './languages';

it.each([
  ['en-GB', 'en'],
  ['es-419', 'es'],
  ['pt-PT', 'pt-BR'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-US', 'zh-Hant'],
  ['tl', 'fil'],
  ['fil-PH', 'fil'],
  ['in_ID', 'id'],
  ['fi-FI', 'en'],
])('maps the device tag %s to %s', (languageTag, expected) => {
  expect(selectLanguage([languageTag])).toBe(expected);
});

it('selects the first supported device language', () => {
  expect(selectLanguage(['ko-KR', 'th-TH', 'en-US'])).toBe('th');
});

it('treats only Urdu, Arabic and Persian as right-to-left', () => {
  expect(LANGUAGES.filter((language) => getTextDirection(language) === 'rtl')).toEqual([
    'ur',
    'ar',
    'fa',
  ]);
});
