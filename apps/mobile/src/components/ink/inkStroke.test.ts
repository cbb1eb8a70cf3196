import { createInkStroke, getInkOutlinePath, getStrokePositions } from './inkStroke';
import { ALL_JAMO, checkAttempt, getGuideStrokes } from '../../hangul';
import { getBounds } from '../../hangul/geometry';

function getOutlineBounds(points, penWidth) {
  const pairs = [...getInkOutlinePath({ points }, penWidth).matchAll(/(-?\d+) (-?\d+)/g)];
  return getBounds(pairs.map(([, x, y]) => ({ x: Number(x), y: Number(y) })));
}

function expectBoundsNear(actual, expected) {
  for (const side of Object.keys(expected)) expect(actual[side]).toBeCloseTo(expected[side], -1);
}

describe('createInkStroke', () => {
  it('rounds positions to three decimals and times to milliseconds', () => {
    expect(createInkStroke([[0.12345, 0.98765, 16.6]]).points).toEqual([[0.123, 0.988, 17]]);
  });

  it('keeps only the ends and the corner of a bent line', () => {
    // prettier-ignore
    const points = [[0.1, 0.1, 0], [0.3, 0.1, 1], [0.5, 0.1, 2], [0.5, 0.3, 3], [0.5, 0.5, 4]];

    expect(createInkStroke(points).points).toEqual([points[0], points[2], points[4]]);
  });

  it('keeps the turning point of a stroke that doubles back', () => {
    // prettier-ignore
    const points = [[0.1, 0.5, 0], [0.9, 0.5, 1], [0.4, 0.5, 2]];

    expect(createInkStroke(points).points).toEqual(points);
  });

  it('leaves every jamo passing the stroke check', () => {
    const thinStroke = ({ points }) =>
      getStrokePositions(createInkStroke(points.map(({ x, y }) => [x, y, 0])));

    const failedJamo = ALL_JAMO.filter(
      (jamo) => !checkAttempt(jamo, getGuideStrokes(jamo).map(thinStroke)).passed,
    );

    expect(failedJamo).toEqual([]);
  });
});

describe('getInkOutlinePath', () => {
  it('outlines a tap as a dot of the pen width', () => {
    const bounds = getOutlineBounds([[0.5, 0.5, 0]], 0.1);

    expectBoundsNear(bounds, { left: 450, right: 550, top: 450, bottom: 550 });
  });

  it('outlines a line from its first point to its last', () => {
    // prettier-ignore
    const bounds = getOutlineBounds([[0.2, 0.5, 0], [0.8, 0.5, 1]], 0.1);

    expectBoundsNear(bounds, { left: 150, right: 850, top: 450, bottom: 550 });
  });
});
