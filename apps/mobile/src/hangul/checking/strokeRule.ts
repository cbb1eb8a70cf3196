// The rule for one stroke against one guide. Both have POINT_COUNT points, in the same coordinates.
import { getDistance, getStrokeLength, type Stroke } from '../geometry';
import type { StrokeFailure } from './results';
import { findFarthestPoint } from './simplify';

export const POINT_COUNT = 32;

const MAX_START_DISTANCE = 0.15;
const MIN_DIRECTION_COSINE = 0.7;
const MAX_MEAN_DISTANCE = 0.12;
const DIRECTION_WINDOW = 8;
const MIN_LENGTH_RATIO = 0.35;
/** Rejects a zigzag that stays close to its guide. */
const MAX_EXTRA_LENGTH = 0.7;
const MIN_GUIDE_CORNER_BEND = 0.125;
const MIN_INK_CORNER_BEND = 0.165;
const MAX_STRAIGHT_BEND = 0.07;
const MAX_WOBBLE_DISTANCE = 0.085;

/** Returns the mean cosine between the vectors point[i + 8] - point[i] of stroke and guide. */
export function getDirectionCosine(stroke: Stroke, guide: Stroke): number {
  const vectorCount = POINT_COUNT - DIRECTION_WINDOW;
  let cosineSum = 0;
  for (let index = 0; index < vectorCount; index++) {
    const strokeX = stroke[index + DIRECTION_WINDOW].x - stroke[index].x;
    const strokeY = stroke[index + DIRECTION_WINDOW].y - stroke[index].y;
    const guideX = guide[index + DIRECTION_WINDOW].x - guide[index].x;
    const guideY = guide[index + DIRECTION_WINDOW].y - guide[index].y;
    const norm = Math.sqrt(
      (strokeX * strokeX + strokeY * strokeY) * (guideX * guideX + guideY * guideY),
    );
    if (norm > 0) cosineSum += (strokeX * guideX + strokeY * guideY) / norm;
  }
  return cosineSum / vectorCount;
}

export function matchesDirection(stroke: Stroke, guide: Stroke): boolean {
  return getDirectionCosine(stroke, guide) >= MIN_DIRECTION_COSINE;
}

export function getMeanDistance(stroke: Stroke, guide: Stroke): number {
  let distanceSum = 0;
  for (let index = 0; index < POINT_COUNT; index++) {
    distanceSum += getDistance(stroke[index], guide[index]);
  }
  return distanceSum / POINT_COUNT;
}

/** Returns the largest deviation from the chord per unit of length: 0 for ㅡ, 0.35 for a square ㄱ. */
function getBend(stroke: Stroke): number {
  return findFarthestPoint(stroke).distance / getStrokeLength(stroke);
}

export function isStraight(stroke: Stroke): boolean {
  return getBend(stroke) <= MAX_STRAIGHT_BEND;
}

/** Returns whether stroke is a straight line where guide turns a corner. */
export function lacksCorner(stroke: Stroke, guide: Stroke): boolean {
  return getBend(guide) >= MIN_GUIDE_CORNER_BEND && isStraight(stroke);
}

/** Returns whether stroke turns a corner, larger than a wobble, where guide is a straight line. */
export function addsCorner(stroke: Stroke, guide: Stroke): boolean {
  return (
    findFarthestPoint(stroke).distance > MAX_WOBBLE_DISTANCE &&
    getBend(stroke) >= MIN_INK_CORNER_BEND &&
    isStraight(guide)
  );
}

export function matchesStart(stroke: Stroke, guide: Stroke): boolean {
  return getDistance(stroke[0], guide[0]) <= MAX_START_DISTANCE;
}

function matchesLength(stroke: Stroke, guide: Stroke): boolean {
  const length = getStrokeLength(stroke);
  const guideLength = getStrokeLength(guide);
  return length >= MIN_LENGTH_RATIO * guideLength && length <= guideLength + MAX_EXTRA_LENGTH;
}

/** Applies the start and shape rules to a stroke whose direction already matches guide. */
export function findPositionFailure(stroke: Stroke, guide: Stroke): StrokeFailure | null {
  if (!matchesStart(stroke, guide)) return 'start';
  const hasGuideShape =
    getMeanDistance(stroke, guide) <= MAX_MEAN_DISTANCE &&
    matchesLength(stroke, guide) &&
    !lacksCorner(stroke, guide) &&
    !addsCorner(stroke, guide);
  return hasGuideShape ? null : 'shape';
}
