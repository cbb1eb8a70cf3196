import type { GuideStroke, Point } from '../../hangul';
import {
  getDistance,
  getStrokeLength,
  interpolatePoint,
  resampleStroke,
} from '../../hangul/geometry';

/** Polylines in the unit box. The middle point of a head is its tip. */
interface StrokeArrow {
  shaft: Point[];
  heads: Point[][];
}

const POINT_SPACING = 0.005;
/** The arc length at which the shaft leaves the start dot. */
const SHAFT_START_LENGTH = 0.068;
/** The start dot would cover the head of a shorter arrow. */
const MIN_ARROW_LENGTH = 0.1;
/** A loop ends under its own start dot, so its heads are at these fractions of its length. */
const LOOP_HEAD_FRACTIONS = [0.25, 0.75];
const HEAD_LENGTH = 0.04;
const HEAD_ANGLE = Math.PI / 5;

function getPointIndex(arcLength: number): number {
  return Math.round(arcLength / POINT_SPACING);
}

/** Returns points at POINT_SPACING along stroke, which is extended to MIN_ARROW_LENGTH if needed. */
function getArrowPoints({ points, start, end, length }: GuideStroke): Point[] {
  const line =
    length < MIN_ARROW_LENGTH
      ? [start, interpolatePoint(start, end, MIN_ARROW_LENGTH / length)]
      : points;
  return resampleStroke(line, getPointIndex(getStrokeLength(line)) + 1);
}

function createHead(previous: Point, tip: Point): Point[] {
  const backwardAngle = Math.atan2(previous.y - tip.y, previous.x - tip.x);
  const getHeadPoint = (angle: number): Point => ({
    x: tip.x + Math.cos(angle) * HEAD_LENGTH,
    y: tip.y + Math.sin(angle) * HEAD_LENGTH,
  });
  return [getHeadPoint(backwardAngle - HEAD_ANGLE), tip, getHeadPoint(backwardAngle + HEAD_ANGLE)];
}

/** Returns the arrow that follows stroke from its start dot, up to the arc length maxLength. */
export function getStrokeArrow(stroke: GuideStroke, maxLength = Infinity): StrokeArrow {
  const points = getArrowPoints(stroke);
  const isLoop = getDistance(stroke.start, stroke.end) < stroke.length / 4;
  const endIndex = Math.min(points.length - 1, getPointIndex(maxLength));
  const tipIndexes = (isLoop ? LOOP_HEAD_FRACTIONS : [1]).map((fraction) =>
    Math.min(Math.round(fraction * (points.length - 1)), endIndex),
  );

  return {
    shaft: points.slice(getPointIndex(SHAFT_START_LENGTH), endIndex + 1),
    heads: [...new Set(tipIndexes)].map((index) => createHead(points[index - 1], points[index])),
  };
}
