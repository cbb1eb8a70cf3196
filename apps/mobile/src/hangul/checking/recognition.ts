// Detects ink that is within tolerance of the expected jamo but is a different one: ㅌ for ㄹ.
import { getStrokeLength, type Stroke } from '../geometry';
import { ALL_JAMO, isJamo } from '../jamo';
import { composeSyllable, FINALS, getSyllableJamo, INITIALS, VOWELS } from '../syllable';
import { type AlignmentLimits, alignPairs } from './alignment';
import type { InkStroke } from './ink';
import { getDirectionCosine, getMeanDistance } from './strokeRule';
import { followsDirection, getTemplatesByJamo, pairStrokes, type Template } from './templates';

interface JamoFit {
  error: number;
  worstStrokeIndex: number;
}

/** Proportions tell ㅓ from ㅢ, so recognition stretches less than the stroke rule does. */
const RECOGNITION_LIMITS: AlignmentLimits = {
  maxScale: 8,
  maxAspectChange: 1.4,
  maxShift: Infinity,
};
/** Another jamo fits clearly better when its error is under this fraction of the expected jamo's. */
const CLEARLY_BETTER_RATIO = 0.85;
const DIRECTION_WEIGHT = 0.3;
/** Makes a narrow ㄱ fit ㄱ better than it fits a ㅣ with a long entry hook. */
const HOOK_WEIGHT = 0.35;

function getFollowedTemplates(character: string, jamoIndex: number, ink: InkStroke[]): Template[] {
  return getTemplatesByJamo(character)[jamoIndex].filter(
    (template) =>
      template.length === ink.length &&
      ink.every((stroke, index) => followsDirection(stroke, template[index])),
  );
}

function getHookFraction({ points }: InkStroke, dehooked: Stroke): number {
  return dehooked === points ? 0 : 1 - getStrokeLength(dehooked) / getStrokeLength(points);
}

/** Returns a cost per stroke, in box units, for its distance, its direction and its removed hook. */
function getStrokeErrors(ink: InkStroke[], template: Template): number[] {
  const pairs = pairStrokes(ink, template);
  return alignPairs(pairs, RECOGNITION_LIMITS).map(({ stroke, guide }, index) => {
    const hookFraction = getHookFraction(ink[index], pairs[index].stroke);
    return (
      getMeanDistance(stroke, guide) +
      DIRECTION_WEIGHT * (1 - getDirectionCosine(stroke, guide)) +
      HOOK_WEIGHT * hookFraction ** 2
    );
  });
}

function fitJamo(character: string, jamoIndex: number, ink: InkStroke[]): JamoFit {
  let bestFit = { error: Infinity, worstStrokeIndex: 0 };
  for (const template of getFollowedTemplates(character, jamoIndex, ink)) {
    const errors = getStrokeErrors(ink, template);
    const error = Math.hypot(...errors);
    if (error < bestFit.error)
      bestFit = { error, worstStrokeIndex: errors.indexOf(Math.max(...errors)) };
  }
  return bestFit;
}

function replaceJamo(character: string, jamoIndex: number, replacement: string): string {
  if (isJamo(character)) return replacement;
  const jamo = getSyllableJamo(character);
  jamo[jamoIndex] = replacement;
  return composeSyllable({ initial: jamo[0], vowel: jamo[1], final: jamo[2] ?? null });
}

/** Returns the other characters whose jamo at jamoIndex has the stroke directions of ink. */
function getSimilarCharacters(character: string, jamoIndex: number, ink: InkStroke[]): string[] {
  const candidates = isJamo(character) ? ALL_JAMO : [INITIALS, VOWELS, FINALS][jamoIndex];
  return candidates
    .filter((jamo) => getFollowedTemplates(jamo, 0, ink).length > 0)
    .map((jamo) => replaceJamo(character, jamoIndex, jamo))
    .filter((similar) => similar !== character);
}

/**
 * Compares ink, the strokes of the jamo at jamoIndex of character, with every jamo that can stand
 * there. If another fits clearly better, returns the index in ink of the stroke that differs most.
 */
export function findWrongJamoStroke(
  character: string,
  jamoIndex: number,
  ink: InkStroke[],
): number | null {
  const similarCharacters = getSimilarCharacters(character, jamoIndex, ink);
  if (similarCharacters.length === 0) return null;
  const { error, worstStrokeIndex } = fitJamo(character, jamoIndex, ink);
  const isWrongJamo = similarCharacters.some(
    (similar) => fitJamo(similar, jamoIndex, ink).error < CLEARLY_BETTER_RATIO * error,
  );
  return isWrongJamo ? worstStrokeIndex : null;
}
