import { type ArtworkSet, drawHighlight } from './parts';
import { palette } from '../palette';
import {
  createCircle,
  createFlower,
  createHeart,
  createRectangle,
  createScallop,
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
    outlinePath(createHeart(50, 45, 36), palette.coral, 3),
    strokePath(
      repeatPath(3, (index) => `M56 ${64 + index * 6}q5-4 10 0t10 0t10 0t8 -1`),
      2,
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
    outlinePath(createScallop(50, 50, 76, 9, 7), palette.coral),
    outlinePath(createCircle(50, 50, 54), palette.red, 3),
    outlinePath(createHeart(50, 52, 30), palette.pink, 3),
    drawHighlight('M20 34q4-8 11-13'),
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
