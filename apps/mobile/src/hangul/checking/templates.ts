// The accepted forms of each jamo of a character, as sequences of strokes to compare ink with.
import { resampleStroke, type Stroke } from '../geometry';
import { drawCharacter } from '../glyphs/character';
import type { Form } from '../glyphs/form';
import { samplePath, splitSubpaths } from '../glyphs/path';
import { memoize } from '../memoize';
import type { InkStroke } from './ink';
import { isStraight, matchesDirection, POINT_COUNT } from './strokeRule';

export interface TemplateStroke {
  path: string;
  /** The index in the character of the taught stroke that this stroke is, or is part of. */
  guideIndex: number;
}

/** One accepted form of one jamo. */
export type Template = TemplateStroke[];

/** A stroke of the user and the guide that it is compared with. Both have POINT_COUNT points. */
export interface StrokePair {
  stroke: Stroke;
  guide: Stroke;
}

const TEMPLATE_CACHE_SIZE = 256;
const PATH_CACHE_SIZE = 1024;

function createTemplate(form: Form, guideOffset: number): Template {
  return form.flatMap((formPath, index) =>
    splitSubpaths(formPath).map((path) => ({ path, guideIndex: guideOffset + index })),
  );
}

/** Returns the templates of each jamo of character, the taught one first. */
export const getTemplatesByJamo = memoize(TEMPLATE_CACHE_SIZE, (character): Template[][] => {
  const templatesByJamo: Template[][] = [];
  let guideOffset = 0;
  for (const { forms } of drawCharacter(character)) {
    templatesByJamo.push(forms.map((form) => createTemplate(form, guideOffset)));
    guideOffset += forms[0].length;
  }
  return templatesByJamo;
});

const analyzePath = memoize(PATH_CACHE_SIZE, (path) => {
  const guide = resampleStroke(samplePath(path), POINT_COUNT);
  const startsDownward = guide[1].y - guide[0].y > Math.abs(guide[1].x - guide[0].x);
  return { guide, startsDownward, isLine: isStraight(guide) };
});

/** Pairs ink with a template stroke, without a hook that cannot be part of that stroke. */
export function pairStroke(ink: InkStroke, { path }: TemplateStroke): StrokePair {
  const { guide, startsDownward, isLine } = analyzePath(path);
  if (startsDownward && ink.withoutEntryHook !== ink.points)
    return { stroke: ink.withoutEntryHook, guide };
  return { stroke: isLine ? ink.withoutExitHook : ink.points, guide };
}

export function pairStrokes(ink: InkStroke[], template: Template): StrokePair[] {
  return ink.map((stroke, index) => pairStroke(stroke, template[index]));
}

export function followsDirection(ink: InkStroke, templateStroke: TemplateStroke): boolean {
  const { stroke, guide } = pairStroke(ink, templateStroke);
  return matchesDirection(stroke, guide);
}
