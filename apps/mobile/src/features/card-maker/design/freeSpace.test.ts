import { addSticker } from './designEdits';
import { CARD_FORMATS } from './formats';
import { findStickerPlacement, getOverlapArea } from './freeSpace';
import { getLayers, getSquareFrame } from './layers';
import { TEMPLATES } from './templates';
import { LONG_CARD, SHORT_CARD } from '../../../../test/cardMakerFixtures';
import { parseLetter } from '../text/cardLetter';
import { getLineFrames } from '../text/lineFrames';

const BARE_DESIGN = { ...TEMPLATES.cake, stickers: [] };

function findPlacement(design, letter) {
  return findStickerPlacement({ design, letter, inkCells: null, photo: null });
}

it.each(CARD_FORMATS)('keeps a new sticker off the longest letter in the %s format', (format) => {
  const design = { ...BARE_DESIGN, format };
  const letter = parseLetter(LONG_CARD);

  const frame = getSquareFrame(findPlacement(design, letter), format);

  expect(getOverlapArea(frame, getLineFrames(design, letter, null))).toBe(0);
});

it('keeps a new sticker off the previous one', () => {
  const letter = parseLetter(SHORT_CARD);
  const design = addSticker(BARE_DESIGN, 'heart', findPlacement(BARE_DESIGN, letter));
  const [, previousSticker] = getLayers(design);

  const frame = getSquareFrame(findPlacement(design, letter), design.format);

  expect(getOverlapArea(frame, [previousSticker.frame])).toBe(0);
});

it.each([
  ['disjoint', { x: 5, y: 0, width: 2, height: 2 }, 0],
  ['intersecting', { x: 2, y: 2, width: 2, height: 2 }, 1],
  ['nested', { x: 0, y: 0, width: 1, height: 2 }, 2],
])('measures the overlap of %s frames', (_, otherFrame, expected) => {
  expect(getOverlapArea({ x: 0, y: 0, width: 4, height: 4 }, [otherFrame])).toBe(expected);
});
