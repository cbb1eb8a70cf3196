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

/** Returns points on the outline of a sticker's artwork or of the photo, in card units. */
function getOutlinePoints({ stickerId, frame }) {
  const unitPoints = stickerId
    ? samplePath(getStickerShapes(stickerId)[0].path).map(({ x, y }) => ({
        x: (x - 50) / VIEW_BOX_SIZE,
        y: (y - 50) / VIEW_BOX_SIZE,
      }))
    : samplePath(UNIT_SQUARE_PATH);
  return unitPoints
    .map(({ x, y }) => rotatePoint({ x: x * frame.width, y: y * frame.height }, frame.rotation))
    .map(({ x, y }) => ({ x: frame.x + x, y: frame.y + y }));
}

function findLayersOverText(design) {
  const lineFrames = LETTERS.flatMap((letter) => getLineFrames(design, letter, null));
  const isOnText = ({ x, y }) =>
    lineFrames.some(
      (line) => Math.abs(x - line.x) < line.width / 2 && Math.abs(y - line.y) < line.height / 2,
    );
  return getLayers(design)
    .filter((layer) => layer.id !== 'text' && getOutlinePoints(layer).some(isOnText))
    .map(({ id, stickerId }) => `${stickerId ?? id} in ${design.format}`);
}

describe.each(Object.entries(TEMPLATES))('the %s template', (_, template) => {
  const designs = CARD_FORMATS.map((format) => ({ ...template, format }));

  it('covers no text with a sticker in any format', () => {
    expect(designs.flatMap(findLayersOverText)).toEqual([]);
  });

  it('covers no text with a photo in any format', () => {
    const photoDesigns = designs.map((design) =>
      setPhoto({ ...design, stickers: [] }, PHOTO_FILE_NAME, { width: 800, height: 600 }),
    );

    expect(photoDesigns.flatMap(findLayersOverText)).toEqual([]);
  });
});
