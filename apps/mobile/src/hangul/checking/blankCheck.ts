import type { Stroke } from '../geometry';
import { checkCompleteAttempt } from './completeCheck';
import { diagnoseDirectionMismatch } from './diagnosis';
import type { PreparedStroke } from './ink';
import { checkProgress, type Diagnosis } from './progress';
import type { AttemptResult, ProgressResult } from './results';
import { followsDirection, type TemplateStroke } from './templates';

function checkStrokeDirection(
  ink: PreparedStroke,
  expected: TemplateStroke,
  later: TemplateStroke[],
): Diagnosis | null {
  if (followsDirection(ink, expected)) return null;
  return () => {
    const isLaterStroke = later.some((candidate) => followsDirection(ink, candidate));
    return diagnoseDirectionMismatch(ink, expected, isLaterStroke);
  };
}

/**
 * The pen-up check of the blank canvas and Review; strokes holds every stroke so far. An incomplete
 * attempt is checked for direction only. A complete one is aligned to the guide and checked in full,
 * so the failed stroke can be an earlier one. After a failure, start a new attempt.
 */
export function checkBlankProgress(character: string, strokes: readonly Stroke[]): ProgressResult {
  const { result, writtenJamo } = checkProgress(character, strokes, checkStrokeDirection);
  return result.status === 'passed' ? checkCompleteAttempt(character, writtenJamo) : result;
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
