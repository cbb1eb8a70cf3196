import { getDefaultPaperId } from './paper';

it.each([
  [['en-US'], 'letter'],
  [['es_MX'], 'letter'],
  [['fil-PH'], 'letter'],
  [['zh-Hant-CA'], 'letter'],
  [['es', 'en-US'], 'letter'],
  [['en-GB', 'en-US'], 'a4'],
  [['sv'], 'a4'],
  [['th-u-ca-buddhist'], 'a4'],
  [[], 'a4'],
])('maps the language tags %j to %s', (languageTags, expectedId) => {
  expect(getDefaultPaperId(languageTags)).toBe(expectedId);
});
