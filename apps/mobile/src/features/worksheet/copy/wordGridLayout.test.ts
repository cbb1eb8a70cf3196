import { getCopySteps } from './copySteps';
import { CELL_GAP, getColumnSpan, layOutWordGrid } from './wordGridLayout';
import { parseLetter } from '../../card-maker/text/cardLetter';
import { createLetterFields } from '../testing/samples';

/** The free space on a 320 × 568 screen. */
const SMALL_BOUNDS = { width: 288, height: 244 };
const WORDS = [
  '늘',
  '축하드립니다!',
  '가'.repeat(300),
  'Christopher',
  'W'.repeat(40),
  'Alexandria에게는요',
];

function layOutSteps(word) {
  const steps = getCopySteps(parseLetter(createLetterFields(word)));
  return steps.map(({ segments }) => layOutWordGrid(segments, SMALL_BOUNDS));
}

it('keeps two syllables side by side', () => {
  expect(layOutWordGrid(['하', '늘'], { width: 358, height: 500 }).rows).toEqual([['하', '늘']]);
});

it('wraps a word when that makes its squares much larger', () => {
  expect(layOutWordGrid([...'사랑해요'], SMALL_BOUNDS).rows).toEqual([
    ['사', '랑'],
    ['해', '요'],
  ]);
});

it.each(WORDS)('keeps the squares of word %# at 75 points or more on a small phone', (word) => {
  const cellSizes = layOutSteps(word).map(({ cellSize }) => cellSize);

  expect(Math.min(...cellSizes)).toBeGreaterThanOrEqual(75);
});

it.each(WORDS)('fits word %# in the bounds', (word) => {
  for (const { cellSize, rows } of layOutSteps(word)) {
    const getLength = (cellCount) => cellCount * (cellSize + CELL_GAP) - CELL_GAP;
    const rowSpans = rows.map((row) => row.reduce((sum, text) => sum + getColumnSpan(text), 0));

    expect(getLength(Math.max(...rowSpans))).toBeLessThanOrEqual(SMALL_BOUNDS.width);
    expect(getLength(rows.length)).toBeLessThanOrEqual(SMALL_BOUNDS.height);
  }
});
