import type { Paragraph } from './cardLetter';
import type { Size } from '../../../components/useLayoutSize';

/** A run of items that stays on one line. Widths are in units of the text size. */
export interface Word<Item> {
  items: Item[];
  width: number;
  /** The gap before the word, unless it starts a line. */
  spaceWidth: number;
}

export interface WordGroup<Item> {
  part: Paragraph['part'];
  words: Word<Item>[];
}

export interface Line<Item> extends WordGroup<Item> {
  width: number;
}

/** The distance between lines, in units of the text size. */
export const LINE_HEIGHT = 1.25;

const SEARCH_STEP_COUNT = 10;

/** Moves the last word of previousLine down, if it fits, so that lastLine is not a single word. */
function balanceLastLine<Item>(
  previousLine: Line<Item>,
  lastLine: Line<Item>,
  maxWidth: number,
): void {
  if (lastLine.words.length !== 1 || previousLine.words.length < 3) return;
  const word = previousLine.words[previousLine.words.length - 1];
  const width = word.width + lastLine.words[0].spaceWidth + lastLine.width;
  if (width > maxWidth) return;
  previousLine.words.pop();
  previousLine.width -= word.spaceWidth + word.width;
  lastLine.words.unshift(word);
  lastLine.width = width;
}

/** Wraps between words. A word that is wider than maxWidth gets a line of its own. */
export function breakLines<Item>(paragraphs: WordGroup<Item>[], maxWidth: number): Line<Item>[] {
  const lines: Line<Item>[] = [];
  for (const { part, words } of paragraphs) {
    let line: Line<Item> = { part, words: [], width: 0 };
    for (const word of words) {
      if (line.words.length > 0 && line.width + word.spaceWidth + word.width > maxWidth) {
        lines.push(line);
        line = { part, words: [], width: 0 };
      }
      line.width += line.words.length > 0 ? word.spaceWidth + word.width : word.width;
      line.words.push(word);
    }
    const hasWrapped = line.words.length < words.length;
    if (hasWrapped) balanceLastLine(lines[lines.length - 1], line, maxWidth);
    lines.push(line);
  }
  return lines;
}

/** Returns the largest text size, up to maxSize, at which paragraphs fit in area. */
export function findTextSize<Item>(
  paragraphs: WordGroup<Item>[],
  area: Size,
  maxSize: number,
): number {
  function isFitting(size: number): boolean {
    const maxWidth = area.width / size;
    const lines = breakLines(paragraphs, maxWidth);
    return (
      lines.length * LINE_HEIGHT * size <= area.height &&
      lines.every((line) => line.width <= maxWidth)
    );
  }

  if (isFitting(maxSize)) return maxSize;
  let lowerBound = 0;
  let upperBound = maxSize;
  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const size = (lowerBound + upperBound) / 2;
    if (isFitting(size)) lowerBound = size;
    else upperBound = size;
  }
  return lowerBound;
}
