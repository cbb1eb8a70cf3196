import { getStrokeArrow } from './strokeArrow';
import { STROKE_NUMBER_RADIUS } from '../../components/ink/StrokeNumber';
import { getGuideStrokes } from '../../hangul';
import { getDistance } from '../../hangul/geometry';

it('points in the writing direction', () => {
  const [stroke] = getGuideStrokes('ㅡ');

  const [[upperPoint, tip, lowerPoint]] = getStrokeArrow(stroke).heads;

  expect(tip.x).toBeGreaterThan(Math.max(upperPoint.x, lowerPoint.x));
});

it('points down and then up around a loop', () => {
  const [stroke] = getGuideStrokes('ㅇ');

  const { heads } = getStrokeArrow(stroke);

  expect(heads.map(([sidePoint, tip]) => Math.sign(tip.y - sidePoint.y))).toEqual([1, -1]);
});

it('ends at maxLength', () => {
  const [stroke] = getGuideStrokes('ㅡ');

  const [[, tip]] = getStrokeArrow(stroke, 0.15).heads;

  expect(getDistance(stroke.start, tip)).toBeCloseTo(0.15);
});

it.each([...'ㅇ하않훓쀒뷁'])('keeps every head of %s clear of its start dot', (character) => {
  const distances = getGuideStrokes(character).flatMap((stroke) =>
    getStrokeArrow(stroke)
      .heads.flat()
      .map((point) => getDistance(point, stroke.start)),
  );

  expect(Math.min(...distances)).toBeGreaterThan(STROKE_NUMBER_RADIUS);
});
