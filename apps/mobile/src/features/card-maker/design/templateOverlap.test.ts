import { svgPathProperties } from 'svg-path-properties';

import { setPhoto } from './designEdits';
import { CARD_FORMATS } from './formats';
import { rotatePoint } from './frameRules';
import { getLayers } from './layers';
import { TEMPLATES } from './templates';
import {
  createBodyCard,
  LONG_CARD,
  PHOTO_FILE_NAME,
  SHORT_CARD,
} from '../../../../test/cardMakerFixtures';
import { VIEW_BOX_SIZE } from '../../../components/stickers/Sticker';
import { getStickerShapes } from '../../../components/stickers/stickerCatalog';
import { parseLetter } from '../text/cardLetter';
import { getLineFrames } from '../text/lineFrames';

const SAMPLE_COUNT = 200;
const UNIT_SQUARE_PATH = 'M-0.5 -0.5h1v1h-1Z';
/** Without names, the first and last lines can take the full width. */
const LETTERS = [SHORT_CARD, LONG_CARD, createBodyCard(LONG_CARD.koreanText)].map(parseLetter);

function samplePath(path) {
  const properties = new svgPathProperties(path);
  const step = properties.getTotalLength() / SAMPLE_COUNT;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    properties.getPointAtLength(index * step),
  );
}

/** Returns points on the outline of a sticker's artwork, in fractions of its frame from the centre. */
function getStickerOutline(stickerId) {
  return samplePath(getStickerShapes(stickerId)[0].path).map(({ x, y }) => ({
    x: (x - 50) / VIEW_BOX_SIZE,
    y: (y - 50) / VIEW_BOX_SIZE,
  }));
}

function isLayerOverText(design, layerId, outline) {
  const { frame } = getLayers(design).find(({ id }) => id === layerId);
  const lineFrames = LETTERS.flatMap((letter) => getLineFrames(design, letter, null));
  return outline
    .map(({ x, y }) => rotatePoint({ x: x * frame.width, y: y * frame.height }, frame.rotation))
    .some(({ x, y }) =>
      lineFrames.some(
        (line) =>
          Math.abs(frame.x + x - line.x) < line.width / 2 &&
          Math.abs(frame.y + y - line.y) < line.height / 2,
      ),
    );
}

function findFormatsWithCoveredText(design, layerId, outline) {
  return CARD_FORMATS.filter((format) => isLayerOverText({ ...design, format }, layerId, outline));
}

describe.each(Object.entries(TEMPLATES))('the %s template', (_, template) => {
  it.each(template.stickers)('covers no text with $stickerId', ({ id, stickerId }) => {
    expect(findFormatsWithCoveredText(template, id, getStickerOutline(stickerId))).toEqual([]);
  });

  it('covers no text with a photo', () => {
    const design = setPhoto(template, PHOTO_FILE_NAME, { width: 800, height: 600 });

    expect(findFormatsWithCoveredText(design, 'photo', samplePath(UNIT_SQUARE_PATH))).toEqual([]);
  });
});
