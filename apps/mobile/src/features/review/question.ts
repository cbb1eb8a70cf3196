import type { Rating } from './reviewItem';
import type { InkStroke } from '../../components/ink/inkStroke';
import { type Attempt, checkStrokes, EMPTY_ATTEMPT } from '../practice/attempt';

/** The state of reviewing one jamo. */
export interface Question {
  jamo: string;
  attempt: Attempt;
  failureCount: number;
  /** True from the first pen-down of an attempt until its result. */
  isWriting: boolean;
}

type AutomaticRating = Exclude<Rating, 'hard'>;

const MAX_FAILURE_COUNT = 2;

export function createQuestion(jamo: string): Question {
  return { jamo, attempt: EMPTY_ATTEMPT, failureCount: 0, isWriting: false };
}

export function isAttemptOpen({ attempt }: Question): boolean {
  return attempt.result.status === 'pending';
}

export function addStroke(question: Question, stroke: InkStroke): Question {
  const attempt = checkStrokes(question.jamo, [...question.attempt.strokes, stroke], 'blank');
  const { status } = attempt.result;
  const failureCount = question.failureCount + (status === 'failed' ? 1 : 0);
  return { ...question, attempt, failureCount, isWriting: status === 'pending' };
}

/** Empties the canvas. Only a failed stroke counts against the grade, so clearing is free. */
export function clearAttempt(question: Question): Question {
  return { ...question, attempt: EMPTY_ATTEMPT, isWriting: false };
}

/** Returns null while an attempt remains. */
export function getAutomaticRating({ attempt, failureCount }: Question): AutomaticRating | null {
  if (attempt.result.status === 'passed') return failureCount === 0 ? 'easy' : 'good';
  return failureCount >= MAX_FAILURE_COUNT ? 'again' : null;
}
