import { isSyllable } from '../../hangul';

/** The characters around a syllable in its word. */
export interface WordContext {
  prefix: string;
  suffix: string;
}

const MAX_PREFIX_LENGTH = 4;

/** Returns each syllable of text once, in order of first use. */
export function getDistinctSyllables(text: string): string[] {
  return [...new Set(text)].filter(isSyllable);
}

/** Splits the first word of text that has syllable. A long prefix is cut to keep syllable in view. */
export function getWordContext(text: string, syllable: string): WordContext {
  const word = text.split(/\s+/).find((candidate) => candidate.includes(syllable)) ?? syllable;
  const syllableOffset = word.indexOf(syllable);
  const prefix = [...word.slice(0, syllableOffset)];
  const ellipsis = prefix.length > MAX_PREFIX_LENGTH ? '…' : '';
  return {
    prefix: ellipsis + prefix.slice(-MAX_PREFIX_LENGTH).join(''),
    suffix: word.slice(syllableOffset + 1),
  };
}
