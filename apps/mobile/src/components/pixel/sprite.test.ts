import { MASCOT_SPRITES } from './mascotSprites';
import { getSpritePaths, getSpriteSize } from './sprite';
import { WORDMARK_SPRITE } from './wordmarkSprite';

describe('getSpritePaths', () => {
  it('merges each horizontal run of a colour into one rectangle', () => {
    const sprite = { palette: { A: 'red', B: 'blue' }, rows: ['AA.B', '.A..'] };

    expect(getSpritePaths(sprite)).toEqual([
      { color: 'red', path: 'M0 0h2v1h-2ZM1 1h1v1h-1Z' },
      { color: 'blue', path: 'M3 0h1v1h-1Z' },
    ]);
  });

  it('omits a palette colour that no pixel uses', () => {
    const sprite = { palette: { A: 'red', B: 'blue' }, rows: ['A'] };

    expect(getSpritePaths(sprite).map(({ color }) => color)).toEqual(['red']);
  });

  it('offsets and scales the pixels by the placement', () => {
    const sprite = { palette: { A: 'red' }, rows: ['.A'] };

    const [{ path }] = getSpritePaths(sprite, { x: 10, y: 20, pixelSize: 3 });

    expect(path).toBe('M13 20h3v3h-3Z');
  });
});

describe.each(Object.entries({ ...MASCOT_SPRITES, wordmark: WORDMARK_SPRITE }))(
  'the %s sprite',
  (_name, sprite) => {
    it('is rectangular', () => {
      expect(new Set(sprite.rows.map((row) => row.length)).size).toBe(1);
    });

    it('uses only palette keys and dots', () => {
      const unknownKeys = [...sprite.rows.join('')].filter(
        (key) => key !== '.' && !sprite.palette[key],
      );

      expect(unknownKeys).toEqual([]);
    });
  },
);

it.each(Object.entries(MASCOT_SPRITES))(
  'gives the %s pose the size of every other pose',
  (_pose, sprite) => {
    expect(getSpriteSize(sprite)).toEqual({ columnCount: 26, rowCount: 20 });
  },
);
