/**
 * Why a stroke failed.
 * - direction: it runs the wrong way.
 * - order: it is a later stroke of the character.
 * - start: it begins too far from the start of its guide.
 * - shape: it is too far from its guide, too short, missing, surplus, or part of a different jamo.
 */
export type StrokeFailure = 'direction' | 'order' | 'start' | 'shape';

interface FailureDetails {
  cause: StrokeFailure;
  /** The index in the strokes argument of the stroke to mark; strokes.length if one is missing. */
  failedStrokeIndex: number;
  /** The index in getGuideStrokes(character) of the stroke that was expected, to show or replay. */
  nextGuideIndex: number;
}

export type AttemptResult = { passed: true } | ({ passed: false } & FailureDetails);

/**
 * The state of an attempt after a pen-up. An accepted form can have more strokes than the guide, so
 * use nextGuideIndex, not strokes.length, to choose the guide stroke to show.
 */
export type ProgressResult =
  | { status: 'pending'; nextGuideIndex: number }
  | { status: 'passed' }
  | ({ status: 'failed' } & FailureDetails);
