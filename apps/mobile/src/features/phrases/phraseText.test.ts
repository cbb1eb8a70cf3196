import { createPhraseMatcher, getLocalizedPhrases, insertPhrase } from './phraseText';
import { LANGUAGES } from '../../locales/languages';

describe('insertPhrase', () => {
  // | marks the cursor.
  it.each([
    ['|', 'en', 'Hi.|'],
    ['One.|', 'en', 'One. Hi.|'],
    ['One. |', 'en', 'One. Hi.|'],
    ['One.\n|', 'en', 'One.\nHi.|'],
    ['|Two.', 'en', 'Hi.| Two.'],
    ['💜|💜', 'en', '💜 Hi.| 💜'],
    ['一。|二。', 'ja', '一。Hi.|二。'],
  ])('inserts into %j in %s', (markedText, language, expectedText) => {
    const text = markedText.replace('|', '');

    expect(insertPhrase(text, markedText.indexOf('|'), 'Hi.', language)).toEqual({
      text: expectedText.replace('|', ''),
      cursorIndex: expectedText.indexOf('|'),
    });
  });
});

describe('createPhraseMatcher', () => {
  const matchIds = (message, language = 'en') =>
    createPhraseMatcher(language)(message).map(({ id }) => id);

  it('ignores case, spacing and punctuation', () => {
    expect(
      matchIds("you truly shine on stage\n\n  I can't wait for the day of the concert!!!"),
    ).toEqual(['concert-shine', 'concert-countdown']);
  });

  it.each([
    '',
    '...',
    'You truly shine',
    'You truly shine on stage. Bye',
    'You truly shine on stage 💜',
  ])('matches nothing in %j', (message) => {
    expect(matchIds(message)).toEqual([]);
  });

  it.each(LANGUAGES)('tells every phrase of %s from the others', (language) => {
    const phrases = getLocalizedPhrases(language);
    const message = phrases.map(({ sourceText }) => sourceText).join(' ');

    expect(matchIds(message, language)).toEqual(phrases.map(({ id }) => id));
  });
});
