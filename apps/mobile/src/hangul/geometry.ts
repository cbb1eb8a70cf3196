/** A position in the unit box: x and y are in [0, 1], and y increases downward. */
export interface Point {
  x: number;
  y: number;
}

/** The points of one stroke, from pen-down to pen-up. */
export type Stroke = readonly Point[];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// Read once: a lookup of the global Math for every point is slow in an interpreter and in Jest.
const { sqrt } = Math;

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getDistance(from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return sqrt(dx * dx + dy * dy);
}

export function getStrokeLength(stroke: Stroke): number {
  let length = 0;
  for (let index = 1; index < stroke.length; index++) {
    length += getDistance(stroke[index - 1], stroke[index]);
  }
  return length;
}

export function getBounds(points: readonly Point[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

/** Returns the longer side of the bounding box of points, or 0 if points is empty. */
export function getExtent(points: readonly Point[]): number {
  const { left, top, right, bottom } = getBounds(points);
  return Math.max(0, right - left, bottom - top);
}

/** Returns pointCount points at equal arc-length intervals. stroke must not be empty. */
export function resampleStroke(stroke: Stroke, pointCount: number): Point[] {
  const interval = getStrokeLength(stroke) / (pointCount - 1);
  const points = [stroke[0]];
  let segmentOffset = 0;
  for (let index = 1; index < stroke.length; index++) {
    const from = stroke[index - 1];
    const to = stroke[index];
    const segmentLength = getDistance(from, to);
    const segmentEnd = segmentOffset + segmentLength;
    while (points.length < pointCount - 1 && points.length * interval < segmentEnd) {
      const fraction = (points.length * interval - segmentOffset) / segmentLength;
      points.push(interpolatePoint(from, to, fraction));
    }
    segmentOffset = segmentEnd;
  }
  while (points.length < pointCount) points.push(stroke[stroke.length - 1]);
  return points;
}
