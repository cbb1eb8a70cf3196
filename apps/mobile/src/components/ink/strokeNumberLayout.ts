import type { GuideStroke } from '../../hangul';
import { getDistance, type Point } from '../../hangul/geometry';

/**
 * Returns the centre of each stroke's number. A number sits on the start of its stroke, and moves
 * along the stroke when it would cover an earlier one, as at the top left corner of ㅁ.
 */
export function getStrokeNumberCenters(strokes: readonly GuideStroke[], radius: number): Point[] {
  const centers: Point[] = [];
  for (const { points, start } of strokes) {
    const freePoint = points.find((point) =>
      centers.every((center) => getDistance(point, center) >= radius * 2),
    );
    centers.push(freePoint ?? start);
  }
  return centers;
}
