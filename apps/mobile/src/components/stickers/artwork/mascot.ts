import type { ArtworkSet } from './parts';
import { MASCOT_PALETTE, MASCOT_SPRITES, type MascotPose } from '../../pixel/mascotSprites';
import { getSpritePaths } from '../../pixel/sprite';
import { palette } from '../palette';
import {
  createCircle,
  createEllipse,
  createFlower,
  createHeart,
  createRectangle,
  createSparkle,
  mirrorPath,
} from '../paths';
import { fillPath, outlinePath, type Shape, strokePath } from '../shapes';

const { D: HEAD_COLOR, B: WING_COLOR, T: TAIL_COLOR, P: CHEEK_COLOR } = MASCOT_PALETTE;

const SPRITE_PLACEMENT = { x: 4.5, y: 15, pixelSize: 3.5 };
const BODY_PATH = 'M50 22C72 22 81 38 81 58C81 79 68 88 50 88C32 88 19 79 19 58C19 38 28 22 50 22Z';
const FOLDED_WING_PATH = 'M19 58C28 56 37 66 37 74C28 79 16 72 19 58Z';
const RAISED_WING_PATH = 'M23 68C10 67 4 55 5 44C16 45 25 54 23 68Z';

function drawPixelMascot(pose: MascotPose): Shape[] {
  const spritePaths = getSpritePaths(MASCOT_SPRITES[pose], SPRITE_PLACEMENT);
  // The die-cut border follows stroked shapes only.
  const silhouette = strokePath(spritePaths.map(({ path }) => path).join(''), 1, palette.white);
  return [silhouette, ...spritePaths.map(({ path, color }) => fillPath(path, color))];
}

/** Returns the magpie from the front, without wings. */
function drawMagpie(eyes: 'open' | 'smiling'): Shape[] {
  const openEyes = [
    fillPath(mirrorPath(createCircle(37, 43, 11), 50), palette.white),
    fillPath(mirrorPath(createCircle(38, 43.5, 6.5), 50), palette.ink),
  ];
  const smilingEyes = [strokePath(mirrorPath('M32 45Q37 38 42 45', 50), 3, palette.white)];
  return [
    outlinePath('M28 72L7 77Q8 85 15 88L34 82Z', TAIL_COLOR, 3.5),
    outlinePath(mirrorPath(createEllipse(40, 90, 14, 8), 50), palette.yellow, 3),
    fillPath(BODY_PATH, HEAD_COLOR),
    fillPath('M22 73C28 54 72 54 78 73C72 93 28 93 22 73Z', palette.white),
    strokePath(BODY_PATH),
    ...(eyes === 'open' ? openEyes : smilingEyes),
    fillPath(mirrorPath(createEllipse(29, 52, 9, 5.5), 50), CHEEK_COLOR),
    outlinePath('M43 49Q50 43 57 49L50 56Z', palette.yellow, 2),
  ];
}

function drawWings(leftWingPath: string): Shape {
  return outlinePath(mirrorPath(leftWingPath, 50), WING_COLOR, 3.5);
}

export const MASCOT_ARTWORK = {
  'mascot-heart': () => [
    ...drawMagpie('smiling'),
    outlinePath(createHeart(50, 74, 35), palette.coral, 3.5),
    drawWings(FOLDED_WING_PATH),
    outlinePath(createHeart(81, 17, 20, 18) + createHeart(20, 17, 14, -18), palette.pink, 3),
  ],
  'mascot-party': () => [
    ...drawMagpie('smiling'),
    drawWings(RAISED_WING_PATH),
    outlinePath('M53 7L65 27Q51 33 37 26Z', palette.pink, 3.5),
    outlinePath(createCircle(53, 7, 9), palette.yellow, 3),
    outlinePath(mirrorPath('M50 67L39 61L39 73Z', 50), palette.coral, 2.5),
    outlinePath(createSparkle(17, 22, 17) + createSparkle(84, 22, 17), palette.yellow, 2.5),
  ],
  'mascot-light-stick': () => [
    ...drawMagpie('open'),
    outlinePath(mirrorPath('M11 28L18 27L22 58L15 59Z', 50), palette.white, 3),
    outlinePath(mirrorPath(createCircle(15, 19, 23), 50), palette.lavender, 3.5),
    fillPath(mirrorPath(createHeart(15, 20, 12), 50), palette.white),
    drawWings('M25 71C12 71 8 60 12 50C22 50 29 58 25 71Z'),
  ],
  'mascot-letter': () => [
    ...drawMagpie('open'),
    outlinePath(createRectangle(50, 73, 40, 25, 3), palette.cream, 3),
    strokePath('M31 62L50 75L69 62', 2.5),
    outlinePath(createHeart(50, 75, 12), palette.coral, 2),
    drawWings(FOLDED_WING_PATH),
    outlinePath(createFlower(70, 24, 26), palette.pink, 3),
    fillPath(createCircle(70, 24, 8), palette.cream),
  ],
  'mascot-headphones': () => [
    ...drawMagpie('smiling'),
    drawWings(FOLDED_WING_PATH),
    outlinePath('M14 42C12 2 88 2 86 42H79C78 13 22 13 21 42Z', palette.pink, 3.5),
    outlinePath(mirrorPath(createRectangle(16, 46, 15, 25, 7.5), 50), palette.pink, 3.5),
  ],
  'mascot-standing': () => drawPixelMascot('standing'),
  'mascot-flying': () => drawPixelMascot('flying'),
  'mascot-cheering': () => drawPixelMascot('cheering'),
  'mascot-sleeping': () => drawPixelMascot('sleeping'),
  'mascot-puzzled': () => drawPixelMascot('puzzled'),
} satisfies ArtworkSet;
