import {
  type Attempt,
  type CanvasKind,
  checkStrokes,
  discardFailure,
  EMPTY_ATTEMPT,
} from './attempt';
import { createInkStroke, type InkStroke } from '../../components/ink/inkStroke';
import { getGuideStrokes } from '../../hangul';

export const LESSON_STAGES = ['watch', 'trace', 'blank'] as const;
export const REQUIRED_PASS_COUNT = 2;
/** A hint and a way on are offered from this many misses. */
export const HELP_MISS_COUNT = 3;

type LessonStage = (typeof LESSON_STAGES)[number];

/** The state of learning one syllable or jamo. */
export interface Lesson {
  character: string;
  stage: LessonStage;
  attempt: Attempt;
  /** Passing blank-canvas attempts, at most REQUIRED_PASS_COUNT. */
  passCount: number;
  /** Failures since the stage began or an attempt passed. */
  missCount: number;
  isHintShown: boolean;
  isReplaying: boolean;
  /** Increases with every replay, so that it can key the animation. */
  replayCount: number;
  /** True while a result is shown and the canvas takes no input. */
  isPaused: boolean;
}

export type LessonStart = Pick<Lesson, 'character' | 'stage' | 'passCount'>;

export function createLesson({ character, stage, passCount }: LessonStart): Lesson {
  return {
    character,
    stage,
    passCount,
    attempt: EMPTY_ATTEMPT,
    missCount: 0,
    isHintShown: false,
    isReplaying: stage === 'watch',
    replayCount: 0,
    isPaused: false,
  };
}

export function isLessonCompleted({ passCount }: Pick<Lesson, 'passCount'>): boolean {
  return passCount >= REQUIRED_PASS_COUNT;
}

export function acceptsStrokes({ attempt, isPaused }: Lesson): boolean {
  return !isPaused && attempt.result.status !== 'passed';
}

export function selectStage(lesson: Lesson, stage: LessonStage): Lesson {
  return createLesson({ ...lesson, stage });
}

export function clearCanvas(lesson: Lesson): Lesson {
  return { ...lesson, attempt: EMPTY_ATTEMPT, isReplaying: false, isPaused: false };
}

export function startReplay(lesson: Lesson): Lesson {
  return { ...lesson, isReplaying: true, replayCount: lesson.replayCount + 1 };
}

export function endReplay(lesson: Lesson): Lesson {
  return { ...lesson, isReplaying: false };
}

function getCanvasKind({ stage }: Lesson): CanvasKind {
  return stage === 'blank' ? 'blank' : 'trace';
}

/** Pen-down removes the last failure and ends a replay. While watching, it starts the trace. */
export function beginStroke(lesson: Lesson): Lesson {
  const stage = getCanvasKind(lesson);
  const attempt = discardFailure(lesson.attempt, stage);
  const isUnchanged = stage === lesson.stage && attempt === lesson.attempt && !lesson.isReplaying;
  return isUnchanged ? lesson : { ...lesson, stage, attempt, isReplaying: false };
}

/** Checks stroke at pen-up. lesson is the state after beginStroke. */
export function endStroke(lesson: Lesson, stroke: InkStroke): Lesson {
  const isBlank = lesson.stage === 'blank';
  const strokes = [...lesson.attempt.strokes, stroke];
  const attempt = checkStrokes(lesson.character, strokes, getCanvasKind(lesson));

  switch (attempt.result.status) {
    case 'pending':
      return { ...lesson, attempt };
    case 'failed':
      // Without the pause, a fast writer's next stroke would erase the attempt and its failure.
      return startReplay({
        ...lesson,
        attempt,
        missCount: lesson.missCount + 1,
        isPaused: isBlank,
      });
    case 'passed': {
      const passCount = Math.min(REQUIRED_PASS_COUNT, lesson.passCount + (isBlank ? 1 : 0));
      return { ...lesson, attempt, passCount, missCount: 0, isHintShown: false, isPaused: true };
    }
  }
}

/** After a pass, opens the next blank canvas. The attempt that completes the lesson stays. */
export function endPause(lesson: Lesson): Lesson {
  const isLastAttempt = lesson.stage === 'blank' && isLessonCompleted(lesson);
  const hasNextCanvas = lesson.attempt.result.status === 'passed' && !isLastAttempt;
  return hasNextCanvas ? selectStage(lesson, 'blank') : { ...lesson, isPaused: false };
}

/** Shows the start of every stroke on the blank canvas, or writes the expected stroke of a trace. */
export function applyHint(lesson: Lesson): Lesson {
  if (lesson.stage === 'blank') return { ...clearCanvas(lesson), isHintShown: true };

  const { strokes, result } = discardFailure(lesson.attempt, 'trace');
  if (result.status === 'passed') return lesson;
  const guideInk = getGuideStrokes(lesson.character).map(({ points }) =>
    createInkStroke(points.map(({ x, y }) => [x, y, 0])),
  );
  const guideIndex = result.nextGuideIndex;
  // Ink in another accepted form has extra strokes, which the guide stroke may not continue.
  const previousStrokes = strokes.length === guideIndex ? strokes : guideInk.slice(0, guideIndex);
  const attempt = { strokes: previousStrokes, result };
  return endStroke({ ...lesson, attempt, missCount: 0, isReplaying: false }, guideInk[guideIndex]);
}
