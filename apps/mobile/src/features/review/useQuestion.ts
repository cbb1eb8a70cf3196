import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import {
  addStroke,
  clearAttempt,
  createQuestion,
  getAutomaticRating,
  isAttemptOpen,
  type Question,
} from './question';
import type { Rating } from './reviewItem';
import type { InkStroke } from '../../components/ink/inkStroke';
import { isTap } from '../practice/attempt';
import { useStrokeHaptics } from '../practice/useStrokeHaptics';

interface QuestionController {
  question: Question;
  clearCanvas(): void;
  handleStrokeStart(): void;
  handleStrokeEnd(stroke: InkStroke): void;
}

/** Runs the review of jamo, and calls onRated as soon as the automatic rating is known. */
export function useQuestion(jamo: string, onRated: (rating: Rating) => void): QuestionController {
  const playHaptics = useStrokeHaptics();
  // A store gives the handlers the current state even if two strokes end between renders.
  const [store] = useState(() => createStore(() => createQuestion(jamo)));

  return {
    question: useStore(store),
    clearCanvas: () => store.setState(clearAttempt),

    handleStrokeStart() {
      const question = store.getState();
      if (isAttemptOpen(question) && !question.isWriting) store.setState({ isWriting: true });
    },

    handleStrokeEnd(stroke) {
      const question = store.getState();
      if (!isAttemptOpen(question)) return;
      if (isTap(stroke)) {
        store.setState({ isWriting: question.attempt.strokes.length > 0 });
        return;
      }
      const nextQuestion = addStroke(question, stroke);
      store.setState(nextQuestion);
      playHaptics(nextQuestion.attempt.result);
      const rating = getAutomaticRating(nextQuestion);
      if (rating) onRated(rating);
    },
  };
}
