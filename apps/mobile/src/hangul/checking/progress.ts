// Follows an attempt stroke by stroke through the accepted forms of each jamo.
import type { Stroke } from '../geometry';
import { type PreparedStroke, prepareInk } from './ink';
import type { ProgressResult, StrokeFailure } from './results';
import { getTemplatesByJamo, type Template, type TemplateStroke } from './templates';

/**
 * Checks one stroke at its pen-up. later holds the strokes of the character after expected. Returns
 * null for a pass, else a function that names the cause: a correct stroke also fails the jamo's other
 * forms, and diagnosing those failures would be wasted work.
 */
type StrokeCheck = (
  ink: PreparedStroke,
  expected: TemplateStroke,
  later: TemplateStroke[],
) => Diagnosis | null;

export type Diagnosis = () => StrokeFailure;

/** The strokes of one jamo, and the templates whose every stroke they passed. */
export interface WrittenJamo {
  ink: PreparedStroke[];
  templates: Template[];
}

interface Progress {
  result: ProgressResult;
  writtenJamo: WrittenJamo[];
}

interface TemplateMatch {
  template: Template;
  passedCount: number;
  /** For the stroke at passedCount; null if the ink or the template ends there. */
  getCause: Diagnosis | null;
}

export function createFailure(
  cause: StrokeFailure,
  ink: PreparedStroke,
  expected: TemplateStroke,
): ProgressResult {
  return {
    status: 'failed',
    cause,
    failedStrokeIndex: ink.sourceIndex,
    nextGuideIndex: expected.guideIndex,
  };
}

function matchTemplate(
  ink: PreparedStroke[],
  template: Template,
  laterJamoStrokes: TemplateStroke[],
  checkStroke: StrokeCheck,
): TemplateMatch {
  const remaining = template.concat(laterJamoStrokes);
  const strokeCount = Math.min(ink.length, template.length);
  for (let index = 0; index < strokeCount; index++) {
    const getCause = checkStroke(ink[index], remaining[index], remaining.slice(index + 1));
    if (getCause) return { template, passedCount: index, getCause };
  }
  return { template, passedCount: strokeCount, getCause: null };
}

/** Returns the result against the template that ink followed longest. */
function getIncompleteResult(ink: PreparedStroke[], matches: TemplateMatch[]): ProgressResult {
  const { template, passedCount, getCause } = matches.reduce((best, match) =>
    match.passedCount > best.passedCount ? match : best,
  );
  return getCause
    ? createFailure(getCause(), ink[passedCount], template[passedCount])
    : { status: 'pending', nextGuideIndex: template[passedCount].guideIndex };
}

/** Applies checkStroke to each of strokes, and assigns the strokes to the jamo of character. */
export function checkProgress(
  character: string,
  strokes: readonly Stroke[],
  checkStroke: StrokeCheck,
): Progress {
  const templatesByJamo = getTemplatesByJamo(character);
  const writtenJamo: WrittenJamo[] = [];
  let ink = prepareInk(strokes);
  for (const [jamoIndex, templates] of templatesByJamo.entries()) {
    const laterJamoStrokes = templatesByJamo.slice(jamoIndex + 1).flatMap(([taught]) => taught);
    const matches = templates.map((template) =>
      matchTemplate(ink, template, laterJamoStrokes, checkStroke),
    );
    const completed = matches
      .filter(({ template, passedCount }) => passedCount === template.length)
      .map(({ template }) => template);
    if (completed.length === 0) return { result: getIncompleteResult(ink, matches), writtenJamo };
    const strokeCount = completed[0].length;
    writtenJamo.push({
      ink: ink.slice(0, strokeCount),
      templates: completed.filter(({ length }) => length === strokeCount),
    });
    ink = ink.slice(strokeCount);
  }
  if (ink.length === 0) return { result: { status: 'passed' }, writtenJamo };
  const [lastGuideStroke] = templatesByJamo.flat(2).slice(-1);
  return { result: createFailure('shape', ink[0], lastGuideStroke), writtenJamo };
}
