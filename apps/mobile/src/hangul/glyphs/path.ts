import { type Box, getStrokeLength, interpolate, interpolatePoint, type Point } from '../geometry';
import { memoize } from '../memoize';

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const MAX_CURVE_STEP = 0.1;
const CIRCLE_SEGMENT_COUNT = 8;
const PATH_CACHE_SIZE = 128;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
}

function getCirclePoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: 0.5 - radius * Math.sin(radians), y: 0.5 - radius * Math.cos(radians) };
}

/**
 * Returns the counter-clockwise circle that fills the unit box and starts startDegrees past its top.
 * It has quadratic segments because their length, unlike an arc's, is fast to compute.
 */
export function createCirclePath(startDegrees: number): string {
  const stepDegrees = 360 / CIRCLE_SEGMENT_COUNT;
  const controlRadius = 0.5 / Math.cos(Math.PI / CIRCLE_SEGMENT_COUNT);
  const segments = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const control = getCirclePoint(controlRadius, startDegrees + (index + 0.5) * stepDegrees);
    const end = getCirclePoint(0.5, startDegrees + (index + 1) * stepDegrees);
    return `Q${formatPoint(control)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(getCirclePoint(0.5, startDegrees))} ${segments.join(' ')}`;
}

/** Maps path, which has only absolute M, L and Q commands, from the unit box to box. */
export function fitPath(path: string, box: Box): string {
  return path.replace(COORDINATE_PAIR, (_pair, x: string, y: string) =>
    formatPoint({
      x: interpolate(box.left, box.right, Number(x)),
      y: interpolate(box.top, box.bottom, Number(y)),
    }),
  );
}

/** Returns one path for each M command of path. */
export const splitSubpaths = memoize(PATH_CACHE_SIZE, (path): string[] =>
  path
    .slice(1)
    .split(' M')
    .map((subpath) => `M${subpath}`),
);

/** Returns the points of a quadratic Bézier curve that lie between start and end. */
function sampleCurve(start: Point, control: Point, end: Point): Point[] {
  const stepCount = Math.ceil(getStrokeLength([start, control, end]) / MAX_CURVE_STEP);
  const points: Point[] = [];
  for (let step = 1; step < stepCount; step++) {
    const t = step / stepCount;
    points.push(
      interpolatePoint(interpolatePoint(start, control, t), interpolatePoint(control, end, t), t),
    );
  }
  return points;
}

/**
 * Returns the vertices of a polyline that follows path, which has one subpath. Curves are sampled by
 * parameter, because sampling them by arc length takes half a frame in an interpreter.
 */
export const flattenPath = memoize(PATH_CACHE_SIZE, (path): Point[] => {
  const tokens = path.split(' ');
  const points: Point[] = [];
  for (let index = 0; index < tokens.length; index += 2) {
    const command = tokens[index][0];
    const point = { x: Number(tokens[index].slice(1)), y: Number(tokens[index + 1]) };
    if (command === 'Q') {
      index += 2;
      const end = { x: Number(tokens[index]), y: Number(tokens[index + 1]) };
      points.push(...sampleCurve(points[points.length - 1], point, end), end);
    } else {
      points.push(point);
    }
  }
  return points;
});
