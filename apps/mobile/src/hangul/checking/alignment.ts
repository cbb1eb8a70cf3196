// Least-squares alignment of strokes to their guides: one scale and one offset per axis.
import { clamp, type Point } from '../geometry';
import type { StrokePair } from './strokeRule';

export interface AlignmentLimits {
  /** The largest enlargement; its inverse is the largest reduction. */
  maxScale: number;
  /** The largest ratio between the scales of the two axes. */
  maxAspectChange: number;
  /** The largest movement of the centroid along each axis. */
  maxShift: number;
}

export interface Transform {
  scaleX: number;
  scaleY: number;
  offsetX: number;
  offsetY: number;
}

interface AxisMoments {
  strokeMean: number;
  guideMean: number;
  strokeVariance: number;
  guideVariance: number;
  covariance: number;
}

/** A guide with less variance than this along an axis is a straight line: ㅡ or ㅣ. */
const MIN_VARIANCE = 1e-6;

function getAxisMoments(pairs: StrokePair[], axis: keyof Point): AxisMoments {
  const isX = axis === 'x';
  let strokeSum = 0;
  let guideSum = 0;
  let strokeSquareSum = 0;
  let guideSquareSum = 0;
  let productSum = 0;
  for (const { stroke, guide } of pairs) {
    const { points } = guide;
    for (let index = 0; index < points.length; index++) {
      const strokeValue = isX ? stroke[index].x : stroke[index].y;
      const guideValue = isX ? points[index].x : points[index].y;
      strokeSum += strokeValue;
      guideSum += guideValue;
      strokeSquareSum += strokeValue * strokeValue;
      guideSquareSum += guideValue * guideValue;
      productSum += strokeValue * guideValue;
    }
  }
  const count = pairs.length * pairs[0].stroke.length;
  const strokeMean = strokeSum / count;
  const guideMean = guideSum / count;
  return {
    strokeMean,
    guideMean,
    strokeVariance: Math.max(MIN_VARIANCE, strokeSquareSum / count - strokeMean * strokeMean),
    guideVariance: guideSquareSum / count - guideMean * guideMean,
    covariance: productSum / count - strokeMean * guideMean,
  };
}

/** Returns the y scale divided by the x scale. */
function getAspectChange(x: AxisMoments, y: AxisMoments, maxAspectChange: number): number {
  if (x.guideVariance < MIN_VARIANCE || y.guideVariance < MIN_VARIANCE) return 1;
  if (x.covariance <= 0 || y.covariance <= 0) return 1;
  const scaleX = x.covariance / x.strokeVariance;
  const scaleY = y.covariance / y.strokeVariance;
  return clamp(scaleY / scaleX, 1 / maxAspectChange, maxAspectChange);
}

function getOffset(
  { strokeMean, guideMean }: AxisMoments,
  scale: number,
  maxShift: number,
): number {
  return strokeMean * (1 - scale) + clamp(guideMean - strokeMean, -maxShift, maxShift);
}

function fitMoments(x: AxisMoments, y: AxisMoments, limits: AlignmentLimits): Transform {
  const stretch = Math.sqrt(getAspectChange(x, y, limits.maxAspectChange));
  const optimalScale =
    (x.covariance / stretch + y.covariance * stretch) /
    (x.strokeVariance / stretch ** 2 + y.strokeVariance * stretch ** 2);
  const scale = clamp(optimalScale, 1 / limits.maxScale, limits.maxScale);
  const scaleX = scale / stretch;
  const scaleY = scale * stretch;
  return {
    scaleX,
    scaleY,
    offsetX: getOffset(x, scaleX, limits.maxShift),
    offsetY: getOffset(y, scaleY, limits.maxShift),
  };
}

/** Returns the transform within limits that best maps the strokes of pairs onto their guides. */
export function fitTransform(pairs: StrokePair[], limits: AlignmentLimits): Transform {
  return fitMoments(getAxisMoments(pairs, 'x'), getAxisMoments(pairs, 'y'), limits);
}

function transformMoments(moments: AxisMoments, scale: number, offset: number): AxisMoments {
  return {
    ...moments,
    strokeMean: moments.strokeMean * scale + offset,
    strokeVariance: moments.strokeVariance * scale * scale,
    covariance: moments.covariance * scale,
  };
}

/** As fitTransform, but limits bound the difference from base. The result includes base. */
export function refineTransform(
  pairs: StrokePair[],
  base: Transform,
  limits: AlignmentLimits,
): Transform {
  const x = transformMoments(getAxisMoments(pairs, 'x'), base.scaleX, base.offsetX);
  const y = transformMoments(getAxisMoments(pairs, 'y'), base.scaleY, base.offsetY);
  const { scaleX, scaleY, offsetX, offsetY } = fitMoments(x, y, limits);
  return {
    scaleX: base.scaleX * scaleX,
    scaleY: base.scaleY * scaleY,
    offsetX: base.offsetX * scaleX + offsetX,
    offsetY: base.offsetY * scaleY + offsetY,
  };
}

export function transformPair({ stroke, guide }: StrokePair, transform: Transform): StrokePair {
  const { scaleX, scaleY, offsetX, offsetY } = transform;
  return {
    stroke: stroke.map(({ x, y }) => ({ x: x * scaleX + offsetX, y: y * scaleY + offsetY })),
    guide,
  };
}
