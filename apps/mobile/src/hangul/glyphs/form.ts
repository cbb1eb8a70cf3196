import { type Box, getDistance, interpolatePoint, type Point } from '../geometry';
import { flattenPath } from './path';

/** A stroke of a glyph: shape, an SVG path in the unit box, scaled to box. */
export interface GlyphStroke {
  shape: string;
  box: Box;
}

/**
 * One way to write a jamo, with one item per taught stroke. A shape has a second subpath where the
 * form lifts the pen within that stroke. In a list of forms, the first is the taught one.
 */
export type Form = GlyphStroke[];

const MAX_POINT_SPACING = 0.025;

export function createLine(start: Point, end: Point): GlyphStroke {
  return { shape: 'M0 0 L1 1', box: { left: start.x, top: start.y, right: end.x, bottom: end.y } };
}

/** Returns the polyline of stroke, in which a straight segment has only its two ends. */
export function getVertices({ shape, box }: GlyphStroke): Point[] {
  const { left, top, right, bottom } = box;
  return flattenPath(shape).map(({ x, y }) => ({
    x: left + (right - left) * x,
    y: top + (bottom - top) * y,
  }));
}

/** Returns the polyline of stroke with at most MAX_POINT_SPACING between its points. */
export function samplePoints(stroke: GlyphStroke): Point[] {
  const vertices = getVertices(stroke);
  const points = [vertices[0]];
  for (let index = 1; index < vertices.length; index++) {
    const from = vertices[index - 1];
    const to = vertices[index];
    const stepCount = Math.ceil(getDistance(from, to) / MAX_POINT_SPACING);
    for (let step = 1; step < stepCount; step++) {
      points.push(interpolatePoint(from, to, step / stepCount));
    }
    points.push(to);
  }
  return points;
}

/** Returns each of firstForms followed by each of secondForms. */
export function combineForms(firstForms: Form[], secondForms: Form[]): Form[] {
  return firstForms.flatMap((first) => secondForms.map((second) => first.concat(second)));
}
