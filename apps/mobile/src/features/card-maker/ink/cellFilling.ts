import type { CellChanges, InkCells } from './cardInk';
import type { InkStroke } from '../../../components/ink/inkStroke';
import type { LetterCharacter } from '../text/cardLetter';

/** Returns the strokes that findStrokes has for each unwritten one of characters. */
export function getCellFills(
  characters: LetterCharacter[],
  cells: InkCells,
  findStrokes: (text: string) => readonly InkStroke[] | undefined,
): CellChanges {
  const fills = new Map<number, readonly InkStroke[]>();
  for (const { index, text } of characters) {
    const strokes = cells.has(index) ? undefined : findStrokes(text);
    if (strokes?.length) fills.set(index, strokes);
  }
  return fills;
}

/** Returns copies of the cell of source for the unwritten repeats of its character. */
export function getRepeatFills(
  characters: LetterCharacter[],
  cells: InkCells,
  source: LetterCharacter,
): CellChanges {
  return getCellFills(characters, cells, (text) =>
    text === source.text ? cells.get(source.index) : undefined,
  );
}

/**
 * Returns the position in characters of the next unwritten one after position, continuing from the
 * start. Returns null if every other character is written.
 */
export function findNextUnwritten(
  characters: LetterCharacter[],
  position: number,
  isWritten: (index: number) => boolean,
): number | null {
  for (let step = 1; step < characters.length; step += 1) {
    const candidate = (position + step) % characters.length;
    if (!isWritten(characters[candidate].index)) return candidate;
  }
  return null;
}
