import { countStrokes } from './keySyllables';
import { type LessonStart, REQUIRED_PASS_COUNT } from './lesson';
import { getDistinctSyllables } from './messageText';
import { findRecord, type Practice, type PracticeRecord } from './practiceDocument';
import type { ProgressBySyllable } from './syllableProgressStore';

/** A syllable to practise, with its progress on this card. */
export type PlanEntry = Pick<PracticeRecord, 'syllable' | 'completed' | 'attempts' | 'passCount'>;

export interface PracticeProgress {
  completedCount: number;
  totalCount: number;
}

/** An assumed pace, which includes watching and the pauses between attempts. */
const STROKES_PER_MINUTE = 45;

/** Returns the syllables of practice.mode in message order. */
export function getPlan(practice: Practice, text: string): PlanEntry[] {
  const syllables = practice.mode === 'key' ? practice.keySyllables : getDistinctSyllables(text);
  return syllables.map(
    (syllable) =>
      findRecord(practice, syllable) ?? { syllable, completed: false, attempts: 0, passCount: 0 },
  );
}

export function getPlanProgress(plan: readonly PlanEntry[]): PracticeProgress {
  return {
    completedCount: plan.filter(({ completed }) => completed).length,
    totalCount: plan.length,
  };
}

export function isPlanCompleted(plan: readonly PlanEntry[]): boolean {
  return plan.length > 0 && plan.every(({ completed }) => completed);
}

/** Returns the first syllable in progress, else the first incomplete one. */
export function findResumeSyllable(plan: readonly PlanEntry[]): string | undefined {
  const openEntries = plan.filter(({ completed }) => !completed);
  return (openEntries.find(({ passCount }) => passCount > 0) ?? openEntries.at(0))?.syllable;
}

/** Returns the next incomplete syllable outside excludedSyllables, wrapping around the plan's end. */
export function findNextSyllable(
  plan: readonly PlanEntry[],
  currentSyllable: string,
  excludedSyllables: readonly string[],
): string | undefined {
  const currentIndex = plan.findIndex(({ syllable }) => syllable === currentSyllable);
  return [...plan.slice(currentIndex + 1), ...plan.slice(0, currentIndex)].find(
    ({ syllable, completed }) => !completed && !excludedSyllables.includes(syllable),
  )?.syllable;
}

/** A syllable that has passed on this card, or was completed on any, starts at the blank canvas. */
export function getLessonStart(
  { syllable, passCount }: PlanEntry,
  progressBySyllable: ProgressBySyllable,
): LessonStart {
  const isKnown = passCount > 0 || Boolean(progressBySyllable[syllable]?.completedAt);
  return { character: syllable, stage: isKnown ? 'blank' : 'watch', passCount };
}

/** Returns the strokes that remain if no attempt fails. */
export function countRemainingStrokes(
  plan: readonly PlanEntry[],
  progressBySyllable: ProgressBySyllable,
): number {
  return plan.reduce((sum, entry) => {
    const traceCount = getLessonStart(entry, progressBySyllable).stage === 'blank' ? 0 : 1;
    const attemptCount = traceCount + REQUIRED_PASS_COUNT - entry.passCount;
    return sum + attemptCount * countStrokes(entry.syllable);
  }, 0);
}

export function estimateMinutes(strokeCount: number): number {
  return Math.max(1, Math.round(strokeCount / STROKES_PER_MINUTE));
}
