import { isJamo, isVowel, splitJamo } from './jamo';
import { romanizeText } from './romanization';
import { composeSyllable } from './syllable';

interface JamoInfo {
  jamo: string;
  /** The Korean name, which is also the text to speak: 히읗, 아, 리을기역. */
  name: string;
  /** hieut, a, rieul-giyeok. */
  romanizedName: string;
  /** The romanized sound. Two values are the sound before a vowel and at a syllable's end: g/k. */
  sound: string;
}

type JamoName = Pick<JamoInfo, 'name' | 'romanizedName'>;

// prettier-ignore
const CONSONANT_NAMES: Record<string, string> = {
  ㄱ: '기역', ㄴ: '니은', ㄷ: '디귿', ㄹ: '리을', ㅁ: '미음', ㅂ: '비읍', ㅅ: '시옷',
  ㅇ: '이응', ㅈ: '지읒', ㅊ: '치읓', ㅋ: '키읔', ㅌ: '티읕', ㅍ: '피읖', ㅎ: '히읗',
};

// prettier-ignore
const CONSONANT_SOUNDS: Record<string, string> = {
  ㄱ: 'g/k', ㄴ: 'n', ㄷ: 'd/t', ㄹ: 'r/l', ㅁ: 'm', ㅂ: 'b/p', ㅅ: 's',
  ㅇ: 'ng', ㅈ: 'j', ㅊ: 'ch', ㅋ: 'k', ㅌ: 't', ㅍ: 'p', ㅎ: 'h',
  ㄲ: 'kk', ㄸ: 'tt', ㅃ: 'pp', ㅆ: 'ss', ㅉ: 'jj',
  ㄳ: 'k', ㄵ: 'n', ㄶ: 'n', ㄺ: 'k', ㄻ: 'm', ㄼ: 'l', ㄽ: 'l', ㄾ: 'l', ㄿ: 'p', ㅀ: 'l', ㅄ: 'p',
};

function getNameWords(jamo: string): string[] {
  if (isVowel(jamo)) return [composeSyllable({ initial: 'ㅇ', vowel: jamo, final: null })];
  const parts = splitJamo(jamo);
  const words = parts.map((part) => CONSONANT_NAMES[part]);
  return parts[0] === parts[1] ? ['쌍', words[0]] : words;
}

function getJamoName(jamo: string): JamoName {
  const words = getNameWords(jamo);
  return { name: words.join(''), romanizedName: words.map(romanizeText).join('-') };
}

/** Returns the names and the sound of jamo. Throws a RangeError unless isJamo(jamo). */
export function getJamoInfo(jamo: string): JamoInfo {
  if (!isJamo(jamo)) throw new RangeError(`jamo is not a compatibility jamo: "${jamo}"`);
  const { name, romanizedName } = getJamoName(jamo);
  const sound = isVowel(jamo) ? romanizedName : CONSONANT_SOUNDS[jamo];
  return { jamo, name, romanizedName, sound };
}
