import { type Box, getBounds, type Point } from '../geometry';
import { type GlyphStroke, samplePoints } from './form';

/** The distance that a tick keeps from the centre line of a consonant. */
const TICK_CLEARANCE = 0.076;

function isNearBox(first: Box, second: Box): boolean {
  return (
    first.left - TICK_CLEARANCE < second.right &&
    first.right + TICK_CLEARANCE > second.left &&
    first.top - TICK_CLEARANCE < second.bottom &&
    first.bottom + TICK_CLEARANCE > second.top
  );
}

/**
 * Returns the length, at most maxLength, that ticks can have from all of anchors along the unit
 * vector direction and still stay clear of obstacles.
 */
export function getTickLength(
  anchors: Point[],
  direction: Point,
  maxLength: number,
  obstacles: GlyphStroke[],
): number {
  const ends = anchors.map(({ x, y }) => ({
    x: x + direction.x * maxLength,
    y: y + direction.y * maxLength,
  }));
  const tickBounds = getBounds(anchors.concat(ends));
  const obstaclePoints = obstacles
    .filter(({ box }) => isNearBox(box, tickBounds))
    .flatMap(samplePoints);
  let length = maxLength;
  for (const anchor of anchors) {
    for (const { x, y } of obstaclePoints) {
      const across = (x - anchor.x) * direction.y - (y - anchor.y) * direction.x;
      if (across <= -TICK_CLEARANCE || across >= TICK_CLEARANCE) continue;
      const along = (x - anchor.x) * direction.x + (y - anchor.y) * direction.y;
      if (along > 0)
        length = Math.min(length, along - Math.sqrt(TICK_CLEARANCE ** 2 - across ** 2));
    }
  }
  return length;
}
