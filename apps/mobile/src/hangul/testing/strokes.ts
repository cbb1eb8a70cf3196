import type { Point } from '../geometry';
import { flattenPath } from '../glyphs/path';
import { getGuideStrokes } from '../guide';

/** Returns the strokes of a perfect attempt at character. */
export function traceGuide(character: string): Point[][] {
  return getGuideStrokes(character).map(({ points }) => points);
}

/** Returns one stroke for each SVG path. */
export function drawPaths(...paths: string[]): Point[][] {
  return paths.map(flattenPath);
}

export function shiftStrokes(strokes: Point[][], dx: number, dy: number): Point[][] {
  return strokes.map((stroke) => stroke.map(({ x, y }) => ({ x: x + dx, y: y + dy })));
}

export function reverseStroke(strokes: Point[][], strokeIndex: number): Point[][] {
  return strokes.map((stroke, index) => (index === strokeIndex ? [...stroke].reverse() : stroke));
}

export function swapStrokes(
  strokes: Point[][],
  firstIndex: number,
  secondIndex: number,
): Point[][] {
  const swapped = [...strokes];
  swapped[firstIndex] = strokes[secondIndex];
  swapped[secondIndex] = strokes[firstIndex];
  return swapped;
}

/** Returns every copy of strokes in which one stroke is reversed. */
export function getReversedVariants(strokes: Point[][]): Point[][][] {
  return strokes.map((_, index) => reverseStroke(strokes, index));
}

/** Returns every copy of strokes in which two strokes are swapped. */
export function getSwappedVariants(strokes: Point[][]): Point[][][] {
  return strokes.flatMap((_, secondIndex) =>
    Array.from({ length: secondIndex }, (_, firstIndex) =>
      swapStrokes(strokes, firstIndex, secondIndex),
    ),
  );
}
