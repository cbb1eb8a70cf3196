import { svgPathProperties as SvgPathProperties } from 'svg-path-properties';

import { type Box, interpolate, type Point } from '../geometry';

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const MAX_POINT_SPACING = 0.025;

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
}

export function createHorizontalPath(y: number, left: number, right: number): string {
  return `M${formatPoint(left, y)} L${formatPoint(right, y)}`;
}

export function createVerticalPath(x: number, top: number, bottom: number): string {
  return `M${formatPoint(x, top)} L${formatPoint(x, bottom)}`;
}

/** Maps path, which has only absolute M, L and Q commands, from the unit box to box. */
export function fitPath(path: string, box: Box): string {
  return path.replace(COORDINATE_PAIR, (_pair, x: string, y: string) =>
    formatPoint(
      interpolate(box.left, box.right, Number(x)),
      interpolate(box.top, box.bottom, Number(y)),
    ),
  );
}

/** Returns a polyline along path. Each segment is sampled separately, which keeps every corner. */
export function samplePath(path: string): Point[] {
  const segments = new SvgPathProperties(path).getParts();
  const points = [segments[0].start];
  for (const segment of segments) {
    const stepCount = Math.ceil(segment.length / MAX_POINT_SPACING);
    for (let step = 1; step < stepCount; step++) {
      points.push(segment.getPointAtLength((segment.length * step) / stepCount));
    }
    points.push(segment.end);
  }
  return points;
}
