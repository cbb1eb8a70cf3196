import { getStrokePositions, type InkStroke } from '../../components/ink/inkStroke';
import {
  checkBlankProgress,
  checkTraceProgress,
  isAccidentalTap,
  type ProgressResult,
} from '../../hangul';

export type CanvasKind = 'trace' | 'blank';

/** The ink on the canvas, including a failed stroke, and the result of its last pen-up. */
export interface Attempt {
  strokes: InkStroke[];
  result: ProgressResult;
}

export const EMPTY_ATTEMPT: Attempt = {
  strokes: [],
  result: { status: 'pending', nextGuideIndex: 0 },
};

const PROGRESS_CHECKS = { trace: checkTraceProgress, blank: checkBlankProgress };

export function isTap(stroke: InkStroke): boolean {
  return isAccidentalTap(getStrokePositions(stroke));
}

/** Removes the failed stroke from a trace attempt, and every stroke from a failed blank attempt. */
export function discardFailure(attempt: Attempt, canvasKind: CanvasKind): Attempt {
  const { strokes, result } = attempt;
  if (result.status !== 'failed') return attempt;
  if (canvasKind === 'blank') return EMPTY_ATTEMPT;
  return {
    strokes: strokes.slice(0, result.failedStrokeIndex),
    result: { status: 'pending', nextGuideIndex: result.nextGuideIndex },
  };
}

export function checkStrokes(
  character: string,
  strokes: InkStroke[],
  canvasKind: CanvasKind,
): Attempt {
  const checkProgress = PROGRESS_CHECKS[canvasKind];
  return { strokes, result: checkProgress(character, strokes.map(getStrokePositions)) };
}
