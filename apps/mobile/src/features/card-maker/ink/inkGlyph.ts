import type { CellStroke } from './cardInk';
import { INK_BOX_SIZE } from '../../../components/ink/inkStroke';
import type { Box } from '../../../hangul/geometry';
import { isSyllable } from '../../../hangul/syllable';

/** A written cell, scaled and trimmed for a line of text. */
export interface InkGlyph {
  /** In units of the text size. */
  width: number;
  /**
   * The centre lines as relative SVG commands, with INK_BOX_SIZE units per text size. They start at
   * the glyph's left edge, at the middle of the line's height.
   */
  path: string;
}

/** These lengths are in units of the text size. */
export const INK_PEN_WIDTH = 0.056;
const SYLLABLE_SIZE = 0.62;
const CELL_SIZE = 0.85;
const SIDE_BEARING = 0.06;

/** Limits the enlargement of a cell that holds only a short stroke. */
const MAX_SYLLABLE_SCALE = 2;

/** A tap becomes a tiny square, in path units, so that a full stop is bolder than the pen's tip. */
const DOT_SIDE = 20;
const DOT_PATH = `h${DOT_SIDE}v${DOT_SIDE}h${-DOT_SIDE}v${-DOT_SIDE}`;

/** Keyed by the first stroke: a cell that changes gets new stroke objects. */
const glyphCache = new WeakMap<CellStroke, InkGlyph>();

function getBounds(strokes: readonly CellStroke[]): Box {
  const points = strokes.flatMap((stroke) => stroke.points);
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

function createInkGlyph(character: string, strokes: readonly CellStroke[]): InkGlyph {
  const { left, top, right, bottom } = getBounds(strokes);
  // Syllables get one size and one middle line. Size and height tell "." from "·" and "o" from "O".
  const isNormalized = isSyllable(character);
  const scale = isNormalized
    ? Math.min(MAX_SYLLABLE_SCALE, SYLLABLE_SIZE / Math.max(right - left, bottom - top))
    : CELL_SIZE;
  const middleY = isNormalized ? (top + bottom) / 2 : 0.5;

  let path = '';
  let penX = 0;
  let penY = 0;
  for (const { points } of strokes) {
    const offsets: number[] = [];
    for (const point of points) {
      const x = Math.round(((point[0] - left) * scale + SIDE_BEARING) * INK_BOX_SIZE);
      const y = Math.round((point[1] - middleY) * scale * INK_BOX_SIZE);
      offsets.push(x - penX, y - penY);
      penX = x;
      penY = y;
    }
    const isTap =
      points.length <= 3 && offsets.slice(2).every((offset) => Math.abs(offset) < DOT_SIDE);
    // In SVG, each pair after the first pair of a move is a line.
    path += `m${offsets.join(' ')}${isTap ? DOT_PATH : ''}`;
  }
  return { width: (right - left) * scale + 2 * SIDE_BEARING, path };
}

export function getInkGlyph(character: string, strokes: readonly CellStroke[]): InkGlyph {
  const cachedGlyph = glyphCache.get(strokes[0]);
  if (cachedGlyph) return cachedGlyph;
  const glyph = createInkGlyph(character, strokes);
  glyphCache.set(strokes[0], glyph);
  return glyph;
}
