// The checks of a blank-canvas attempt that need all of its strokes.
import {
  type AlignmentLimits,
  fitTransform,
  refineTransform,
  type Transform,
  transformPair,
} from './alignment';
import { createFailure, type WrittenJamo } from './progress';
import { findWrongJamoStroke } from './recognition';
import type { ProgressResult, StrokeFailure } from './results';
import { findPositionFailure, matchesDirection, type StrokePair } from './strokeRule';
import { pairStrokes, type Template } from './templates';

interface Mismatch {
  cause: StrokeFailure;
  index: number;
}

const CHARACTER_LIMITS: AlignmentLimits = { maxScale: 5, maxAspectChange: 2, maxShift: Infinity };
/** How far one jamo of an aligned syllable may differ from its slot at no cost. */
const JAMO_LIMITS: AlignmentLimits = { maxScale: 1.25, maxAspectChange: 1.3, maxShift: 0.06 };
/** Every pair of strokes is compared for order, so only at their start, middle and end. */
const ORDER_POINT_STEP = 15;

/**
 * Returns whether two strokes are nearer to each other's guides than to their own, by squared
 * distance. The difference between the two assignments reduces to the dot product below, which a
 * common offset does not change: a jamo written a little low keeps its order.
 */
function areSwapped(first: StrokePair, second: StrokePair, { scaleX, scaleY }: Transform): boolean {
  let dotProduct = 0;
  for (let index = 0; index < first.stroke.length; index += ORDER_POINT_STEP) {
    const from = first.stroke[index];
    const to = second.stroke[index];
    const guideFrom = first.guide.points[index];
    const guideTo = second.guide.points[index];
    dotProduct += scaleX * (to.x - from.x) * (guideTo.x - guideFrom.x);
    dotProduct += scaleY * (to.y - from.y) * (guideTo.y - guideFrom.y);
  }
  return dotProduct < 0;
}

function findSwappedIndex(pairs: StrokePair[], transform: Transform): number {
  return pairs.findIndex((pair, index) =>
    pairs.slice(index + 1).some((later) => areSwapped(pair, later, transform)),
  );
}

function findRuleMismatch(alignedPairs: StrokePair[]): Mismatch | null {
  for (const [index, pair] of alignedPairs.entries()) {
    // The direction matched before the alignment, so a mismatch now comes from the proportions.
    const cause = matchesDirection(pair) ? findPositionFailure(pair) : 'shape';
    if (cause) return { cause, index };
  }
  return null;
}

/** Returns null if the jamo passes the stroke rule in any form, else the mismatch with its first. */
function findFormMismatch(
  { ink, templates }: WrittenJamo,
  syllableTransform: Transform | null,
): Mismatch | null {
  function checkTemplate(template: Template): Mismatch | null {
    const pairs = pairStrokes(ink, template);
    const transform = syllableTransform
      ? refineTransform(pairs, syllableTransform, JAMO_LIMITS)
      : fitTransform(pairs, CHARACTER_LIMITS);
    return findRuleMismatch(pairs.map((pair) => transformPair(pair, transform)));
  }
  const mismatch = checkTemplate(templates[0]);
  if (mismatch === null) return null;
  return templates.slice(1).some((template) => checkTemplate(template) === null) ? null : mismatch;
}

/** Aligns a complete attempt to the guide, then checks its order, its strokes and its jamo. */
export function checkCompleteAttempt(
  character: string,
  writtenJamo: WrittenJamo[],
): ProgressResult {
  const ink = writtenJamo.flatMap((jamo) => jamo.ink);
  const expected = writtenJamo.flatMap((jamo) => jamo.templates[0]);
  const pairs = pairStrokes(ink, expected);
  const transform = fitTransform(pairs, CHARACTER_LIMITS);

  const swappedIndex = findSwappedIndex(pairs, transform);
  if (swappedIndex !== -1) return createFailure('order', ink[swappedIndex], expected[swappedIndex]);

  for (const [jamoIndex, jamo] of writtenJamo.entries()) {
    const wrongIndex = findWrongJamoStroke(character, jamoIndex, jamo);
    const mismatch: Mismatch | null =
      wrongIndex === null
        ? findFormMismatch(jamo, writtenJamo.length > 1 ? transform : null)
        : { cause: 'shape', index: wrongIndex };
    if (mismatch) {
      const { cause, index } = mismatch;
      return createFailure(cause, jamo.ink[index], jamo.templates[0][index]);
    }
  }
  return { status: 'passed' };
}
