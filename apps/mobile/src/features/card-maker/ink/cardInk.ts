import { z } from 'zod';

import type { InkPoint, InkStroke } from '../../../components/ink/inkStroke';
import type { CardDocumentType } from '../../cards/cardDocument';
import { type CardLetter, getWritableCharacters, type LetterCharacter } from '../text/cardLetter';

function isInkPoint(value: unknown): boolean {
  return Array.isArray(value) && value.length === 3 && value.every(Number.isFinite);
}

// A long letter has 20,000 points. A zod tuple per point would stall the list of thumbnails.
const pointsSchema = z.custom<InkPoint[]>(
  (value) => Array.isArray(value) && value.length > 0 && value.every(isInkPoint),
);

const cardInkSchema = z.object({
  /** The text that the ink was written for. It differs from the card's after Edit Korean. */
  letterText: z.string(),
  /** characterIndex counts the code points of letterText. Points are relative to that cell. */
  inkStrokes: z.array(z.object({ characterIndex: z.int().nonnegative(), points: pointsSchema })),
});

export type CardInk = z.infer<typeof cardInkSchema>;
export type CellStroke = CardInk['inkStrokes'][number];

/** The strokes of each written character, by its index in the current text. No entry is empty. */
export type InkCells = ReadonlyMap<number, readonly CellStroke[]>;
/** New strokes by character index. An empty array clears the cell. */
export type CellChanges = ReadonlyMap<number, readonly InkStroke[]>;

export const INK_DOCUMENT: CardDocumentType<CardInk> = { name: 'ink', schema: cardInkSchema };
export const EMPTY_INK: CardInk = { letterText: '', inkStrokes: [] };

function groupStrokes(strokes: CellStroke[]): Map<number, CellStroke[]> {
  const cells = new Map<number, CellStroke[]>();
  for (const stroke of strokes) {
    const cell = cells.get(stroke.characterIndex);
    if (cell) cell.push(stroke);
    else cells.set(stroke.characterIndex, [stroke]);
  }
  return cells;
}

/** Always creates new stroke objects, because getInkGlyph caches by their identity. */
function createCell(characterIndex: number, strokes: readonly InkStroke[]): CellStroke[] {
  return strokes.map(({ points }) => ({ characterIndex, points }));
}

/**
 * Returns the cells of ink for letter. If the text has changed since, the written occurrences of
 * each character go to its occurrences in the new text, in order.
 */
export function getInkCells(ink: CardInk, letter: CardLetter): InkCells {
  const storedCells = groupStrokes(ink.inkStrokes);
  if (ink.letterText === letter.text) return storedCells;

  const storedText = Array.from(ink.letterText);
  const unusedCells = [...storedCells].sort(([first], [second]) => first - second);
  const cells = new Map<number, CellStroke[]>();
  for (const { index, text } of getWritableCharacters(letter)) {
    const [codePoint] = text;
    const matchIndex = unusedCells.findIndex((entry) => storedText[entry[0]] === codePoint);
    if (matchIndex === -1) continue;
    const [[, strokes]] = unusedCells.splice(matchIndex, 1);
    cells.set(index, createCell(index, strokes));
  }
  return cells;
}

export function setInkCells(ink: CardInk, letter: CardLetter, changes: CellChanges): CardInk {
  const cells = new Map(getInkCells(ink, letter));
  for (const [index, strokes] of changes) cells.set(index, createCell(index, strokes));
  return { letterText: letter.text, inkStrokes: [...cells.values()].flat() };
}

export function getUnwrittenCharacters(letter: CardLetter, cells: InkCells): LetterCharacter[] {
  return getWritableCharacters(letter).filter(({ index }) => !cells.has(index));
}
