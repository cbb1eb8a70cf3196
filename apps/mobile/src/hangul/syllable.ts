/** The parts of a syllable as compatibility jamo. Compounds stay whole: 괜 is ㄱ, ㅙ, ㄴ. */
export interface SyllableParts {
  initial: string;
  vowel: string;
  final: string | null;
}

const FIRST_SYLLABLE_CODE = 0xac00;

export const INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
export const VOWELS = [...'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ'];
export const FINALS = [...'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ'];

// Final index 0 means no final consonant.
const FINAL_INDEX_COUNT = FINALS.length + 1;

/** Returns whether character is exactly one precomposed (NFC) syllable, 가 to 힣. */
export function isSyllable(character: string): boolean {
  return character.length === 1 && character >= '가' && character <= '힣';
}

/** Splits syllable into its jamo. Throws a RangeError unless isSyllable(syllable). */
export function decomposeSyllable(syllable: string): SyllableParts {
  if (!isSyllable(syllable))
    throw new RangeError(`syllable is not a Hangul syllable: "${syllable}"`);
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  const finalIndex = offset % FINAL_INDEX_COUNT;
  const blockIndex = Math.floor(offset / FINAL_INDEX_COUNT);
  return {
    initial: INITIALS[Math.floor(blockIndex / VOWELS.length)],
    vowel: VOWELS[blockIndex % VOWELS.length],
    final: finalIndex === 0 ? null : FINALS[finalIndex - 1],
  };
}

/** Returns the two or three jamo of syllable in writing order: 한 gives ㅎ, ㅏ, ㄴ. */
export function getSyllableJamo(syllable: string): string[] {
  const { initial, vowel, final } = decomposeSyllable(syllable);
  return final === null ? [initial, vowel] : [initial, vowel, final];
}

/** The inverse of decomposeSyllable. */
export function composeSyllable({ initial, vowel, final }: SyllableParts): string {
  const blockIndex = INITIALS.indexOf(initial) * VOWELS.length + VOWELS.indexOf(vowel);
  const finalIndex = final === null ? 0 : FINALS.indexOf(final) + 1;
  return String.fromCharCode(FIRST_SYLLABLE_CODE + blockIndex * FINAL_INDEX_COUNT + finalIndex);
}
