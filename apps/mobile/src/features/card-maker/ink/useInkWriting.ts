import { useState } from 'react';

import { type CellChanges, getInkCells, type InkCells, setInkCells } from './cardInk';
import { findNextUnwritten, getCellFills, getRepeatFills } from './cellFilling';
import type { InkStroke } from '../../../components/ink/inkStroke';
import { useSyllableProgress } from '../../practice/useSyllableProgress';
import type { CardEditor } from '../editor/cardEditor';
import type { CardLetter, LetterCharacter } from '../text/cardLetter';

export interface InkWritingOptions {
  editor: CardEditor;
  letter: CardLetter;
  /** The writable characters of letter. There is at least one. */
  characters: LetterCharacter[];
  cells: InkCells;
}

export interface InkWriting {
  /** The position in characters of the cell on the canvas. */
  position: number;
  strokes: readonly InkStroke[];
  /** The next cell to write. Null if no other one needs writing. */
  nextPosition: number | null;
  practiceFillCount: number;
  isCopyingRepeats: boolean;
  setIsCopyingRepeats(isCopying: boolean): void;
  /** change receives the stored strokes, because two strokes can end before React renders. */
  editStrokes(change: (strokes: readonly InkStroke[]) => readonly InkStroke[]): void;
  /** Copies the current cell to its unwritten repeats, if isCopyingRepeats. */
  finishCell(): void;
  openCell(position: number): void;
  fillFromPractice(): void;
}

/** Starts at the first unwritten character. Every stroke is saved at once. */
export function useInkWriting({
  editor,
  letter,
  characters,
  cells,
}: InkWritingOptions): InkWriting {
  const [requestedPosition, setPosition] = useState(() =>
    characters.findIndex(({ index }) => !cells.has(index)),
  );
  const [isCopyingRepeats, setIsCopyingRepeats] = useState(true);
  const progress = useSyllableProgress(letter.text);

  // No cell is unwritten, or a restored backup has shortened the letter.
  const position = characters[requestedPosition] ? requestedPosition : 0;
  const character = characters[position];
  const repeatFills: CellChanges = isCopyingRepeats
    ? getRepeatFills(characters, cells, character)
    : new Map();
  const practiceFills = getCellFills(characters, cells, (text) => progress?.[text]?.ink);
  const cellGroupKey = `cell:${character.index}`;

  function changeCells(changes: CellChanges, groupKey?: string): void {
    if (changes.size > 0) editor.editInk((ink) => setInkCells(ink, letter, changes), groupKey);
  }

  function findNextPosition(fills: CellChanges): number | null {
    return findNextUnwritten(characters, position, (index) => cells.has(index) || fills.has(index));
  }

  return {
    position,
    strokes: cells.get(character.index) ?? [],
    nextPosition: findNextPosition(repeatFills),
    practiceFillCount: practiceFills.size,
    isCopyingRepeats,
    setIsCopyingRepeats,
    finishCell: () => changeCells(repeatFills, cellGroupKey),
    editStrokes(change) {
      editor.editInk((ink) => {
        const strokes = change(getInkCells(ink, letter).get(character.index) ?? []);
        return setInkCells(ink, letter, new Map([[character.index, strokes]]));
      }, cellGroupKey);
    },
    openCell: setPosition,
    fillFromPractice() {
      changeCells(practiceFills);
      if (practiceFills.has(character.index))
        setPosition(findNextPosition(practiceFills) ?? position);
    },
  };
}
