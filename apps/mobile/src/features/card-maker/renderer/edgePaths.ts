import type { Size } from '../../../components/useLayoutSize';

const SIDE_DIRECTIONS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

/** Traces a rectangle clockwise from (0, 0) in steps of about period, each drawn by drawStep. */
function traceEdge(
  { width, height }: Size,
  period: number,
  drawStep: (dx: number, dy: number, length: number) => string,
): string {
  const sides = SIDE_DIRECTIONS.map(([directionX, directionY]) => {
    const sideLength = directionX === 0 ? height : width;
    const stepCount = Math.max(1, Math.round(sideLength / period));
    const length = sideLength / stepCount;
    return drawStep(directionX * length, directionY * length, length).repeat(stepCount);
  });
  return `M0 0${sides.join('')}Z`;
}

/** Returns a rectangle with lobes that extend beyond size by about a third of period. */
export function createScallopedEdge(size: Size, period: number): string {
  return traceEdge(size, period, (dx, dy, length) => {
    const radius = length * 0.56;
    return `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  });
}

/** Returns a rectangle with the perforation of a postage stamp. */
export function createPerforatedEdge(size: Size, period: number): string {
  return traceEdge(size, period, (dx, dy, length) => {
    const tooth = `l${dx / 4} ${dy / 4}`;
    return `${tooth}a${length / 4} ${length / 4} 0 0 0 ${dx / 2} ${dy / 2}${tooth}`;
  });
}
