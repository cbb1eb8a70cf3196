import { supermemo } from 'supermemo';
import { z } from 'zod';

import { isJamo } from '../../hangul';

export const reviewItemSchema = z.object({
  jamo: z.string().refine(isJamo),
  ease: z.number(),
  intervalDays: z.number().nonnegative(),
  reps: z.int().nonnegative(),
  dueAt: z.iso.datetime(),
  /** 0 until the first review. */
  lastGrade: z.int().min(0).max(5),
});

export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export const JAMO_LEVELS = ['new', 'learning', 'familiar', 'mastered'] as const;

export type Rating = (typeof RATINGS)[number];
export type JamoLevel = (typeof JAMO_LEVELS)[number];

const RATING_GRADES = { again: 2, hard: 3, good: 4, easy: 5 } as const;
const INITIAL_EASE = 2.5;
const DAY_MS = 24 * 60 * 60 * 1000;
const FAMILIAR_INTERVAL_DAYS = 6;
const MASTERED_INTERVAL_DAYS = 21;

/** Returns an item that is due at once. */
export function createReviewItem(jamo: string, now: Date): ReviewItem {
  return {
    jamo,
    ease: INITIAL_EASE,
    intervalDays: 0,
    reps: 0,
    dueAt: now.toISOString(),
    lastGrade: 0,
  };
}

/** Applies SM-2, and returns the fields that do not depend on the time of the review. */
export function computeSchedule(item: ReviewItem, rating: Rating): Omit<ReviewItem, 'dueAt'> {
  const lastGrade = RATING_GRADES[rating];
  const { interval, repetition, efactor } = supermemo(
    { interval: item.intervalDays, repetition: item.reps, efactor: item.ease },
    lastGrade,
  );
  // Ease changes in steps of 0.02, so rounding removes only floating-point error.
  const ease = Math.round(efactor * 100) / 100;
  return { jamo: item.jamo, ease, intervalDays: interval, reps: repetition, lastGrade };
}

export function applyRating(item: ReviewItem, rating: Rating, now: Date): ReviewItem {
  const schedule = computeSchedule(item, rating);
  const dueAt = new Date(now.getTime() + schedule.intervalDays * DAY_MS);
  return { ...schedule, dueAt: dueAt.toISOString() };
}

/** Returns the items that are due at now, the longest overdue first. */
export function getDueItems(items: readonly ReviewItem[], now: Date): ReviewItem[] {
  return items
    .filter(({ dueAt }) => Date.parse(dueAt) <= now.getTime())
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt));
}

/** Returns the earliest due time, or null if items is empty. */
export function getNextDueTime(items: readonly ReviewItem[]): Date | null {
  if (items.length === 0) return null;
  return new Date(Math.min(...items.map(({ dueAt }) => Date.parse(dueAt))));
}

/** item is undefined for a jamo that is not in the queue. */
export function getJamoLevel(item: ReviewItem | undefined): JamoLevel {
  if (item === undefined) return 'new';
  if (item.intervalDays >= MASTERED_INTERVAL_DAYS) return 'mastered';
  return item.intervalDays >= FAMILIAR_INTERVAL_DAYS ? 'familiar' : 'learning';
}

export const REVIEW_KEY_PREFIX = 'review:';

export function getReviewKey(jamo: string): string {
  return REVIEW_KEY_PREFIX + jamo;
}
