import { isAccidentalTap } from './ink';
import { drawPaths } from '../testing/strokes';

describe('isAccidentalTap', () => {
  it.each([
    ['a single point', 'M.5 .5', true],
    ['a tremor within 2% of the box', 'M.5 .5 L.515 .5 L.5 .515 L.515 .515', true],
    ['a line of 3% of the box', 'M.5 .5 L.53 .5', false],
    ['a loop that ends at its start', 'M.5 .5 L.4 .6 L.6 .6 L.5 .5', false],
  ])('classifies %s', (_name, path, expected) => {
    expect(isAccidentalTap(drawPaths(path)[0])).toBe(expected);
  });
});
