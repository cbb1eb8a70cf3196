import { normalizeKoreanText } from './koreanText';

it.each([
  ['decomposed Hangul', '사랑해요'.normalize('NFD'), '사랑해요'],
  ['blank lines and CRLF', '\n안녕하세요\r\n\r\n감사해요\n', '안녕하세요\n감사해요'],
  ['tabs and wide spaces', '늘\t\u3000\u00a0건강하세요', '늘 건강하세요'],
  ['invisible characters', '\ufeff사\u2060랑\u200b해\0요\u200e', '사랑해요'],
  ['a joined emoji', '사랑해요 ❤️‍🔥', '사랑해요 ❤️‍🔥'],
])('normalizes text with %s', (_name, text, expectedText) => {
  expect(normalizeKoreanText(text)).toBe(expectedText);
});
