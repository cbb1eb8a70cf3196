import type { ArtworkSet } from './parts';
import { palette } from '../palette';
import {
  createCircle,
  createHeart,
  createRectangle,
  createScallop,
  createSparkle,
  getPolarPoint,
  repeatPath,
} from '../paths';
import { fillPath, outlinePath, type Shape, strokePath } from '../shapes';

/** Thinner than other stickers' outlines, because a frame is enlarged to fit around a photo. */
const FRAME_OUTLINE_WIDTH = 2;
const LACE_LOBE_COUNT = 18;

function drawFrame(outerPath: string, openingPath: string, color: string): Shape {
  return {
    ...outlinePath(outerPath + openingPath, color, FRAME_OUTLINE_WIDTH),
    fillRule: 'evenodd',
  };
}

export const FRAME_ARTWORK = {
  'frame-instant': () => [
    drawFrame(createRectangle(50, 51, 84, 102, 3), createRectangle(50, 43, 70, 70), palette.white),
    fillPath('M33 -5L68 -3L67 6L32 4Z', palette.yellow, 0.92),
    fillPath(
      repeatPath(3, (index) => createHeart(38 + index * 12, 90, 8)),
      palette.coral,
    ),
  ],
  'frame-lace': () => [
    drawFrame(
      createScallop(50, 50, 94, LACE_LOBE_COUNT, 6),
      createCircle(50, 50, 76),
      palette.lavender,
    ),
    fillPath(
      repeatPath(LACE_LOBE_COUNT, (index) =>
        createCircle(...getPolarPoint(50, 50, 45.5, (index * 360) / LACE_LOBE_COUNT), 4.4),
      ),
      palette.white,
    ),
  ],
  'frame-heart': () => [
    drawFrame(
      createHeart(50, 52, 106),
      'M50 86C15 62 4 44 10 28C17 12 38 14 50 39C62 14 83 12 90 28C96 44 85 62 50 86Z',
      palette.pink,
    ),
    strokePath('M3 31Q5 18 17 14', 2, palette.white),
    outlinePath(createSparkle(84, 70, 22), palette.yellow, FRAME_OUTLINE_WIDTH),
  ],
} satisfies ArtworkSet;
