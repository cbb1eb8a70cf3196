import type { Size } from '../../../components/useLayoutSize';
import { clamp } from '../../../hangul/geometry';
import { splitChunks } from '../chunks';
import { estimateTextWidth, fitFontSize } from '../textWidth';

interface WordGridLayout {
  /** The side of one square, in points. */
  cellSize: number;
  rows: string[][];
}

export const CELL_GAP = 8;
export const MAX_COLUMN_SPAN = 3;
const TEXT_WIDTH_PER_COLUMN_EM = 1.7;
/** A word is easier to read in fewer rows, which is worth squares of this relative size. */
const MIN_RELATIVE_CELL_SIZE = 0.9;
const FONT_SCALE = 0.6;
/** Leaves room for a system font that is wider than the estimate. */
const MAX_RELATIVE_TEXT_WIDTH = 0.84;

/** Returns the number of squares that segment covers: one for a syllable, more for a Latin name. */
export function getColumnSpan(segment: string): number {
  const columnCount = Math.ceil(estimateTextWidth(segment) / TEXT_WIDTH_PER_COLUMN_EM);
  return clamp(columnCount, 1, MAX_COLUMN_SPAN);
}

export function getCellWidth(segment: string, cellSize: number): number {
  return getColumnSpan(segment) * (cellSize + CELL_GAP) - CELL_GAP;
}

/** Returns the font size at which each of segments fits in its cell. */
export function getFontSize(segments: string[], cellSize: number): number {
  const fontSizes = segments.map((segment) => {
    const maxWidth = getCellWidth(segment, cellSize) * MAX_RELATIVE_TEXT_WIDTH;
    return fitFontSize(segment, cellSize * FONT_SCALE, maxWidth);
  });
  return Math.min(...fontSizes);
}

function getCellSize(length: number, cellCount: number): number {
  return Math.max(0, Math.floor((length - CELL_GAP * (cellCount - 1)) / cellCount));
}

/** Arranges segments in rows of large squares that fit in bounds. */
export function layOutWordGrid(segments: string[], bounds: Size): WordGridLayout {
  const spans = segments.map(getColumnSpan);
  const totalSpan = spans.reduce((sum, span) => sum + span, 0);
  // A single column would read as vertical writing.
  const minColumnCount = Math.max(...spans, Math.min(totalSpan, 2));
  const layouts: WordGridLayout[] = [];
  for (let columnCount = minColumnCount; columnCount <= totalSpan; columnCount += 1) {
    const rows = splitChunks(segments, columnCount, getColumnSpan);
    const cellSize = Math.min(
      getCellSize(bounds.width, columnCount),
      getCellSize(bounds.height, rows.length),
    );
    layouts.push({ cellSize, rows });
  }
  const maxCellSize = Math.max(...layouts.map(({ cellSize }) => cellSize));
  return layouts
    .filter(({ cellSize }) => cellSize >= maxCellSize * MIN_RELATIVE_CELL_SIZE)
    .reduce((best, layout) => (layout.rows.length < best.rows.length ? layout : best));
}
