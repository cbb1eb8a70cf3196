import { composeSyllable, decomposeSyllable, getSyllableJamo, isSyllable } from './syllable';
import { ALL_SYLLABLES } from './testing/characters';

describe('decomposeSyllable', () => {
  it.each([
    ['가', { initial: 'ㄱ', vowel: 'ㅏ', final: null }],
    ['괜', { initial: 'ㄱ', vowel: 'ㅙ', final: 'ㄴ' }],
    ['짧', { initial: 'ㅉ', vowel: 'ㅏ', final: 'ㄼ' }],
    ['힣', { initial: 'ㅎ', vowel: 'ㅣ', final: 'ㅎ' }],
  ])('splits %s into compatibility jamo', (syllable, expected) => {
    expect(decomposeSyllable(syllable)).toEqual(expected);
  });

  it('is the inverse of composeSyllable for every syllable', () => {
    expect(ALL_SYLLABLES.map(decomposeSyllable).map(composeSyllable)).toEqual(ALL_SYLLABLES);
  });

  it('throws for a character that is not a syllable', () => {
    expect(() => decomposeSyllable('ㄱ')).toThrow(RangeError);
  });
});

describe('getSyllableJamo', () => {
  it.each([
    ['요', ['ㅇ', 'ㅛ']],
    ['한', ['ㅎ', 'ㅏ', 'ㄴ']],
  ])('lists the jamo of %s in writing order', (syllable, expected) => {
    expect(getSyllableJamo(syllable)).toEqual(expected);
  });
});

describe('isSyllable', () => {
  it('accepts 11,172 distinct syllables', () => {
    expect(new Set(ALL_SYLLABLES.filter(isSyllable)).size).toBe(11_172);
  });

  it.each(['', 'A', 'ㄱ', '한글', '한'.normalize('NFD')])('rejects "%s"', (text) => {
    expect(isSyllable(text)).toBe(false);
  });
});
