import { mirrorPath, transformPath } from './paths';

describe('transformPath', () => {
  it.each([
    [{ x: 5, y: -5 }, 'M15 -5L5 15Z'],
    [{ scale: 0.5 }, 'M5 0L0 10Z'],
    [{ scale: 2, scaleY: 1 }, 'M20 0L0 20Z'],
    [{ rotation: 90 }, 'M0 10L-20 0Z'],
    [{ x: 100, scale: 2, rotation: 90 }, 'M100 20L60 0Z'],
  ])('applies %j to every point', (transform, expected) => {
    expect(transformPath('M10 0L0 20Z', transform)).toBe(expected);
  });
});

describe('mirrorPath', () => {
  it('appends the reflection in the axis', () => {
    expect(mirrorPath('M10 5L40 8', 50)).toBe('M10 5L40 8M90 5L60 8');
  });
});
