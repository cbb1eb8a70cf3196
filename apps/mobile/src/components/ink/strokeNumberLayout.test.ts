import { getStrokeNumberCenters } from './strokeNumberLayout';
import { getGuideStrokes } from '../../hangul';
import { getDistance } from '../../hangul/geometry';

it('puts each number on the start of its stroke', () => {
  const strokes = getGuideStrokes('ㅏ');

  expect(getStrokeNumberCenters(strokes, 0.04)).toEqual(strokes.map(({ start }) => start));
});

it('separates the numbers of two strokes that share a start', () => {
  const [first, second] = getStrokeNumberCenters(getGuideStrokes('ㅁ'), 0.04);

  expect(getDistance(first, second)).toBeGreaterThanOrEqual(0.08);
});
