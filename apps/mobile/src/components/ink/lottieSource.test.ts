import { createLottieSource } from './lottieSource';
import { getGuideStrokes } from '../../hangul';

const strokes = getGuideStrokes('한');
const source = createLottieSource(strokes, { width: 0.05, color: '#FF0033' });
const findShape = (layer, type) => layer.shapes.find((shape) => shape.ty === type);

it('starts each layer at the start of its guide stroke', () => {
  const firstVertices = source.layers.map((layer) => findShape(layer, 'sh').ks.k.v[0]);

  expect(firstVertices).toEqual(strokes.map(({ start }) => [start.x * 1000, start.y * 1000]));
});

it('finishes each stroke before the next one and before the last frame', () => {
  const keyframes = source.layers.flatMap((layer) => findShape(layer, 'tm').e.k);
  const frames = [...keyframes.map(({ t }) => t), source.op];

  expect(frames).toEqual([...new Set(frames)].sort((first, second) => first - second));
});

it('converts the pen colour to channel fractions', () => {
  expect(findShape(source.layers[0], 'st').c.k).toEqual([1, 0, 0.2, 1]);
});
