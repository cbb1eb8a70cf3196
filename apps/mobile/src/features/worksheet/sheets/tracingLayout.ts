import type { PrintSize } from './paper';
import { hasGuide } from '../../../hangul';
import type { CardLetter, LetterCharacter } from '../../card-maker/text/cardLetter';
import { breakLines, type Line, type Word } from '../../card-maker/text/lineBreaking';
import { splitChunks } from '../chunks';
import { splitSegments } from '../segments';
import { estimateTextWidth } from '../textWidth';

/** left and width are in millimetres, and left is measured from the start of the line. */
export interface PlacedSegment {
  text: string;
  left: number;
  width: number;
}

interface TracingLayout {
  /** The side of a syllable's square, in millimetres. */
  glyphSize: number;
  /** The number of ruled lines on each page. */
  lineCount: number;
  /** Each page is a list of lines. */
  pages: PlacedSegment[][][];
}

/** Handwriting sizes in millimetres, in order of preference. */
const GLYPH_SIZES = [11, 10, 9, 8, 7.5, 7];
const MULTI_PAGE_GLYPH_SIZE = 9;

// These are in units of the glyph size.
export const FONT_SCALE = 0.8;
const GLYPH_ADVANCE = 0.96;
const SPACE_WIDTH = 0.42;
const MIN_LINE_HEIGHT = 1.4;

function createWords(characters: LetterCharacter[], maxWidth: number): Word<string>[] {
  const getWidth = (segment: string): number => getSegmentWidth(segment, maxWidth);
  const segments = splitSegments(characters, maxWidth / FONT_SCALE);
  // Only a word that is wider than a whole line gives more than one chunk.
  return splitChunks(segments, maxWidth, getWidth).map((items) => ({
    items,
    width: items.reduce((sum, segment) => sum + getWidth(segment), 0),
    spaceWidth: SPACE_WIDTH,
  }));
}

function getSegmentWidth(segment: string, maxWidth: number): number {
  if (hasGuide(segment)) return GLYPH_ADVANCE;
  return Math.min(maxWidth, estimateTextWidth(segment) * FONT_SCALE);
}

function placeSegments(line: Line<string>, maxWidth: number, glyphSize: number): PlacedSegment[] {
  const segments: PlacedSegment[] = [];
  let offset = line.part === 'signOff' ? maxWidth - line.width : 0;
  for (const word of line.words) {
    for (const text of word.items) {
      const width = getSegmentWidth(text, maxWidth);
      segments.push({ text, left: offset * glyphSize, width: width * glyphSize });
      offset += width;
    }
    offset += SPACE_WIDTH;
  }
  return segments;
}

/** Inserts a blank line after the salutation and before the sign-off. */
function separateParts(lines: Line<string>[]): Line<string>[] {
  return lines.flatMap((line, index) => {
    const isNewPart = index > 0 && line.part !== lines[index - 1].part;
    return isNewPart ? [{ part: line.part, words: [], width: 0 }, line] : [line];
  });
}

function layOutAtSize(letter: CardLetter, area: PrintSize, glyphSize: number): TracingLayout {
  const maxWidth = area.width / glyphSize;
  const lineCount = Math.floor(area.height / (glyphSize * MIN_LINE_HEIGHT));
  const paragraphs = letter.paragraphs.map(({ part, words }) => ({
    part,
    words: words.flatMap((characters) => createWords(characters, maxWidth)),
  }));
  const compactLines = breakLines(paragraphs, maxWidth);
  const separatedLines = separateParts(compactLines);
  const countPages = (lines: Line<string>[]): number => Math.ceil(lines.length / lineCount);
  const lines =
    countPages(separatedLines) > countPages(compactLines) ? compactLines : separatedLines;
  const placedLines = lines.map((line) => placeSegments(line, maxWidth, glyphSize));
  return { glyphSize, lineCount, pages: splitChunks(placedLines, lineCount) };
}

/** Wraps letter between words, at the largest handwriting size that needs one page, if any does. */
export function layOutLetter(letter: CardLetter, area: PrintSize): TracingLayout {
  for (const glyphSize of GLYPH_SIZES) {
    const layout = layOutAtSize(letter, area, glyphSize);
    if (layout.pages.length === 1) return layout;
  }
  return layOutAtSize(letter, area, MULTI_PAGE_GLYPH_SIZE);
}
