import {
  addSticker,
  applyTemplate,
  bringStickerToFront,
  MAX_STICKER_COUNT,
  moveLayer,
  removeLayer,
  scaleLayer,
  setPhoto,
} from './designEdits';
import { getLayers } from './layers';
import { TEMPLATES } from './templates';
import {
  createStickerDesign,
  PHOTO_DESIGN,
  PHOTO_FILE_NAME,
} from '../../../../test/cardMakerFixtures';

const PLACEMENT = { x: 0.5, y: 0.5, scale: 0.2, rotation: 0 };
const PHOTO_SIZE = { width: 1536, height: 2048 };

const getIds = (design) => design.stickers.map(({ id }) => id);

it('gives a new sticker an id that no other sticker has', () => {
  const design = addSticker(removeLayer(createStickerDesign(3), 0), 'star', PLACEMENT);

  expect(getIds(design)).toEqual([1, 2, 3]);
});

it('adds no sticker beyond the limit', () => {
  const design = createStickerDesign(MAX_STICKER_COUNT);

  expect(addSticker(design, 'star', PLACEMENT)).toBe(design);
});

it('brings a sticker to the front', () => {
  expect(getIds(bringStickerToFront(createStickerDesign(3), 0))).toEqual([1, 2, 0]);
});

it.each([
  [0.001, 0.08],
  [1000, 1],
])('limits a sticker scaled by %f to a scale of %f', (factor, expected) => {
  expect(scaleLayer(createStickerDesign(1), 0, factor).stickers[0].scale).toBe(expected);
});

it('keeps the whole text box on the card', () => {
  const { x, y, w, h } = moveLayer(TEMPLATES.cake, 'text', 5, 5).textBox;

  expect([x + w / 2, y + h / 2]).toEqual([1, 1]);
});

it('keeps a centred sticker centred in another format', () => {
  const [, sticker] = getLayers({ ...createStickerDesign(1), format: 'story' });

  expect(sticker.frame).toMatchObject({ x: 0.5, y: 1920 / 1080 / 2 });
});

it('crops a first photo to its centred square', () => {
  const { photoCrop } = setPhoto(TEMPLATES.cake, PHOTO_FILE_NAME, PHOTO_SIZE);

  expect(photoCrop).toEqual({ x: 0, y: 256, w: 1536, h: 1536 });
});

it("replaces the template's placeholder sticker with the photo", () => {
  expect(getIds(setPhoto(TEMPLATES.cake, PHOTO_FILE_NAME, PHOTO_SIZE))).toEqual([1, 2, 3, 4]);
});

it('keeps a placeholder sticker that the user has moved', () => {
  const design = moveLayer(TEMPLATES.cake, 0, 0, 0.5);

  expect(getIds(setPhoto(design, PHOTO_FILE_NAME, PHOTO_SIZE))).toContain(0);
});

it('keeps the format, the text mode and the photo when the template changes', () => {
  const expected = { format: 'story', textMode: 'ink', photoUri: PHOTO_FILE_NAME };

  expect(applyTemplate({ ...PHOTO_DESIGN, ...expected }, 'lace')).toMatchObject(expected);
});
