// Turns touch points into strokes that can be compared with a guide.
import { getExtent, resampleStroke, type Stroke } from '../geometry';
import { removeEntryHook, removeExitHook } from './dehook';
import { simplifyStroke } from '../simplify';
import { type Guide, POINT_COUNT } from './strokeRule';

export interface PreparedStroke {
  /** The index in the caller's strokes, which can include accidental taps. */
  sourceIndex: number;
  points: Stroke;
  withoutEntryHook: Stroke;
  withoutExitHook: Stroke;
  /** Caches the direction rule, because many forms of a jamo have the same guide stroke. */
  directionMatches: Map<Guide, boolean>;
}

const MAX_TAP_EXTENT = 0.02;
const JITTER_TOLERANCE = 0.015;
/** Bounds the quadratic worst case of simplifyStroke. */
const MAX_INPUT_POINT_COUNT = 128;

/** Returns whether stroke spans under 2% of the box. The checks ignore such a stroke. */
export function isAccidentalTap(stroke: Stroke): boolean {
  // The two ends rule out nearly every stroke without a pass over its points.
  const ends = stroke.slice(0, 1).concat(stroke.slice(-1));
  return getExtent(ends) < MAX_TAP_EXTENT && getExtent(stroke) < MAX_TAP_EXTENT;
}

function prepareStroke(stroke: Stroke, sourceIndex: number): PreparedStroke {
  const bounded =
    stroke.length > MAX_INPUT_POINT_COUNT ? resampleStroke(stroke, MAX_INPUT_POINT_COUNT) : stroke;
  const simplified = simplifyStroke(bounded, JITTER_TOLERANCE);
  const points = resampleStroke(simplified, POINT_COUNT);
  const [withoutEntryHook, withoutExitHook] = [
    removeEntryHook(simplified),
    removeExitHook(simplified),
  ].map((variant) => (variant === simplified ? points : resampleStroke(variant, POINT_COUNT)));
  return { sourceIndex, points, withoutEntryHook, withoutExitHook, directionMatches: new Map() };
}

/** Drops accidental taps, removes jitter, and resamples each stroke to POINT_COUNT points. */
export function prepareInk(strokes: readonly Stroke[]): PreparedStroke[] {
  return strokes.flatMap((stroke, index) =>
    isAccidentalTap(stroke) ? [] : [prepareStroke(stroke, index)],
  );
}
