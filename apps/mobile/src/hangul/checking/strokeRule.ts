// The rule for one stroke against one guide. Both have POINT_COUNT points, in the same coordinates.
import { getDistance, getStrokeLength, resampleStroke, type Stroke } from '../geometry';
import type { StrokeFailure } from './results';
import { findFarthestPoint } from '../simplify';

/** A guide stroke with the properties that the rule needs. */
export interface Guide {
  points: Stroke;
  length: number;
  isStraight: boolean;
  hasCorner: boolean;
  startsDownward: boolean;
}

/** A stroke of the user and the guide that it is compared with. */
export interface StrokePair {
  stroke: Stroke;
  guide: Guide;
}

const { sqrt } = Math;

export const POINT_COUNT = 32;

const MAX_START_DISTANCE = 0.15;
const MIN_DIRECTION_COSINE = 0.7;
const MAX_MEAN_DISTANCE = 0.12;
const DIRECTION_WINDOW = 8;
const MIN_LENGTH_RATIO = 0.35;
/** Rejects a zigzag that stays close to its guide. */
const MAX_EXTRA_LENGTH = 0.7;

// Bend is the largest deviation from the chord per unit of length: 0 for ㅡ, 0.35 for a square ㄱ.
const MIN_GUIDE_CORNER_BEND = 0.125;
const MIN_INK_CORNER_BEND = 0.165;
const MAX_STRAIGHT_BEND = 0.07;
const MAX_WOBBLE_DISTANCE = 0.085;

export function createGuide(vertices: Stroke): Guide {
  const points = resampleStroke(vertices, POINT_COUNT);
  const length = getStrokeLength(vertices);
  const bend = findFarthestPoint(vertices).distance / length;
  return {
    points,
    length,
    isStraight: bend <= MAX_STRAIGHT_BEND,
    hasCorner: bend >= MIN_GUIDE_CORNER_BEND,
    startsDownward: points[1].y - points[0].y > Math.abs(points[1].x - points[0].x),
  };
}

/** Returns the mean cosine between the vectors point[i + 8] - point[i] of stroke and guide. */
export function getDirectionCosine({ stroke, guide: { points } }: StrokePair): number {
  let cosineSum = 0;
  for (let start = 0, end = DIRECTION_WINDOW; end < points.length; start++, end++) {
    const from = stroke[start];
    const to = stroke[end];
    const strokeX = to.x - from.x;
    const strokeY = to.y - from.y;
    const guideX = points[end].x - points[start].x;
    const guideY = points[end].y - points[start].y;
    const norm = sqrt(
      (strokeX * strokeX + strokeY * strokeY) * (guideX * guideX + guideY * guideY),
    );
    if (norm > 0) cosineSum += (strokeX * guideX + strokeY * guideY) / norm;
  }
  return cosineSum / (points.length - DIRECTION_WINDOW);
}

export function getMeanDistance({ stroke, guide: { points } }: StrokePair): number {
  let distanceSum = 0;
  for (let index = 0; index < points.length; index++) {
    distanceSum += getDistance(stroke[index], points[index]);
  }
  return distanceSum / points.length;
}

export function matchesDirection(pair: StrokePair): boolean {
  return getDirectionCosine(pair) >= MIN_DIRECTION_COSINE;
}

export function matchesStart({ stroke, guide }: StrokePair): boolean {
  return getDistance(stroke[0], guide.points[0]) <= MAX_START_DISTANCE;
}

/** Returns false for a line where guide has a corner, and for a corner where guide is a line. */
export function matchesBend({ stroke, guide }: StrokePair): boolean {
  const deviation = findFarthestPoint(stroke).distance;
  if (guide.hasCorner) return deviation / getStrokeLength(stroke) > MAX_STRAIGHT_BEND;
  if (!guide.isStraight || deviation <= MAX_WOBBLE_DISTANCE) return true;
  return deviation / getStrokeLength(stroke) < MIN_INK_CORNER_BEND;
}

function matchesLength({ stroke, guide }: StrokePair): boolean {
  const length = getStrokeLength(stroke);
  return length >= MIN_LENGTH_RATIO * guide.length && length <= guide.length + MAX_EXTRA_LENGTH;
}

/** Applies the start and shape rules to a stroke whose direction already matches its guide. */
export function findPositionFailure(pair: StrokePair): StrokeFailure | null {
  if (!matchesBend(pair)) return 'shape';
  if (!matchesStart(pair)) return 'start';
  return getMeanDistance(pair) <= MAX_MEAN_DISTANCE && matchesLength(pair) ? null : 'shape';
}
