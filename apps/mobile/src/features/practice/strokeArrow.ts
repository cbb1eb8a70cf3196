import type { GuideStroke, Point } from '../../hangul';
import { getDistance, resampleStroke } from '../../hangul/geometry';

/** Two polylines in the unit box. */
export interface StrokeArrow {
  shaft: Point[];
  head: Point[];
}

const POINT_SPACING = 0.005;
/** On a loop, the arrow ends this far before the start dot, which would cover its head. */
const LOOP_GAP = 0.075;
const HEAD_LENGTH = 0.034;
const HEAD_ANGLE = Math.PI / 5;

/** Returns the arrow that follows stroke between two arc lengths, cut to the stroke's own length. */
export function getStrokeArrow(
  stroke: GuideStroke,
  startLength: number,
  endLength: number,
): StrokeArrow {
  const points = resampleStroke(stroke.points, Math.ceil(stroke.length / POINT_SPACING) + 1);
  const isLoop = getDistance(stroke.start, stroke.end) < stroke.length / 4;
  const maxLength = isLoop ? stroke.length - LOOP_GAP : stroke.length;
  const endIndex = Math.round(Math.min(endLength, maxLength) / POINT_SPACING);
  const startIndex = Math.min(endIndex - 1, Math.round(startLength / POINT_SPACING));
  const tip = points[endIndex];
  const previous = points[endIndex - 1];
  const backwardAngle = Math.atan2(previous.y - tip.y, previous.x - tip.x);
  const getHeadPoint = (angle: number): Point => ({
    x: tip.x + Math.cos(angle) * HEAD_LENGTH,
    y: tip.y + Math.sin(angle) * HEAD_LENGTH,
  });

  return {
    shaft: points.slice(startIndex, endIndex + 1),
    head: [getHeadPoint(backwardAngle - HEAD_ANGLE), tip, getHeadPoint(backwardAngle + HEAD_ANGLE)],
  };
}
