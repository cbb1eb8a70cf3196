import { getWritableCharacters, parseLetter } from './cardLetter';
import { createBodyCard, SHORT_CARD } from '../../../../test/cardMakerFixtures';

it('indexes characters by their code point in the whole letter', () => {
  const letter = parseLetter({ ...SHORT_CARD, koreanText: '💜 사랑\n\n해요' });
  const codePoints = Array.from(letter.text);

  const characters = getWritableCharacters(letter).map(({ index }) => codePoints[index]);

  expect(characters.join('')).toBe('하늘님께사랑해요미아드림');
});

it('gives Latin letters, punctuation and ♡ a cell each', () => {
  const characters = getWritableCharacters(parseLetter(createBodyCard('Zoé, ♡!')));

  expect(characters.map(({ text }) => text)).toEqual(['Z', 'o', 'é', ',', '♡', '!']);
});

it.each(['💜', '❤️', '👩🏽‍🎤', '🇰🇷', 'نور الهدى', 'प्रिया', 'น้ำฝน'])(
  'keeps %s whole and typed',
  (text) => {
    const { paragraphs } = parseLetter(createBodyCard(text));

    expect(paragraphs[0].words).toEqual([[{ index: 0, text, isWritable: false }]]);
  },
);
