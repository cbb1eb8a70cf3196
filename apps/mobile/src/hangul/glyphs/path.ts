import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';

import { type Box, interpolate, type Point } from '../geometry';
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
export function splitSubpaths(path: string): string[] {
  return path.split(/ (?=M)/);
}

function getCoordinates(path: string): Point[] {
  return Array.from(path.matchAll(COORDINATE_PAIR), ([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** Each segment is sampled separately, which keeps every corner. */
function sampleCurvedPath(path: string): Point[] {
  const segments = new SvgPathProperties(path).getParts();
  const points = [segments[0].start];
  for (const segment of segments) {
    const stepCount = Math.ceil(segment.length / MAX_CURVE_STEP);
    for (let step = 1; step < stepCount; step++) {
      points.push(segment.getPointAtLength((segment.length * step) / stepCount));
    }
    points.push(segment.end);
  }
  return points;
}

/** Returns the vertices of a polyline that follows path, which has one subpath. */
export const flattenPath = memoize(PATH_CACHE_SIZE, (path): Point[] =>
  path.includes('Q') ? sampleCurvedPath(path) : getCoordinates(path),
);
