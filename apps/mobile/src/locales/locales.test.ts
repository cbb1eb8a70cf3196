import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from './languages';
import appConfig from '../../app.json';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
/** Shorter texts, such as Premium or A4, are the same in many languages. */
const MIN_TRANSLATED_WORD_COUNT = 3;

function flattenTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`));
}

/** Returns the [key, text] pairs of every file of language. */
function readTexts(language) {
  const directory = path.join(__dirname, language);
  return readdirSync(directory).flatMap((fileName) =>
    flattenTexts(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')), fileName),
  );
}

const englishTexts = new Map(readTexts('en'));

function getEnglishText(key) {
  return englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

/** A plural form that applies to one number, such as the Arabic dual, can omit that number. */
function isCountImplied(language, key) {
  const rules = new Intl.PluralRules(language);
  const category = PLURAL_SUFFIX.exec(key)?.[1];
  const counts = Array.from({ length: 102 }, (_, count) => count);
  return category && counts.filter((count) => rules.select(count) === category).length === 1;
}

function getPlaceholders(language, key, text) {
  return [...new Set(text.match(PLACEHOLDER))]
    .filter((placeholder) => placeholder !== COUNT_PLACEHOLDER || !isCountImplied(language, key))
    .sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const texts = readTexts(language);

  it('has the English keys, with one plural form per CLDR category', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('keeps the placeholders of every English text', () => {
    const actual = texts.map(([key, text]) => [key, getPlaceholders(language, key, text)]);
    const expected = texts.map(([key]) => [
      key,
      getPlaceholders(language, key, getEnglishText(key)),
    ]);

    expect(actual).toEqual(expected);
  });

  it('has its permission texts in app.json', () => {
    expect(appConfig.expo.locales[language]).toBe(`./src/locales/${language}/permissions.json`);
  });

  it('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no English sentence',
  (language) => {
    const countWords = (text) => text.replace(PLACEHOLDER, '').match(/[a-z]{2,}/gi)?.length ?? 0;

    const untranslatedTexts = readTexts(language).filter(
      ([key, text]) =>
        text === getEnglishText(key) && countWords(text) >= MIN_TRANSLATED_WORD_COUNT,
    );

    expect(untranslatedTexts).toEqual([]);
  },
);
