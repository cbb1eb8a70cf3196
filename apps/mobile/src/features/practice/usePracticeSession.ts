import { useEffect, useMemo } from 'react';

import { isLessonCompleted, type Lesson } from './lesson';
import {
  addAttempt,
  createPractice,
  findRecord,
  type Practice,
  PRACTICE_DOCUMENT,
  type PracticeMode,
  reconcilePractice,
} from './practiceDocument';
import { getPlan, isPlanCompleted, type PlanEntry } from './practicePlan';
import { type ProgressBySyllable, useSyllableProgressStore } from './syllableProgressStore';
import { useSyllableProgress } from './useSyllableProgress';
import { getSyllableJamo } from '../../hangul';
import { useTrackEvent } from '../analytics/analyticsStore';
import { advanceStatus } from '../cards/card';
import { useCard, useCardDocument, useCardRepository } from '../cards/cardHooks';
import { getLetterText } from '../cards/letter';

export interface PracticeSession {
  /** Salutation, body and sign-off. */
  text: string;
  practice: Practice;
  plan: PlanEntry[];
  progressBySyllable: ProgressBySyllable;
  selectMode(mode: PracticeMode): void;
  recordAttempt(lesson: Lesson): void;
}

interface Options {
  cardId: string;
  learnedJamo: string[];
  onJamoLearned(jamo: string[]): void;
}

/** Marks the card as practised, whether an attempt, an edit or a mode change completed the plan. */
function usePractisedStatus(cardId: string, isCompleted: boolean): void {
  const cards = useCardRepository();
  const trackEvent = useTrackEvent();

  useEffect(() => {
    const card = cards.getCard(cardId);
    const status = advanceStatus(card, 'practised');
    if (!isCompleted || status === card.status) return;
    cards.updateCard(cardId, { status });
    trackEvent('practice_completed');
  }, [cards, cardId, isCompleted, trackEvent]);
}

/** Returns the card's practice and the actions that store it, or undefined while it loads. */
export function usePracticeSession({
  cardId,
  learnedJamo,
  onJamoLearned,
}: Options): PracticeSession | undefined {
  const cards = useCardRepository();
  const trackEvent = useTrackEvent();
  const text = getLetterText(useCard(cardId));
  const storedPractice = useCardDocument(cardId, PRACTICE_DOCUMENT);
  const progressBySyllable = useSyllableProgress(text);
  const recordPass = useSyllableProgressStore((state) => state.recordPass);
  const practice = useMemo(
    () =>
      storedPractice ? reconcilePractice(storedPractice, text) : createPractice(text, learnedJamo),
    [storedPractice, text, learnedJamo],
  );
  const plan = getPlan(practice, text);
  usePractisedStatus(cardId, isPlanCompleted(plan));

  function selectMode(mode: PracticeMode): void {
    cards.saveDocument(cardId, PRACTICE_DOCUMENT, { ...practice, mode });
  }

  function recordAttempt({ character: syllable, attempt, passCount }: Lesson): void {
    const isCompleted = isLessonCompleted({ passCount });
    if (attempt.result.status === 'passed') recordPass(syllable, attempt.strokes, isCompleted);
    if (isCompleted && !findRecord(practice, syllable)?.completed) {
      onJamoLearned(getSyllableJamo(syllable));
      trackEvent('syllable_completed');
    }
    const nextPractice = addAttempt(practice, text, { cardId, syllable, passCount });
    cards.saveDocument(cardId, PRACTICE_DOCUMENT, nextPractice);
  }

  if (storedPractice === undefined || progressBySyllable === undefined) return undefined;
  return { text, practice, plan, progressBySyllable, selectMode, recordAttempt };
}
