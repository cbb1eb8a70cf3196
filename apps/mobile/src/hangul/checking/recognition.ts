// Detects ink that is within tolerance of the expected jamo but is a different one: ㅌ for ㄹ.
import { getStrokeLength, type Stroke } from '../geometry';
import { drawJamo, getCharacterJamo } from '../glyphs/character';
import { ALL_JAMO, isJamo } from '../jamo';
import { memoize } from '../memoize';
import { composeSyllable, FINALS, getSyllableJamo, INITIALS, VOWELS } from '../syllable';
import { type AlignmentLimits, fitTransform, transformPair } from './alignment';
import type { PreparedStroke } from './ink';
import type { WrittenJamo } from './progress';
import { getDirectionCosine, getMeanDistance } from './strokeRule';
import { createTemplates, followsDirection, pairStrokes, type Template } from './templates';

interface JamoFit {
  error: number;
  worstStrokeIndex: number;
}

/** Jamo with equal stroke counts and similar directions. The stroke rule separates all others. */
const CONFUSABLE_GROUPS = [
  'ㄱㄴㅡㅣ',
  'ㄲㄷㅅㅈㅋㅏㅗ',
  'ㅓㅜㅢ',
  'ㄹㅌ',
  'ㅐㅚ',
  'ㅈㅊㅔㅟㅠ',
  'ㅆㅉ',
  'ㅒㅘ',
  'ㅍㅖㅝ',
];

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
const CONFUSABLE_CACHE_SIZE = 64;

function followsTemplate(ink: PreparedStroke[], template: Template): boolean {
  return (
    template.length === ink.length &&
    ink.every((stroke, index) => followsDirection(stroke, template[index]))
  );
}

function getHookFraction({ points }: PreparedStroke, dehooked: Stroke): number {
  return dehooked === points ? 0 : 1 - getStrokeLength(dehooked) / getStrokeLength(points);
}

/**
 * Each stroke has an error, in box units, for its distance, its direction and its removed hook.
 * Returns null as soon as the norm of these errors reaches maxError.
 */
function fitTemplate(ink: PreparedStroke[], template: Template, maxError: number): JamoFit | null {
  const pairs = pairStrokes(ink, template);
  const transform = fitTransform(pairs, RECOGNITION_LIMITS);
  const errors: number[] = [];
  for (const [index, pair] of pairs.entries()) {
    const alignedPair = transformPair(pair, transform);
    errors.push(
      getMeanDistance(alignedPair) +
        DIRECTION_WEIGHT * (1 - getDirectionCosine(alignedPair)) +
        HOOK_WEIGHT * getHookFraction(ink[index], pair.stroke) ** 2,
    );
    if (Math.hypot(...errors) >= maxError) return null;
  }
  return { error: Math.hypot(...errors), worstStrokeIndex: errors.indexOf(Math.max(...errors)) };
}

/** Returns the best fit of ink to any of templates, or null if no error is under maxError. */
function findBestFit({ ink, templates }: WrittenJamo, maxError: number): JamoFit | null {
  return templates.reduce<JamoFit | null>(
    (bestFit, template) => fitTemplate(ink, template, bestFit?.error ?? maxError) ?? bestFit,
    null,
  );
}

function replaceJamo(character: string, jamoIndex: number, replacement: string): string {
  if (isJamo(character)) return replacement;
  const jamo = getSyllableJamo(character);
  jamo[jamoIndex] = replacement;
  return composeSyllable({ initial: jamo[0], vowel: jamo[1], final: jamo[2] ?? null });
}

/** Returns the jamo that resemble the one at jamoIndex of character and can replace it. */
function getConfusableJamo(character: string, jamoIndex: number): string[] {
  const expectedJamo = getCharacterJamo(character)[jamoIndex];
  const groups = CONFUSABLE_GROUPS.filter((group) => group.includes(expectedJamo)).join('');
  const allowedJamo = isJamo(character) ? ALL_JAMO : [INITIALS, VOWELS, FINALS][jamoIndex];
  return allowedJamo.filter((jamo) => jamo !== expectedJamo && groups.includes(jamo));
}

/** Returns, for each jamo of character, the templates of its confusable jamo at that position. */
const getConfusableTemplates = memoize(CONFUSABLE_CACHE_SIZE, (character): Template[][] =>
  getCharacterJamo(character).map((_, jamoIndex) => {
    const forms = getConfusableJamo(character, jamoIndex).flatMap((jamo) =>
      drawJamo(replaceJamo(character, jamoIndex, jamo), jamoIndex),
    );
    return createTemplates(forms, 0);
  }),
);

/**
 * Compares written, the jamo at jamoIndex of character, with the jamo that resemble it. If one of
 * them fits clearly better, returns the index in written.ink of the stroke that differs most.
 */
export function findWrongJamoStroke(
  character: string,
  jamoIndex: number,
  written: WrittenJamo,
): number | null {
  const { ink } = written;
  const templates = getConfusableTemplates(character)[jamoIndex].filter((template) =>
    followsTemplate(ink, template),
  );
  if (templates.length === 0) return null;
  const expectedFit = findBestFit(written, Infinity);
  if (expectedFit === null) return null;
  const betterFit = findBestFit({ ink, templates }, CLEARLY_BETTER_RATIO * expectedFit.error);
  return betterFit ? expectedFit.worstStrokeIndex : null;
}
