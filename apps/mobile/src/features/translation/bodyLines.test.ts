import { getBodyLines } from './bodyLines';

const TRANSLATION = { koreanText: '하나\n둘\n셋', gloss: 'one\ntwo\nthree' };

function getGlosses(koreanText, translation) {
  return getBodyLines(koreanText, translation).map(({ gloss, isGlossOutdated }) =>
    isGlossOutdated ? `outdated ${gloss}` : gloss,
  );
}

it.each([
  ['no edit', '하나\n둘\n셋', ['one', 'two', 'three']],
  ['a changed line', '하나\n두울\n셋', ['one', 'outdated two', 'three']],
  ['a removed line', '하나\n셋', ['one', 'three']],
  ['an inserted line', '영\n하나\n둘\n셋', [null, 'one', 'two', 'three']],
  ['an appended line', '하나\n둘\n셋\n넷', ['one', 'two', 'three', null]],
  ['reordered lines', '셋\n하나\n둘', ['three', 'one', 'two']],
  ['joined lines', '하나 둘\n셋', ['outdated one', 'three']],
  ['changed whitespace', ' 하나 \r\n\n둘\n셋', ['one', 'two', 'three']],
])('aligns the gloss after %s', (_name, koreanText, expectedGlosses) => {
  expect(getGlosses(koreanText, TRANSLATION)).toEqual(expectedGlosses);
});

it.each([undefined, { koreanText: '하나\n둘', gloss: '' }])(
  'has no gloss for the translation %j',
  (translation) => {
    expect(getGlosses('하나\n두울', translation)).toEqual([null, null]);
  },
);
