import { isSyllable } from '../../hangul';
import { clamp } from '../../hangul/geometry';

/** The characters around a syllable in its word. */
interface WordContext {
  prefix: string;
  suffix: string;
}

const ELLIPSIS = '…';

/** Returns each syllable of text once, in order of first use. */
export function getDistinctSyllables(text: string): string[] {
  return [...new Set(text)].filter(isSyllable);
}

/**
 * Splits the first word of text that has syllable. A word of more than maxLength characters is cut
 * to that many around syllable, of which an ellipsis replaces the one at each cut end.
 */
export function getWordContext(text: string, syllable: string, maxLength: number): WordContext {
  const word = text.split(/\s+/).find((candidate) => candidate.includes(syllable)) ?? syllable;
  const characters = [...word];
  const syllableIndex = characters.indexOf(syllable);
  const maxStartIndex = Math.max(0, characters.length - maxLength);
  const startIndex = clamp(syllableIndex - Math.floor(maxLength / 2), 0, maxStartIndex);
  const prefix = characters.slice(startIndex, syllableIndex);
  const suffix = characters.slice(syllableIndex + 1, startIndex + maxLength);
  if (startIndex > 0) prefix[0] = ELLIPSIS;
  if (startIndex < maxStartIndex) suffix[suffix.length - 1] = ELLIPSIS;
  return { prefix: prefix.join(''), suffix: suffix.join('') };
}
