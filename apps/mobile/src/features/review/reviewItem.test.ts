import { applyRating, createReviewItem, getDueItems, getJamoLevel } from './reviewItem';

const NOW = new Date('2026-03-09T10:00:00Z');

function createItem(fields = {}) {
  return { ...createReviewItem('ㅎ', NOW), ...fields };
}

it.each([
  [{ reps: 0, intervalDays: 0 }, 'good', { reps: 1, intervalDays: 1, ease: 2.5, lastGrade: 4 }],
  [{ reps: 1, intervalDays: 1 }, 'good', { reps: 2, intervalDays: 6, ease: 2.5, lastGrade: 4 }],
  [{ reps: 2, intervalDays: 6 }, 'easy', { reps: 3, intervalDays: 15, ease: 2.6, lastGrade: 5 }],
  [{ reps: 2, intervalDays: 6 }, 'hard', { reps: 3, intervalDays: 15, ease: 2.36, lastGrade: 3 }],
  [{ reps: 2, intervalDays: 6 }, 'again', { reps: 0, intervalDays: 1, ease: 2.18, lastGrade: 2 }],
  [{ ease: 1.4 }, 'again', { ease: 1.3 }],
])('schedules %j rated %s as %j', (fields, rating, expected) => {
  expect(applyRating(createItem(fields), rating, NOW)).toMatchObject(expected);
});

it('counts the interval from the time of the review', () => {
  const overdueItem = createItem({ dueAt: '2026-01-01T00:00:00.000Z' });

  expect(applyRating(overdueItem, 'good', NOW).dueAt).toBe('2026-03-10T10:00:00.000Z');
});

it('lists the due items, the longest overdue first', () => {
  const items = [
    createItem({ jamo: 'ㄱ' }),
    createItem({ jamo: 'ㄴ', dueAt: '2026-03-09T10:00:01.000Z' }),
    createItem({ jamo: 'ㄷ', dueAt: '2026-03-01T10:00:00.000Z' }),
  ];

  expect(getDueItems(items, NOW).map(({ jamo }) => jamo)).toEqual(['ㄷ', 'ㄱ']);
});

it.each([
  [1, 'learning'],
  [6, 'familiar'],
  [21, 'mastered'],
])('gives an interval of %i days the level %s', (intervalDays, expected) => {
  expect(getJamoLevel(createItem({ intervalDays }))).toBe(expected);
});
