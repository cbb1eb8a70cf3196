// The accepted forms of each jamo of a character, as sequences of strokes to compare ink with.
import { drawJamo, getCharacterJamo } from '../glyphs/character';
import { type Form, getVertices, type GlyphStroke } from '../glyphs/form';
import { splitSubpaths } from '../glyphs/path';
import { memoize } from '../memoize';
import type { PreparedStroke } from './ink';
import { createGuide, type Guide, matchesDirection, type StrokePair } from './strokeRule';

export interface TemplateStroke {
  /** Samples the stroke on first use. Most forms are ruled out before their later strokes. */
  getGuide: () => Guide;
  /** The index in the character of the taught stroke that this stroke is, or is part of. */
  guideIndex: number;
}

/** One accepted form of one jamo. */
export type Template = TemplateStroke[];

const TEMPLATE_CACHE_SIZE = 64;

function splitStroke({ shape, box }: GlyphStroke, guideIndex: number): TemplateStroke[] {
  return splitSubpaths(shape).map((subpath) => {
    let guide: Guide | undefined;
    return {
      guideIndex,
      getGuide: () => (guide ??= createGuide(getVertices({ shape: subpath, box }))),
    };
  });
}

/** guideOffset is the number of taught strokes in the character before the jamo of forms. */
export function createTemplates(forms: Form[], guideOffset: number): Template[] {
  // Forms have strokes in common, and sharing their template strokes samples each only once.
  const sharedStrokes = new Map<GlyphStroke, TemplateStroke[]>();
  return forms.map((form) =>
    form.flatMap((stroke, index) => {
      const templateStrokes = sharedStrokes.get(stroke) ?? splitStroke(stroke, guideOffset + index);
      sharedStrokes.set(stroke, templateStrokes);
      return templateStrokes;
    }),
  );
}

/** Returns the templates of each jamo of character, the taught one first. */
export const getTemplatesByJamo = memoize(TEMPLATE_CACHE_SIZE, (character): Template[][] => {
  const templatesByJamo: Template[][] = [];
  let guideOffset = 0;
  for (const jamoIndex of getCharacterJamo(character).keys()) {
    const forms = drawJamo(character, jamoIndex);
    templatesByJamo.push(createTemplates(forms, guideOffset));
    guideOffset += forms[0].length;
  }
  return templatesByJamo;
});

/** Pairs ink with a template stroke, without a hook that cannot be part of that stroke. */
export function pairStroke(ink: PreparedStroke, templateStroke: TemplateStroke): StrokePair {
  const guide = templateStroke.getGuide();
  if (guide.startsDownward && ink.withoutEntryHook !== ink.points) {
    return { stroke: ink.withoutEntryHook, guide };
  }
  return { stroke: guide.isStraight ? ink.withoutExitHook : ink.points, guide };
}

export function pairStrokes(ink: PreparedStroke[], template: Template): StrokePair[] {
  return ink.map((stroke, index) => pairStroke(stroke, template[index]));
}

export function followsDirection(ink: PreparedStroke, templateStroke: TemplateStroke): boolean {
  const pair = pairStroke(ink, templateStroke);
  const isMatch = ink.directionMatches.get(pair.guide) ?? matchesDirection(pair);
  ink.directionMatches.set(pair.guide, isMatch);
  return isMatch;
}
