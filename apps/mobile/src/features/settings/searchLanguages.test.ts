import { searchLanguages } from './searchLanguages';
import germanNames from '../../locales/de/languages.json';
import { LANGUAGES } from '../../locales/languages';

it.each([
  ['日本', 'ja'],
  ['Schwedisch', 'sv'],
  ['dutch', 'nl'],
  [' ESPANOL ', 'es'],
  ['tieng viet', 'vi'],
  ['ｔｈａｉ', 'th'],
])('finds the language of the query %j', (query, expected) => {
  expect(searchLanguages(LANGUAGES, germanNames, query)).toEqual([expected]);
});
