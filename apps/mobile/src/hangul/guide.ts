import { getStrokeLength, type Point } from './geometry';
import { layOutCharacter } from './glyphs/layout';
import { samplePath } from './glyphs/path';
import { isJamo } from './jamo';
import { getSyllableJamo, isSyllable } from './syllable';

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

/** Returns whether character is one syllable or one jamo, and can therefore be practised. */
export function hasGuide(character: string): boolean {
  return isSyllable(character) || isJamo(character);
}

/**
 * Returns the strokes of character in the taught order. The result may be shared between calls: do
 * not mutate it. Throws a RangeError unless hasGuide(character).
 */
export function getGuideStrokes(character: string): GuideStroke[] {
  const jamoList = isJamo(character) ? [character] : getSyllableJamo(character);
  return layOutCharacter(character)
    .flatMap((paths, jamoIndex) => paths.map((path) => ({ path, jamoIndex })))
    .map(({ path, jamoIndex }, index) => {
      const points = samplePath(path);
      return {
        order: index + 1,
        jamo: jamoList[jamoIndex],
        jamoIndex,
        path,
        points,
        start: points[0],
        end: points[points.length - 1],
        length: getStrokeLength(points),
      };
    });
}

/**
 * Returns the stroke width for the guide of character, as a fraction of the box size. Dense
 * syllables get a thinner pen. Throws a RangeError unless hasGuide(character).
 */
export function getPenWidth(character: string): number {
  return 0.066 - 0.0016 * getGuideStrokes(character).length;
}
