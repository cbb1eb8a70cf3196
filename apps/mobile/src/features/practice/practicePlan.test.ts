import { countRemainingStrokes, findNextSyllable, findResumeSyllable } from './practicePlan';

function createPlan(passCounts) {
  return Object.entries(passCounts).map(([syllable, passCount]) => ({
    syllable,
    passCount,
    completed: passCount === 2,
  }));
}

it.each([
  ['the first incomplete syllable', { 가: 2, 나: 0, 다: 0 }, '나'],
  ['a syllable in progress', { 가: 0, 나: 0, 다: 1 }, '다'],
  ['no syllable of a completed plan', { 가: 2 }, undefined],
])('resumes at %s', (_name, passCounts, expected) => {
  expect(findResumeSyllable(createPlan(passCounts))).toBe(expected);
});

it.each([
  ['passes over a completed syllable', '가', [], '다'],
  ['wraps around the end', '다', [], '가'],
  ['is never an excluded one', '다', ['가'], undefined],
])('the next syllable %s', (_name, currentSyllable, excludedSyllables, expected) => {
  const plan = createPlan({ 가: 0, 나: 2, 다: 0 });

  expect(findNextSyllable(plan, currentSyllable, excludedSyllables)).toBe(expected);
});

it.each([
  ['a new syllable', 0, {}, 18],
  ['a syllable completed on another card', 0, { 한: { completedAt: '2026-03-09T00:00:00Z' } }, 12],
  ['a syllable with one pass', 1, {}, 6],
  ['a completed syllable', 2, {}, 0],
])('counts the remaining strokes of %s', (_name, passCount, progressBySyllable, expected) => {
  expect(countRemainingStrokes(createPlan({ 한: passCount }), progressBySyllable)).toBe(expected);
});
