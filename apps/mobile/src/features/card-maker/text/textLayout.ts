import type { CardLetter, LetterCharacter } from './cardLetter';
import { measureText } from './fontMetrics';
import {
  breakLines,
  findTextSize,
  type Line,
  LINE_HEIGHT,
  type Word,
  type WordGroup,
} from './lineBreaking';
import { INK_BOX_SIZE } from '../../../components/ink/inkStroke';
import type { Size } from '../../../components/useLayoutSize';
import type { CardDesign, FontId, TextAlignment } from '../design/cardDesign';
import { getTextFrame } from '../design/layers';
import type { InkCells } from '../ink/cardInk';
import { getInkGlyph } from '../ink/inkGlyph';

/** A character on its line. x and width are in units of the text size. */
interface PlacedCharacter {
  character: LetterCharacter;
  x: number;
  width: number;
  /** Null for a character that is set in the font. */
  inkPath: string | null;
}

export interface TextLine {
  words: PlacedCharacter[][];
  alignment: TextAlignment;
}

export interface TextLayout {
  /** size and width are in the unit of the area. */
  size: number;
  width: number;
  lines: TextLine[];
}

interface LayoutOptions {
  area: Size;
  maxSize: number;
  fontId: FontId;
  alignment: TextAlignment;
  /** Null in font mode. */
  inkCells: InkCells | null;
}

type MeasuredCharacter = Omit<PlacedCharacter, 'x'>;
type MeasuredParagraph = WordGroup<MeasuredCharacter>;

/** The margin between the paper's edge and the text, in card units. */
export const TEXT_PADDING = 0.07;
/** Below this size in card units, the line breaks of the body give way to larger text. */
const MIN_READABLE_SIZE = 0.036;
/** A longer run without a space may wrap between any two characters. */
const MAX_WORD_LENGTH = 20;
const INK_SPACE_WIDTH = 0.34;
/** The share of a line's free space that precedes its text. */
export const ALIGNMENT_OFFSETS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

function measureParagraphs(
  letter: CardLetter,
  { fontId, inkCells }: LayoutOptions,
): MeasuredParagraph[] {
  const spaceWidth = inkCells ? INK_SPACE_WIDTH : measureText(' ', fontId);

  function measureCharacter(character: LetterCharacter): MeasuredCharacter {
    const strokes = inkCells?.get(character.index);
    if (!strokes) return { character, width: measureText(character.text, fontId), inkPath: null };
    const { width, path } = getInkGlyph(character.text, strokes);
    return { character, width, inkPath: path };
  }

  function measureWord(characters: LetterCharacter[]): Word<MeasuredCharacter>[] {
    const items = characters.map(measureCharacter);
    const runs = items.length > MAX_WORD_LENGTH ? items.map((item) => [item]) : [items];
    return runs.map((run, index) => ({
      items: run,
      width: run.reduce((sum, item) => sum + item.width, 0),
      spaceWidth: index === 0 ? spaceWidth : 0,
    }));
  }

  return letter.paragraphs.map(({ part, words }) => ({ part, words: words.flatMap(measureWord) }));
}

function mergeBodyParagraphs(paragraphs: MeasuredParagraph[]): MeasuredParagraph[] {
  const parts = [...new Set(paragraphs.map(({ part }) => part))];
  return parts.map((part) => ({
    part,
    words: paragraphs.flatMap((paragraph) => (paragraph.part === part ? paragraph.words : [])),
  }));
}

function placeLine(
  line: Line<MeasuredCharacter>,
  maxWidth: number,
  bodyAlignment: TextAlignment,
): TextLine {
  // A Korean letter is signed at the right.
  const alignment = line.part === 'signOff' && bodyAlignment === 'left' ? 'right' : bodyAlignment;
  let nextX = (maxWidth - line.width) * ALIGNMENT_OFFSETS[alignment];
  const words = line.words.map((word, wordIndex) => {
    if (wordIndex > 0) nextX += word.spaceWidth;
    return word.items.map(({ character, width, inkPath }) => {
      const x = nextX;
      nextX += width;
      return { character, x, width, inkPath };
    });
  });
  return { words, alignment };
}

/** Sets letter in lines, at the largest size up to maxSize that fits area. */
export function layOutLetter(letter: CardLetter, options: LayoutOptions): TextLayout {
  const { area, maxSize, alignment } = options;
  let paragraphs = measureParagraphs(letter, options);
  let size = findTextSize(paragraphs, area, maxSize);
  if (size < Math.min(maxSize, MIN_READABLE_SIZE)) {
    paragraphs = mergeBodyParagraphs(paragraphs);
    size = findTextSize(paragraphs, area, maxSize);
  }
  const maxWidth = area.width / size;
  const lines = breakLines(paragraphs, maxWidth).map((line) =>
    placeLine(line, maxWidth, alignment),
  );
  return { size, width: area.width, lines };
}

/** Sets letter in the text box of design. The result is in card units. */
export function layOutTextBox(
  design: Pick<CardDesign, 'textBox' | 'format' | 'fontId' | 'textAlignment'>,
  letter: CardLetter,
  inkCells: InkCells | null,
): TextLayout {
  const { width, height } = getTextFrame(design);
  return layOutLetter(letter, {
    area: { width: width - 2 * TEXT_PADDING, height: height - 2 * TEXT_PADDING },
    maxSize: design.textBox.size,
    fontId: design.fontId,
    alignment: design.textAlignment,
    inkCells,
  });
}

export function getLineText({ words }: TextLine): string {
  return words.map((word) => word.map(({ character }) => character.text).join('')).join(' ');
}

/** Returns the ink of a line as one SVG path, with INK_BOX_SIZE units per text size. */
export function getLineInkPath({ words }: TextLine, lineIndex: number): string {
  const y = (lineIndex + 0.5) * LINE_HEIGHT * INK_BOX_SIZE;
  return words
    .flat()
    .map(({ x, inkPath }) => (inkPath ? `M${Math.round(x * INK_BOX_SIZE)} ${y}${inkPath}` : ''))
    .join('');
}
