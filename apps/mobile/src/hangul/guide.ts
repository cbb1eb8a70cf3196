import { clamp, getStrokeLength, interpolate, type Point } from './geometry';
import { drawJamo, getCharacterJamo } from './glyphs/character';
import { samplePoints } from './glyphs/form';
import { fitPath } from './glyphs/path';
import { isJamo } from './jamo';
import { memoize } from './memoize';
import { isSyllable } from './syllable';

/** One stroke of the taught form of a character. All coordinates are in the unit box. */
export interface GuideStroke {
  /** The stroke's number in the character, starting at 1. */
  order: number;
  /** The initial, vowel or final that the stroke belongs to, as decomposeSyllable returns it. */
  jamo: string;
  /** The index of jamo in getSyllableJamo(character); 0 in the guide of a single jamo. */
  jamoIndex: number;
  /** The centre line as SVG path data (absolute M, L and Q). Draw it with round caps and joins. */
  path: string;
  /** The centre line as a polyline in writing direction: near-even spacing, every corner kept. */
  points: Point[];
  start: Point;
  end: Point;
  /** The arc length of points. */
  length: number;
}

const GUIDE_CACHE_SIZE = 256;
const MAX_PEN_WIDTH = 0.058;
const MIN_PEN_WIDTH = 0.04;
/** The total stroke lengths between which the pen goes from MAX_PEN_WIDTH to MIN_PEN_WIDTH. */
const SPARSE_INK_LENGTH = 2;
const DENSE_INK_LENGTH = 5.2;

const createGuideStrokes = memoize(GUIDE_CACHE_SIZE, (character): GuideStroke[] =>
  getCharacterJamo(character)
    .flatMap((jamo, jamoIndex) =>
      drawJamo(character, jamoIndex)[0].map((stroke) => ({ jamo, jamoIndex, stroke })),
    )
    .map(({ jamo, jamoIndex, stroke }, index) => {
      const points = samplePoints(stroke);
      return {
        order: index + 1,
        jamo,
        jamoIndex,
        path: fitPath(stroke.shape, stroke.box),
        points,
        start: points[0],
        end: points[points.length - 1],
        length: getStrokeLength(points),
      };
    }),
);

/** Returns whether character is one syllable or one jamo, and can therefore be practised. */
export function hasGuide(character: string): boolean {
  return isSyllable(character) || isJamo(character);
}

/**
 * Returns the strokes of character in the taught order. The result is shared between calls: do not
 * mutate it. Throws a RangeError unless hasGuide(character).
 */
export function getGuideStrokes(character: string): GuideStroke[] {
  return createGuideStrokes(character);
}

/**
 * Returns the stroke width for the guide of character, as a fraction of the box size. Dense
 * syllables get a thinner pen. Throws a RangeError unless hasGuide(character).
 */
export function getPenWidth(character: string): number {
  const inkLength = getGuideStrokes(character).reduce((sum, { length }) => sum + length, 0);
  const density = (inkLength - SPARSE_INK_LENGTH) / (DENSE_INK_LENGTH - SPARSE_INK_LENGTH);
  return interpolate(MAX_PEN_WIDTH, MIN_PEN_WIDTH, clamp(density, 0, 1));
}
