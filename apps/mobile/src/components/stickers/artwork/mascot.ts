import { type ArtworkSet, drawBacking } from './parts';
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

const {
  D: HEAD_COLOR,
  B: WING_COLOR,
  T: TAIL_COLOR,
  P: CHEEK_COLOR,
  Y: FOOT_COLOR,
} = MASCOT_PALETTE;

const SPRITE_PLACEMENT = { x: 4.5, y: 15, pixelSize: 3.5 };
const BODY_PATH = 'M52 21C69 21 77 33 77 50C77 72 68 83 51 83C34 83 24 73 26 54C27 35 34 21 52 21Z';
const BELLY_PATH = 'M44 60Q60 50 77 56C75 74 66 83 51 83Q34 83 28 70Z';

function drawPixelMascot(pose: MascotPose): Shape[] {
  const spritePaths = getSpritePaths(MASCOT_SPRITES[pose], SPRITE_PLACEMENT);
  // The die-cut border follows stroked shapes only.
  const silhouette = strokePath(spritePaths.map(({ path }) => path).join(''), 1, palette.white);
  return [silhouette, ...spritePaths.map(({ path, color }) => fillPath(path, color))];
}

/** Returns the magpie in the outlined style of the other stickers, facing right. */
function drawMagpie(eyes: 'open' | 'smiling'): Shape[] {
  const faceX = 57;
  const openEyes = [
    fillPath(mirrorPath(createCircle(47, 39, 10), faceX), palette.white),
    fillPath(mirrorPath(createCircle(47.6, 39.3, 6.6), faceX), palette.ink),
  ];
  const smilingEyes = [strokePath(mirrorPath('M43 41Q47 35 51 41', faceX), 2.8, palette.white)];
  return [
    outlinePath('M32 62L17 29Q9 26 8 34L26 68Z', WING_COLOR, 3.5),
    outlinePath('M32 66L9 42Q2 44 4 51L30 75Z', TAIL_COLOR, 3.5),
    strokePath('M44 83V93M39 93H49M59 83V93M54 93H64', 3.5, FOOT_COLOR),
    fillPath(BODY_PATH, HEAD_COLOR),
    fillPath(BELLY_PATH, palette.white),
    strokePath(BODY_PATH),
    outlinePath('M36 53C52 53 52 76 22 74Q23 56 36 53Z', WING_COLOR, 3),
    outlinePath('M36 53Q45 53 46 62Q36 65 28 58Q31 54 36 53Z', palette.white, 2.5),
    ...(eyes === 'open' ? openEyes : smilingEyes),
    fillPath(createEllipse(41, 47, 8, 5) + createEllipse(71, 47, 6.5, 5), CHEEK_COLOR),
    outlinePath('M52 45Q58 40 64 45L59 52Z', palette.yellow, 2),
  ];
}

export const MASCOT_ARTWORK = {
  'mascot-heart': () => [
    ...drawMagpie('smiling'),
    outlinePath(createHeart(76, 70, 36, 14), palette.coral, 3.5),
    outlinePath(createHeart(82, 19, 20, 18), palette.pink, 3),
  ],
  'mascot-party': () => [
    ...drawMagpie('smiling'),
    outlinePath('M49 7L64 24Q53 31 39 27Z', palette.pink, 3.5),
    outlinePath(createCircle(49, 6, 9), palette.yellow, 3),
    strokePath('M85 66V58', 3),
    outlinePath('M85 46q8 10 0 12q-8-2 0-12Z', palette.yellow, 2.5),
    outlinePath(createRectangle(81, 76, 30, 20, 4), palette.cream, 3),
    outlinePath(`M66 72q0-7 6-7H90q6 0 6 7${'q-5 7-10 0'.repeat(3)}Z`, palette.pink, 3),
  ],
  'mascot-light-stick': () => [
    drawBacking(createRectangle(76, 40, 16, 40)),
    outlinePath('M83 30L90 31L85 64L78 63Z', palette.white, 3),
    outlinePath(createCircle(85, 19, 23), palette.lavender, 3.5),
    fillPath(createHeart(85, 20, 12, 8), palette.white),
    outlinePath(createEllipse(80, 62, 22, 13, -30), WING_COLOR, 3),
    ...drawMagpie('open'),
  ],
  'mascot-letter': () => [
    ...drawMagpie('open'),
    outlinePath(createRectangle(76, 68, 38, 26, 3), palette.cream, 3),
    strokePath('M58 57L76 70L94 57', 2.5),
    outlinePath(createHeart(76, 70, 12), palette.coral, 2),
    outlinePath(createFlower(36, 22, 25), palette.pink, 3),
    fillPath(createCircle(36, 22, 8), palette.cream),
  ],
  'mascot-headphones': () => [
    outlinePath(createRectangle(79, 41, 12, 20, 6), palette.pink, 3),
    ...drawMagpie('smiling'),
    outlinePath('M27 34C28 5 78 5 81 32H75C70 14 36 14 34 34Z', palette.pink, 3),
    outlinePath(createRectangle(29, 40, 14, 22, 7), palette.pink, 3),
    outlinePath(createSparkle(87, 68, 17), palette.yellow, 2.5),
  ],
  'mascot-standing': () => drawPixelMascot('standing'),
  'mascot-flying': () => drawPixelMascot('flying'),
  'mascot-cheering': () => drawPixelMascot('cheering'),
  'mascot-sleeping': () => drawPixelMascot('sleeping'),
  'mascot-puzzled': () => drawPixelMascot('puzzled'),
} satisfies ArtworkSet;
