import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { isTap } from './attempt';
import {
  acceptsStrokes,
  beginStroke,
  createLesson,
  endPause,
  endStroke,
  type Lesson,
  type LessonStart,
} from './lesson';
import { useStrokeHaptics } from './useStrokeHaptics';
import type { InkStroke } from '../../components/ink/inkStroke';

export const RESULT_PAUSE_MS = 1000;

interface LessonController {
  lesson: Lesson;
  updateLesson(transition: (lesson: Lesson) => Lesson): void;
  handleStrokeStart(): void;
  handleStrokeEnd(stroke: InkStroke): void;
}

/** Runs a lesson from start. onBlankAttempt gets the state after each pass or failure from memory. */
export function useLesson(
  start: LessonStart,
  onBlankAttempt: (lesson: Lesson) => void,
): LessonController {
  const playHaptics = useStrokeHaptics();
  // A store gives the handlers the current state even if two strokes end between renders.
  const [store] = useState(() => createStore(() => createLesson(start)));
  const lesson = useStore(store);

  useEffect(() => {
    if (!lesson.isPaused) return;
    const timer = setTimeout(() => store.setState(endPause), RESULT_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [store, lesson.isPaused]);

  function handleStrokeStart(): void {
    if (acceptsStrokes(store.getState())) store.setState(beginStroke);
  }

  function handleStrokeEnd(stroke: InkStroke): void {
    if (!acceptsStrokes(store.getState()) || isTap(stroke)) return;
    const nextLesson = endStroke(beginStroke(store.getState()), stroke);
    const { result } = nextLesson.attempt;
    store.setState(nextLesson);
    playHaptics(result);
    if (nextLesson.stage === 'blank' && result.status !== 'pending') onBlankAttempt(nextLesson);
  }

  return { lesson, updateLesson: store.setState, handleStrokeStart, handleStrokeEnd };
}
