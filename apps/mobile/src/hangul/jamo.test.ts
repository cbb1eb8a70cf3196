import { ALL_JAMO, isJamo, JAMO_GROUPS } from './jamo';

describe('JAMO_GROUPS', () => {
  it('holds each of the 51 modern jamo once', () => {
    const expected = Array.from({ length: 51 }, (_, index) => String.fromCharCode(0x3131 + index));

    expect([...ALL_JAMO].sort()).toEqual(expected);
  });

  it('has the group sizes of an alphabet chart', () => {
    expect(JAMO_GROUPS.map(({ jamo }) => jamo.length)).toEqual([14, 5, 10, 11, 11]);
  });
});

describe('isJamo', () => {
  it.each(['', 'A', '가', 'ㅋㅋ', 'ㆍ', '\u1100'])('rejects "%s"', (text) => {
    expect(isJamo(text)).toBe(false);
  });
});
