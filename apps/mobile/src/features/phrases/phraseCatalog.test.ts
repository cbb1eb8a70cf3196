import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PHRASE_SECTIONS, PHRASES } from './phraseCatalog';

const LOCALES_DIRECTORY = path.join(__dirname, '../../locales');

const languageTags = readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
const phraseIds = PHRASES.map(({ id }) => id);
const koreanTexts = PHRASES.map(({ korean }) => korean);

function readSourceTexts(languageTag: string): Record<string, string> {
  return JSON.parse(
    readFileSync(path.join(LOCALES_DIRECTORY, languageTag, 'phrases.json'), 'utf8'),
  );
}

describe('PHRASES', () => {
  it('has at least 66 phrases', () => {
    expect(PHRASES.length).toBeGreaterThanOrEqual(66);
  });

  it('has unique ids', () => {
    expect(phraseIds).toEqual([...new Set(phraseIds)]);
  });

  it('has unique Korean texts', () => {
    expect(koreanTexts).toEqual([...new Set(koreanTexts)]);
  });

  it('has one sentence with the polite ending 요 in each Korean text', () => {
    expect(koreanTexts.filter((text) => !/^[^.!?]+요[.!?]$/.test(text))).toEqual([]);
  });

  it('uses no casual pronoun and no 당신', () => {
    const pronounPattern = /당신|(^| )(너|나|내|네|너[는를의도]|나[는를의도]|[내네]가) /;

    expect(koreanTexts.filter((text) => pronounPattern.test(text))).toEqual([]);
  });
});

describe.each(['birthday', 'comeback', 'concert', 'thanks', 'other'])(
  'the %s phrases',
  (occasion) => {
    const phrases = PHRASES.filter((phrase) => phrase.occasion === occasion);

    it('number at least 13', () => {
      expect(phrases.length).toBeGreaterThanOrEqual(13);
    });

    it('cover every section in writing order', () => {
      expect([...new Set(phrases.map(({ section }) => section))]).toEqual(PHRASE_SECTIONS);
    });
  },
);

describe.each(languageTags)('the source texts in %s', (languageTag) => {
  it('cover exactly the phrase ids', () => {
    expect(new Set(Object.keys(readSourceTexts(languageTag)))).toEqual(new Set(phraseIds));
  });

  // A message is matched to its bundled Korean by source text, so an overlap would be ambiguous.
  it('include none that equals or contains another', () => {
    const texts = Object.values(readSourceTexts(languageTag));

    const ambiguousTexts = texts.filter(
      (text) => texts.filter((other) => other.includes(text)).length > 1,
    );

    expect(ambiguousTexts).toEqual([]);
  });
});
