import { getStroke } from 'perfect-freehand';
import { z } from 'zod';

import { getStrokeLength, type Point, resampleStroke } from '../../hangul/geometry';
import { simplifyStroke } from '../../hangul/simplify';

export const inkStrokeSchema = z.object({
  points: z.array(z.tuple([z.number(), z.number(), z.number()])).min(1),
});

export type InkStroke = z.infer<typeof inkStrokeSchema>;
/** [x, y, t]: a position in the unit box and the milliseconds since pen-down. */
export type InkPoint = InkStroke['points'][number];

/** The side of the unit box in SVG path data. perfect-freehand assumes pixel-sized units. */
export const INK_BOX_SIZE = 1000;
/** As a fraction of the box size, like every pen width. */
export const DEFAULT_PEN_WIDTH = 0.05;

/** Under one point on the largest phone canvas, so thinning is not visible. */
const THINNING_TOLERANCE = 0.002;
const OUTLINE_POINT_SPACING = 0.015;

export function getStrokePositions({ points }: InkStroke): Point[] {
  return points.map(([x, y]) => ({ x, y }));
}

function roundCoordinate(value: number): number {
  return Math.round(value * INK_BOX_SIZE) / INK_BOX_SIZE;
}

/** Returns the thinned and rounded stroke that is stored. points must not be empty. */
export function createInkStroke(points: InkPoint[]): InkStroke {
  const timedPositions = points.map(([x, y, t]) => ({ x, y, t }));
  return {
    points: simplifyStroke(timedPositions, THINNING_TOLERANCE).map(({ x, y, t }) => [
      roundCoordinate(x),
      roundCoordinate(y),
      Math.round(t),
    ]),
  };
}

/** Returns the polyline through unit-box points as SVG path data in INK_BOX_SIZE units. */
export function getPolylinePath(points: readonly Point[]): string {
  const formatCoordinate = (value: number): string => (value * INK_BOX_SIZE).toFixed(1);
  return `M${points.map(({ x, y }) => `${formatCoordinate(x)} ${formatCoordinate(y)}`).join('L')}`;
}

/** Returns the outline of stroke as SVG path data in INK_BOX_SIZE units. Draw it with a fill. */
export function getInkOutlinePath(stroke: InkStroke, penWidth: number): string {
  const positions = getStrokePositions(stroke);
  // The outline narrows at a corner between distant points, so a thinned stroke is resampled.
  const pointCount = Math.ceil(getStrokeLength(positions) / OUTLINE_POINT_SPACING) + 2;
  const outline = getStroke(
    resampleStroke(positions, pointCount).map(({ x, y }) => [x * INK_BOX_SIZE, y * INK_BOX_SIZE]),
    { size: penWidth * INK_BOX_SIZE, thinning: 0, smoothing: 0.15, streamline: 0.4, last: true },
  );
  return `M${outline.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`).join('L')}Z`;
}
