// A hook is a short movement at pen-down or pen-up that is not part of the stroke's shape.
import { getDistance, getStrokeLength, type Point, type Stroke } from '../geometry';

interface HookLimits {
  maxLength: number;
  /** The largest share of the length of the stroke. */
  maxFraction: number;
}

const ENTRY_HOOK_LIMITS: HookLimits = { maxLength: 0.28, maxFraction: 0.42 };
const EXIT_HOOK_LIMITS: HookLimits = { maxLength: 0.12, maxFraction: 1 / 3 };
/** A segment is part of an entry hook if it moves right by this much per unit of descent. */
const MIN_ENTRY_SLANT = 0.7;

function isShortEnough(hook: Stroke, stroke: Stroke, limits: HookLimits): boolean {
  const maxLength = Math.min(limits.maxLength, limits.maxFraction * getStrokeLength(stroke));
  return getStrokeLength(hook) <= maxLength;
}

function movesRight(from: Point, to: Point): boolean {
  return to.x - from.x > MIN_ENTRY_SLANT * Math.abs(to.y - from.y);
}

/**
 * Removes the movement to the right with which brush-style handwriting enters a downward stroke.
 * Returns stroke itself if it has none.
 */
export function removeEntryHook(stroke: Stroke): Stroke {
  let index = 0;
  while (index < stroke.length - 1 && movesRight(stroke[index], stroke[index + 1])) index++;
  const hasHook = index > 0 && isShortEnough(stroke.slice(0, index + 1), stroke, ENTRY_HOOK_LIMITS);
  return hasHook ? stroke.slice(index) : stroke;
}

/**
 * Removes the backward flick of a finger that leaves the screen at the end of a straight stroke.
 * Returns stroke itself if it has none.
 */
export function removeExitHook(stroke: Stroke): Stroke {
  const distances = stroke.map((point) => getDistance(stroke[0], point));
  const index = distances.indexOf(Math.max(...distances));
  const hasHook =
    index > 0 &&
    index < stroke.length - 1 &&
    isShortEnough(stroke.slice(index), stroke, EXIT_HOOK_LIMITS);
  return hasHook ? stroke.slice(0, index + 1) : stroke;
}
