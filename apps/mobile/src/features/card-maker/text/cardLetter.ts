import { composeLetter, getLetterText, type Letter } from '../../cards/letter';

/** The smallest part of a letter that layout never splits. */
export interface LetterCharacter {
  /** The index of its first code point in the letter's text. */
  index: number;
  text: string;
  /** False for emoji and joined scripts, which stay typed in ink mode. */
  isWritable: boolean;
}

export interface Paragraph {
  part: keyof Letter;
  words: LetterCharacter[][];
}

export interface CardLetter {
  text: string;
  /** One paragraph per line of text. */
  paragraphs: Paragraph[];
  hasBody: boolean;
}

/**
 * Hermes has no Intl.Segmenter. The alternatives are:
 * 1. a name of up to four words in Hebrew, Arabic, an Indic script or Thai (U+0590 to U+109F),
 *    which would lose its order or its shaping in separate cells;
 * 2. a flag;
 * 3. any code point with its combining marks, modifiers and joined emoji.
 */
const CHARACTER_PATTERN =
  /[\u0590-\u109F\u200C]{1,24}(?: [\u0590-\u109F\u200C]{1,24}){0,3}|[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\u200D\S|[\p{M}\p{Cf}\p{Emoji_Modifier}])*/gu;
const TYPED_PATTERN = /[\u0590-\u109F\p{Emoji_Presentation}\p{Cf}]|\uFE0F/u;

/** Stands in for the body of a draft, so that its card shows blank stationery. */
const BLANK_BODY: Paragraph[] = Array(4).fill({ part: 'body', words: [] });

function splitWords(line: string, startIndex: number): LetterCharacter[][] {
  const words: LetterCharacter[][] = [[]];
  let index = startIndex;
  for (const text of line.match(CHARACTER_PATTERN) ?? []) {
    if (text.trim() === '') words.push([]);
    else words[words.length - 1].push({ index, text, isWritable: !TYPED_PATTERN.test(text) });
    index += Array.from(text).length;
  }
  return words.filter((word) => word.length > 0);
}

export function parseLetter(card: Parameters<typeof composeLetter>[0]): CardLetter {
  const letter = composeLetter(card);
  const paragraphs: Paragraph[] = [];
  let index = 0;
  for (const part of ['salutation', 'body', 'signOff'] as const) {
    if (letter[part] === '') {
      if (part === 'body') paragraphs.push(...BLANK_BODY);
      continue;
    }
    for (const line of letter[part].split('\n')) {
      paragraphs.push({ part, words: splitWords(line, index) });
      index += Array.from(line).length + 1;
    }
  }
  return { text: getLetterText(card), paragraphs, hasBody: letter.body !== '' };
}

/** Returns the characters that have a cell in Write it out, in reading order. */
export function getWritableCharacters(letter: CardLetter): LetterCharacter[] {
  return letter.paragraphs
    .flatMap(({ words }) => words.flat())
    .filter(({ isWritable }) => isWritable);
}
