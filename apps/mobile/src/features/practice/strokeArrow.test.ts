import { getStrokeArrow } from './strokeArrow';
import { getGuideStrokes } from '../../hangul';
import { getDistance } from '../../hangul/geometry';

it('points in the writing direction', () => {
  const [stroke] = getGuideStrokes('ㅡ');

  const [upperPoint, tip, lowerPoint] = getStrokeArrow(stroke, 0.05, stroke.length).head;

  expect(tip.x).toBeGreaterThan(Math.max(upperPoint.x, lowerPoint.x));
});

it('ends clear of the start dot on a loop', () => {
  const [stroke] = getGuideStrokes('ㅇ');

  const [, tip] = getStrokeArrow(stroke, 0.05, stroke.length).head;

  expect(getDistance(tip, stroke.start)).toBeGreaterThan(0.045);
});
