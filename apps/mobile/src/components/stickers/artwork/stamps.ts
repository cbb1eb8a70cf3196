import { type ArtworkSet, drawHighlight } from './parts';
import { palette } from '../palette';
import {
  createCircle,
  createFlower,
  createHeart,
  createRectangle,
  mirrorPath,
  repeatPath,
} from '../paths';
import { fillPath, outlinePath, type Shape, strokePath } from '../shapes';

const PERFORATED_EDGE_PATH = [
  'M14 7.5',
  `${'h7c0 4.5 6 4.5 6 0'.repeat(5)}h7`,
  `${'v7c-4.5 0 -4.5 6 0 6'.repeat(6)}v7`,
  `${'h-7c0 -4.5 -6 -4.5 -6 0'.repeat(5)}h-7`,
  `${'v-7c4.5 0 4.5 -6 0 -6'.repeat(6)}Z`,
].join('');

function drawPostageStamp(color: string): Shape[] {
  return [
    outlinePath(PERFORATED_EDGE_PATH, palette.paper, 3),
    outlinePath(createRectangle(50, 50, 52, 65, 2), color, 2.5),
  ];
}

export const STAMP_ARTWORK = {
  'stamp-heart': () => [
    ...drawPostageStamp(palette.palePink),
    outlinePath(createHeart(50, 43, 36), palette.coral, 3),
    strokePath(
      repeatPath(2, (index) => `M32 ${67 + index * 7}${'q4.5-4 9 0q4.5 4 9 0'.repeat(2)}`),
      2,
      palette.rose,
    ),
  ],
  'stamp-flower': () => [
    ...drawPostageStamp(palette.blue),
    strokePath('M50 52V76', 3),
    outlinePath(mirrorPath('M50 75Q36 76 34 63Q47 62 50 75Z', 50), palette.mint, 2.5),
    outlinePath(createFlower(50, 41, 34), palette.white, 3),
    outlinePath(createCircle(50, 41, 10), palette.yellow, 2.5),
  ],
  'wax-seal': () => [
    outlinePath(
      'M48 9C60 4 68 13 76 17C88 22 87 34 91 44C97 57 87 65 83 74C78 87 66 86 56 91C43 96 36 86 26 83C13 79 14 66 10 57C4 44 13 37 16 27C21 13 37 13 48 9Z',
      palette.coral,
    ),
    outlinePath(createCircle(50, 50, 54), palette.red, 3),
    outlinePath(createHeart(50, 52, 30), palette.pink, 3),
    drawHighlight('M21 35q3-9 11-13'),
  ],
  'gift-tag': () => [
    outlinePath('M38 22H62L76 38V88q0 6-6 6H30q-6 0-6-6V38Z', palette.cream),
    fillPath(
      repeatPath(5, (index) => createCircle(34 + index * 8, 85, 3.5)),
      palette.green,
    ),
    outlinePath(createCircle(50, 35, 10), palette.white, 3),
    strokePath('M50 33C38 16 44 4 53 5C64 7 56 18 53 22', 3),
    outlinePath(createHeart(50, 63, 32), palette.pink, 3),
  ],
} satisfies ArtworkSet;
