import { getDistance, type Point, type Stroke } from '../geometry';

export interface FarthestPoint {
  index: number;
  distance: number;
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  if (projection <= 0) return getDistance(point, start);
  if (projection >= squaredLength) return getDistance(point, end);
  return Math.abs((point.x - start.x) * dy - (point.y - start.y) * dx) / Math.sqrt(squaredLength);
}

/** Returns the point of stroke that is farthest from the segment between its ends. */
export function findFarthestPoint(stroke: Stroke): FarthestPoint {
  const farthest = { index: 0, distance: 0 };
  for (let index = 1; index < stroke.length - 1; index++) {
    const distance = getSegmentDistance(stroke[index], stroke[0], stroke[stroke.length - 1]);
    if (distance > farthest.distance) {
      farthest.index = index;
      farthest.distance = distance;
    }
  }
  return farthest;
}

/** Removes deviations under tolerance from stroke and keeps its corners (Ramer-Douglas-Peucker). */
export function simplifyStroke(stroke: Stroke, tolerance: number): Point[] {
  const { index, distance } = findFarthestPoint(stroke);
  if (distance <= tolerance) return [stroke[0], stroke[stroke.length - 1]];
  const head = simplifyStroke(stroke.slice(0, index + 1), tolerance);
  const tail = simplifyStroke(stroke.slice(index), tolerance);
  return head.concat(tail.slice(1));
}
