import { HELP_MISS_COUNT, isLessonCompleted, type Lesson } from './lesson';

export type LessonAction =
  'replay' | 'trace' | 'clear' | 'retry' | 'rewrite' | 'hint' | 'defer' | 'next';

type LessonPrompt =
  | 'watch'
  | 'traceStart'
  | 'traceNext'
  | 'tracePassed'
  | 'blankStart'
  | 'blankRepeat'
  | 'blankNext'
  | 'blankPassed'
  | 'hint'
  | 'completed'
  | 'revisited';

/** Returns what to tell the learner when the last stroke has not failed. */
export function getLessonPrompt(lesson: Lesson): LessonPrompt {
  const { stage, attempt, passCount, isHintShown } = lesson;
  const hasPassed = attempt.result.status === 'passed';
  const hasInk = attempt.strokes.length > 0;

  if (stage === 'watch') return 'watch';
  if (stage === 'trace') {
    if (hasPassed) return 'tracePassed';
    return hasInk ? 'traceNext' : 'traceStart';
  }
  if (hasPassed) return isLessonCompleted(lesson) ? 'completed' : 'blankPassed';
  if (hasInk) return 'blankNext';
  if (isHintShown) return 'hint';
  if (isLessonCompleted(lesson)) return 'revisited';
  return passCount === 0 ? 'blankStart' : 'blankRepeat';
}

/** Returns the two buttons under the canvas. */
export function getLessonActions(lesson: Lesson): [LessonAction, LessonAction] {
  const { stage, attempt, missCount, isHintShown } = lesson;
  const { status } = attempt.result;

  if (stage === 'watch') return ['replay', 'trace'];
  if (stage === 'blank' && isLessonCompleted(lesson)) {
    return [status === 'passed' ? 'rewrite' : 'clear', 'next'];
  }
  if (missCount >= HELP_MISS_COUNT) return [isHintShown ? 'clear' : 'hint', 'defer'];
  return ['replay', stage === 'blank' && status === 'failed' ? 'retry' : 'clear'];
}
