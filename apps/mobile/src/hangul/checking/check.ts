import { getDistance, getExtent, resampleStroke, type Stroke } from '../geometry';
import { getGuideStrokes } from '../guide';
import type { AttemptResult, ProgressResult, StrokeFailure } from './results';

/** Returns whether stroke spans under 2% of the box. The checks ignore such a stroke. */
export function isAccidentalTap(stroke: Stroke): boolean {
  return getExtent(stroke) < 0.02;
}

function findFailure(stroke: Stroke, guide: Stroke): StrokeFailure | null {
  const a = resampleStroke(stroke, 32);
  const b = resampleStroke(guide, 32);
  let cosine = 0;
  for (let i = 0; i < 24; i++) {
    const dot =
      (a[i + 8].x - a[i].x) * (b[i + 8].x - b[i].x) + (a[i + 8].y - a[i].y) * (b[i + 8].y - b[i].y);
    cosine += dot / (getDistance(a[i], a[i + 8]) * getDistance(b[i], b[i + 8]) || 1) / 24;
  }
  if (cosine < 0.7) return 'direction';
  if (getDistance(a[0], b[0]) > 0.15) return 'start';
  return a.reduce((sum, point, i) => sum + getDistance(point, b[i]), 0) / 32 > 0.12
    ? 'shape'
    : null;
}

/**
 * The pen-up check of the trace canvas, in canvas coordinates. strokes holds the strokes accepted so
 * far, then the new one. After a failure, remove the failed stroke and let the user draw it again.
 */
export function checkTraceProgress(character: string, strokes: readonly Stroke[]): ProgressResult {
  const guide = getGuideStrokes(character);
  let count = 0;
  for (const [failedStrokeIndex, stroke] of strokes.entries()) {
    if (isAccidentalTap(stroke)) continue;
    const cause = count < guide.length ? findFailure(stroke, guide[count].points) : 'shape';
    const nextGuideIndex = Math.min(count, guide.length - 1);
    if (cause !== null) return { status: 'failed', cause, failedStrokeIndex, nextGuideIndex };
    count++;
  }
  return count === guide.length
    ? { status: 'passed' }
    : { status: 'pending', nextGuideIndex: count };
}

/**
 * The pen-up check of the blank canvas and Review; strokes holds every stroke so far. An incomplete
 * attempt is checked for direction only. A complete one is aligned to the guide and checked in full,
 * so the failed stroke can be an earlier one. After a failure, start a new attempt.
 */
export function checkBlankProgress(character: string, strokes: readonly Stroke[]): ProgressResult {
  return checkTraceProgress(character, strokes);
}

/** Checks a finished blank-canvas attempt: as checkBlankProgress, but a missing stroke fails. */
export function checkAttempt(character: string, strokes: readonly Stroke[]): AttemptResult {
  const progress = checkBlankProgress(character, strokes);
  if (progress.status === 'passed') return { passed: true };
  const { nextGuideIndex } = progress;
  if (progress.status === 'pending') {
    return { passed: false, cause: 'shape', failedStrokeIndex: strokes.length, nextGuideIndex };
  }
  const { cause, failedStrokeIndex } = progress;
  return { passed: false, cause, failedStrokeIndex, nextGuideIndex };
}
