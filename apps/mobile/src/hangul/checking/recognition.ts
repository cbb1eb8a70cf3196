// Detects ink that is within tolerance of the expected jamo but is a different one: ㅌ for ㄹ.
import { getStrokeLength, type Stroke } from '../geometry';
import { drawJamo, getCharacterJamo } from '../glyphs/character';
import { ALL_JAMO, isJamo } from '../jamo';
import { memoize } from '../memoize';
import { composeSyllable, FINALS, getSyllableJamo, INITIALS, VOWELS } from '../syllable';
import { type AlignmentLimits, alignPairs } from './alignment';
import type { InkStroke } from './ink';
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

function followsTemplate(ink: InkStroke[], template: Template): boolean {
  return (
    template.length === ink.length &&
    ink.every((stroke, index) => followsDirection(stroke, template[index]))
  );
}

function getHookFraction({ points }: InkStroke, dehooked: Stroke): number {
  return dehooked === points ? 0 : 1 - getStrokeLength(dehooked) / getStrokeLength(points);
}

/** Returns a cost per stroke, in box units, for its distance, its direction and its removed hook. */
function getStrokeErrors(ink: InkStroke[], template: Template): number[] {
  const pairs = pairStrokes(ink, template);
  return alignPairs(pairs, RECOGNITION_LIMITS).map((pair, index) => {
    const hookFraction = getHookFraction(ink[index], pairs[index].stroke);
    return (
      getMeanDistance(pair) +
      DIRECTION_WEIGHT * (1 - getDirectionCosine(pair)) +
      HOOK_WEIGHT * hookFraction ** 2
    );
  });
}

function fitJamo({ ink, templates }: WrittenJamo): JamoFit {
  let bestFit = { error: Infinity, worstStrokeIndex: 0 };
  for (const template of templates) {
    const errors = getStrokeErrors(ink, template);
    const error = Math.hypot(...errors);
    if (error < bestFit.error) {
      bestFit = { error, worstStrokeIndex: errors.indexOf(Math.max(...errors)) };
    }
  }
  return bestFit;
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
  const { error, worstStrokeIndex } = fitJamo(written);
  return fitJamo({ ink, templates }).error < CLEARLY_BETTER_RATIO * error ? worstStrokeIndex : null;
}
