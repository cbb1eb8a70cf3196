// Properties of all 11,172 syllables and 51 jamo.
import { checkAttempt } from './checking/blankCheck';
import { type Box, getBounds, getDistance, type Point } from './geometry';
import { getGuideStrokes, getPenWidth, type GuideStroke } from './guide';
import { splitJamo } from './jamo';
import { ALL_CHARACTERS } from './testing/characters';

interface Glyph {
  character: string;
  strokes: GuideStroke[];
  penWidth: number;
}

const MIN_MARGIN = 0.03;
const MIN_GAP = 0.015;
const MIN_STROKE_LENGTH = 0.075;
const MAX_CIRCLE_ASPECT_RATIO = 1.31;

const glyphs: Glyph[] = ALL_CHARACTERS.map((character) => ({
  character,
  strokes: getGuideStrokes(character),
  penWidth: getPenWidth(character),
}));

function findCharacters(predicate: (glyph: Glyph) => boolean): string[] {
  return glyphs.filter(predicate).map(({ character }) => character);
}

/** Returns the points of each jamo, with the two parts of a compound jamo separate. */
function getPointsByPart(strokes: GuideStroke[]): Point[][] {
  const parts: Point[][] = [];
  const remaining = [...strokes];
  while (remaining.length > 0) {
    for (const part of splitJamo(remaining[0].jamo)) {
      parts.push(remaining.splice(0, getGuideStrokes(part).length).flatMap(({ points }) => points));
    }
  }
  return parts;
}

function isInside({ x, y }: Point, box: Box, padding: number): boolean {
  return (
    x > box.left - padding &&
    x < box.right + padding &&
    y > box.top - padding &&
    y < box.bottom + padding
  );
}

function areCloserThan(first: Point[], second: Point[], distance: number): boolean {
  const secondBounds = getBounds(second);
  return first.some(
    (point) =>
      isInside(point, secondBounds, distance) &&
      second.some((other) => (point.x - other.x) ** 2 + (point.y - other.y) ** 2 < distance ** 2),
  );
}

function hasCollision({ strokes, penWidth }: Glyph): boolean {
  const parts = getPointsByPart(strokes);
  return parts.some((part, index) =>
    parts.slice(index + 1).some((other) => areCloserThan(part, other, penWidth + MIN_GAP)),
  );
}

function exceedsMargin({ strokes, penWidth }: Glyph): boolean {
  const unitBox = { left: 0, top: 0, right: 1, bottom: 1 };
  const padding = -(MIN_MARGIN + penWidth / 2);
  return strokes.some(({ points }) => points.some((point) => !isInside(point, unitBox, padding)));
}

function isFlattenedCircle({ start, end, points }: GuideStroke): boolean {
  if (getDistance(start, end) > 0.01) return false;
  const { left, top, right, bottom } = getBounds(points);
  const aspectRatio = (right - left) / (bottom - top);
  return Math.max(aspectRatio, 1 / aspectRatio) > MAX_CIRCLE_ASPECT_RATIO;
}

describe('the guide of every character', () => {
  it('keeps its ink inside the margin of the box', () => {
    expect(findCharacters(exceedsMargin)).toEqual([]);
  });

  it('leaves a gap between the ink of its jamo', () => {
    expect(findCharacters(hasCollision)).toEqual([]);
  });

  it('keeps its ticks long enough to trace', () => {
    expect(
      findCharacters(({ strokes }) => strokes.some(({ length }) => length < MIN_STROKE_LENGTH)),
    ).toEqual([]);
  });

  it('keeps its circles round', () => {
    expect(findCharacters(({ strokes }) => strokes.some(isFlattenedCircle))).toEqual([]);
  });

  it('passes as an attempt at that character', () => {
    const failedCharacters = findCharacters(({ character, strokes }) => {
      const attempt = strokes.map(({ points }) => points);
      return !checkAttempt(character, attempt).passed;
    });

    expect(failedCharacters).toEqual([]);
  });
});
