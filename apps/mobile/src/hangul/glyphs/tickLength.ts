import type { Box, Point } from '../geometry';
import { type GlyphStroke, samplePoints } from './form';

/** The distance that a tick keeps from the centre line of a consonant. */
const TICK_CLEARANCE = 0.076;

function isNearSegment(box: Box, start: Point, end: Point): boolean {
  return (
    box.left - TICK_CLEARANCE < Math.max(start.x, end.x) &&
    box.right + TICK_CLEARANCE > Math.min(start.x, end.x) &&
    box.top - TICK_CLEARANCE < Math.max(start.y, end.y) &&
    box.bottom + TICK_CLEARANCE > Math.min(start.y, end.y)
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
  let length = maxLength;
  for (const anchor of anchors) {
    const end = { x: anchor.x + direction.x * length, y: anchor.y + direction.y * length };
    for (const obstacle of obstacles.filter(({ box }) => isNearSegment(box, anchor, end))) {
      for (const { x, y } of samplePoints(obstacle)) {
        const across = (x - anchor.x) * direction.y - (y - anchor.y) * direction.x;
        if (across <= -TICK_CLEARANCE || across >= TICK_CLEARANCE) continue;
        const along = (x - anchor.x) * direction.x + (y - anchor.y) * direction.y;
        if (along > 0)
          length = Math.min(length, along - Math.sqrt(TICK_CLEARANCE ** 2 - across ** 2));
      }
    }
  }
  return length;
}
