type JamoGroupId =
  'basicConsonants' | 'doubleConsonants' | 'basicVowels' | 'compoundVowels' | 'finalClusters';

export interface JamoGroup {
  id: JamoGroupId;
  /** Compatibility jamo in dictionary order. */
  jamo: readonly string[];
}

/** The 51 modern jamo in the groups and order of an alphabet chart. */
export const JAMO_GROUPS: readonly JamoGroup[] = [
  { id: 'basicConsonants', jamo: [...'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ'] },
  { id: 'doubleConsonants', jamo: [...'ㄲㄸㅃㅆㅉ'] },
  { id: 'basicVowels', jamo: [...'ㅏㅑㅓㅕㅗㅛㅜㅠㅡㅣ'] },
  { id: 'compoundVowels', jamo: [...'ㅐㅒㅔㅖㅘㅙㅚㅝㅞㅟㅢ'] },
  { id: 'finalClusters', jamo: [...'ㄳㄵㄶㄺㄻㄼㄽㄾㄿㅀㅄ'] },
];

/** The jamo of JAMO_GROUPS as one list. */
export const ALL_JAMO: readonly string[] = JAMO_GROUPS.flatMap((group) => group.jamo);

// prettier-ignore
const JAMO_PARTS: Partial<Record<string, string>> = {
  ㄲ: 'ㄱㄱ', ㄸ: 'ㄷㄷ', ㅃ: 'ㅂㅂ', ㅆ: 'ㅅㅅ', ㅉ: 'ㅈㅈ',
  ㄳ: 'ㄱㅅ', ㄵ: 'ㄴㅈ', ㄶ: 'ㄴㅎ', ㄺ: 'ㄹㄱ', ㄻ: 'ㄹㅁ', ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ', ㄾ: 'ㄹㅌ', ㄿ: 'ㄹㅍ', ㅀ: 'ㄹㅎ', ㅄ: 'ㅂㅅ',
  ㅘ: 'ㅗㅏ', ㅙ: 'ㅗㅐ', ㅚ: 'ㅗㅣ', ㅝ: 'ㅜㅓ', ㅞ: 'ㅜㅔ', ㅟ: 'ㅜㅣ', ㅢ: 'ㅡㅣ',
};

/** Returns whether character is exactly one of the 51 modern compatibility jamo (ㄱ to ㅣ). */
export function isJamo(character: string): boolean {
  return character.length === 1 && character >= 'ㄱ' && character <= 'ㅣ';
}

export function isVowel(character: string): boolean {
  return isJamo(character) && character >= 'ㅏ';
}

/** Returns the two parts of a double consonant, cluster or mixed vowel, else jamo alone. */
export function splitJamo(jamo: string): string[] {
  return [...(JAMO_PARTS[jamo] ?? jamo)];
}
