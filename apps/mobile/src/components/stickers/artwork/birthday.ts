import { type ArtworkSet, drawBacking, drawFace, drawHighlight, drawRibbon } from './parts';
import { palette } from '../palette';
import {
  createCircle,
  createEllipse,
  createFlower,
  createHeart,
  createRectangle,
  createScallop,
  createStar,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../paths';
import { fillPath, outlinePath, type Shape, strokePath } from '../shapes';

const PARTY_HAT_PATH = 'M50 20L80 82Q50 96 20 82Z';
const POPPER_PATH = 'M8 92L28 38L62 72Z';
const POUCH_PATH = 'M37 32C4 50 4 92 50 92C96 92 96 50 63 32Z';

function drawCandle(x: number, top: number, color: string): Shape[] {
  const bottom = 92;
  const body = createRectangle(x, (top + bottom) / 2, 16, bottom - top, 4);
  const stripes = repeatPath(3, (index) =>
    transformPath('M-8 6L8 0L8 5L-8 11Z', { x, y: top + 5 + index * 13 }),
  );
  return [
    fillPath(body, color),
    fillPath(stripes, palette.white),
    strokePath(`${body}M${x} ${top}v-8`, 3.5),
    outlinePath(
      transformPath('M0 -29C13 -15 7 -8 0 -8C-7 -8 -13 -15 0 -29Z', { x, y: top }),
      palette.yellow,
      3.5,
    ),
  ];
}

export const BIRTHDAY_ARTWORK = {
  cake: () => [
    outlinePath(createRectangle(50, 68, 72, 40, 8), palette.cream),
    outlinePath(
      'M14 56q0-12 12-12h48q12 0 12 12v4q-9 11-18 0q-9 11-18 0q-9 11-18 0q-9 11-18 0Z',
      palette.pink,
    ),
    outlinePath(createRectangle(50, 35, 10, 18, 2), palette.blue),
    outlinePath('M50 4q12 12 0 16q-12-4 0-16Z', palette.yellow, 3.5),
    strokePath('M6 89h88'),
  ],
  star: () => [
    outlinePath('M50 8l13 26 29 5-21 21 5 29-26-14-26 14 5-29L8 39l29-5Z', palette.yellow),
    ...drawFace(50, 49, palette.coral),
  ],
  balloons: () => [
    drawBacking('M28 40H72L66 66L50 84L32 68Z'),
    strokePath('M32 64Q36 78 50 83Q58 88 52 95M69 58Q64 74 50 83Q42 88 42 94', 3),
    outlinePath('M70 51l4 8h-10Z', palette.blue, 3),
    outlinePath(createEllipse(70, 28, 41, 47, 10), palette.blue),
    outlinePath('M32 58l6 8h-10Z', palette.pink, 3),
    outlinePath(createEllipse(31, 34, 44, 50, -8), palette.pink),
    drawHighlight('M17 30q1-9 9-12M61 18q3-5 8-5'),
  ],
  gift: () => [
    outlinePath(mirrorPath('M50 32C42 4 18 8 23 22C26 31 40 32 50 32Z', 50), palette.coral),
    outlinePath(createRectangle(50, 68, 68, 46, 6), palette.mint),
    fillPath(
      mirrorPath(createCircle(25, 60, 5) + createCircle(34, 70, 5) + createCircle(25, 81, 5), 50),
      palette.white,
    ),
    outlinePath(createRectangle(50, 70, 15, 42), palette.coral, 3.5),
    outlinePath(createRectangle(50, 41, 80, 18, 5), palette.mint),
    outlinePath(createRectangle(50, 41, 19, 18), palette.coral, 3.5),
  ],
  'party-hat': () => [
    fillPath(PARTY_HAT_PATH, palette.lavender),
    fillPath('M39 43L57 35L61 43L33 56ZM27 68L66 52L70 61L21 81Z', palette.white),
    strokePath(PARTY_HAT_PATH),
    outlinePath(
      'M20 78Q50 88 80 78C90 80 86 92 76 89Q70 98 60 92Q50 99 40 92Q30 98 24 89C14 92 10 80 20 78Z',
      palette.pink,
      3.5,
    ),
    outlinePath(createScallop(50, 16, 16, 7, 4), palette.yellow, 3.5),
  ],
  cupcake: () => [
    outlinePath('M20 58L28 89Q29 93 34 93H66Q71 93 72 89L80 58Z', palette.blue),
    strokePath('M37 70l2 15M50 70v15M63 70l-2 15', 3, palette.white),
    outlinePath(
      'M23 42C21 28 36 22 50 22C64 22 79 28 77 42C94 46 88 68 70 62Q60 70 50 63Q40 70 30 62C12 68 6 46 23 42Z',
      palette.palePink,
    ),
    strokePath('M23 42Q42 49 62 41', 3),
    strokePath('M36 34l4-2M70 51l4 2M41 56l4 1', 3, palette.green),
    strokePath('M62 32l4 2M25 54l3-2M56 54l3-3', 3, palette.rose),
    outlinePath(createCircle(50, 16, 17), palette.coral, 3.5),
  ],
  'party-popper': () => [
    drawBacking('M33 18L54 12L80 20L90 51L81 70L60 72L28 40Z'),
    fillPath(POPPER_PATH, palette.yellow),
    fillPath('M22 54L46 78L37 81L19 63ZM15 72L28 85L20 88L12 80Z', palette.coral),
    strokePath(POPPER_PATH),
    outlinePath(createEllipse(45, 55, 48, 16, 45), palette.cream),
    strokePath(
      'M44 50C56 40 42 32 52 24Q57 19 54 12M50 57C62 46 70 60 79 52Q84 48 90 51M57 43L68 32',
      3,
    ),
    outlinePath(createStar(80, 20, 26, 15), palette.pink, 3),
    outlinePath(createCircle(33, 18, 11), palette.mint, 3),
    outlinePath(createCircle(81, 70, 11), palette.blue, 3),
  ],
  crown: () => [
    outlinePath('M19 74L11 34L33 50L50 22L67 50L89 34L81 74Z', palette.yellow),
    outlinePath(createRectangle(50, 78, 68, 13, 6), palette.cream),
    outlinePath(
      mirrorPath(createCircle(11, 30, 12), 50) + createCircle(50, 18, 13),
      palette.pink,
      3.5,
    ),
    outlinePath(createHeart(50, 56, 20), palette.coral, 3),
    fillPath(mirrorPath(createCircle(28, 62, 6), 50), palette.white),
  ],
  'cake-slice': () => [
    outlinePath('M9 52L62 24Q86 28 91 46Z', palette.white),
    fillPath('M9 52L91 46V82L9 88Z', palette.paleYellow),
    fillPath('M9 65L91 59V69L9 75Z', palette.pink),
    strokePath('M9 52L91 46V82L9 88Z'),
    strokePath('M9 65L91 59M9 75L91 69', 2.5),
    outlinePath(
      'M60 10C69 10 77 27 72 34C68 40 52 40 48 34C43 27 51 10 60 10Z',
      palette.coral,
      3.5,
    ),
    fillPath(
      mirrorPath(createEllipse(55, 29, 2.6, 4), 60) + createEllipse(60, 20, 2.6, 4),
      palette.cream,
    ),
  ],
  candles: () => [
    ...drawCandle(23, 46, palette.pink),
    ...drawCandle(50, 36, palette.mint),
    ...drawCandle(77, 46, palette.violet),
  ],
  bunting: () => [
    outlinePath('M7 32L35 41L13 68Z', palette.pink, 3.5),
    outlinePath('M35 41H65L50 75Z', palette.yellow, 3.5),
    outlinePath('M65 41L93 32L87 68Z', palette.mint, 3.5),
    strokePath(mirrorPath('M7 32L4 28', 50), 3.5),
    fillPath(createHeart(50, 52, 12) + mirrorPath(createCircle(18, 47, 7), 50), palette.white),
  ],
  'seaweed-soup': () => [
    strokePath(
      repeatPath(3, (index) => `M${34 + index * 16} 25c-7-7 6-9 0-17`),
      3,
    ),
    outlinePath(createRectangle(50, 87, 34, 11, 4), palette.blue),
    outlinePath('M8 46C8 76 28 86 50 86C72 86 92 76 92 46Z', palette.paleBlue),
    outlinePath(createEllipse(50, 46, 84, 26), palette.paleYellow),
    fillPath(
      repeatPath(
        3,
        (index) =>
          `M${18 + index * 19} ${index === 1 ? 52 : 44}q4-7 12-5q8 2 13-1q0 8-10 8q-9-1-15-2Z`,
      ),
      palette.green,
    ),
    ...drawFace(50, 68),
  ],
  lollipop: () => [
    outlinePath(createRectangle(50, 78, 8, 36, 4), palette.cream, 3.5),
    outlinePath(createCircle(50, 35, 60), palette.pink),
    strokePath(
      'M50 35c5-3 8 5 2 8c-10 4-17-6-12-14c7-11 25-7 27 6c2 16-16 25-29 17c-13-9-10-30 3-37',
      4,
      palette.white,
    ),
    ...drawRibbon(50, 72, palette.mint),
  ],
  'ice-cream': () => [
    outlinePath('M28 56L50 95L72 56Z', palette.tan),
    strokePath('M38 62L58 80M62 62L42 80', 2.5),
    outlinePath(
      'M23 46C16 6 84 6 77 46C88 54 76 66 66 59Q58 67 50 60Q42 67 34 59C24 66 12 54 23 46Z',
      palette.mint,
    ),
    outlinePath(createCircle(55, 12, 14), palette.coral, 3.5),
    ...drawFace(50, 39),
  ],
  'lucky-pouch': () => [
    outlinePath('M38 33L25 13Q33 6 41 12Q50 4 59 12Q67 6 75 13L62 33Z', palette.yellow),
    outlinePath('M45 33L41 12Q50 4 59 12L55 33Z', palette.mint, 3),
    outlinePath(POUCH_PATH, palette.pink),
    outlinePath(createFlower(50, 69, 30), palette.white, 2.5),
    fillPath(createCircle(50, 69, 9), palette.yellow),
    drawHighlight('M22 66q0-9 6-15'),
    ...drawRibbon(50, 34, palette.coral),
  ],
} satisfies ArtworkSet;
