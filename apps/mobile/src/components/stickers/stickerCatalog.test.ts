import { getStickerShapes, isStickerId, STICKER_PACKS } from './stickerCatalog';
import labels from '../../locales/en/stickers.json';
import { colors, pastels } from '../../theme';

const stickerIds = STICKER_PACKS.flatMap((pack) => pack.stickerIds);

describe('STICKER_PACKS', () => {
  it('has at least 60 stickers', () => {
    expect(stickerIds.length).toBeGreaterThanOrEqual(60);
  });

  it('lists each sticker once', () => {
    expect(stickerIds).toEqual([...new Set(stickerIds)]);
  });

  it('has a label for exactly its packs', () => {
    expect(new Set(Object.keys(labels.packs))).toEqual(new Set(STICKER_PACKS.map(({ id }) => id)));
  });

  it('has a label for exactly its stickers', () => {
    expect(new Set(Object.keys(labels.names))).toEqual(new Set(stickerIds));
  });
});

describe('isStickerId', () => {
  it.each([
    'heart',
    'star',
    'cake',
    'light-stick',
    'bow',
    'sparkle',
    'flower',
    'cloud',
    'music-note',
    'envelope',
  ])('accepts %s', (value) => {
    expect(isStickerId(value)).toBe(true);
  });

  it.each(['', 'unknown', 'constructor'])('rejects "%s"', (value) => {
    expect(isStickerId(value)).toBe(false);
  });
});

describe('getStickerShapes', () => {
  it('returns only path commands and finite numbers for every sticker', () => {
    const invalidIds = stickerIds.filter((id) =>
      getStickerShapes(id).some(({ path }) => !/^M[MLHVCSQZ\d .-]+$/i.test(path)),
    );

    expect(invalidIds).toEqual([]);
  });

  it('puts a shadow and a white border with the same path beneath the outline', () => {
    const [shadow, border, outline] = getStickerShapes('sparkle');

    expect(shadow).toMatchObject({ path: outline.path, stroke: colors.shadow });
    expect(border).toMatchObject({ path: outline.path, stroke: pastels.white, strokeWidth: 17 });
  });

  it('gives tape no border', () => {
    expect(getStickerShapes('tape-yellow').filter(({ stroke }) => stroke)).toEqual([]);
  });
});
