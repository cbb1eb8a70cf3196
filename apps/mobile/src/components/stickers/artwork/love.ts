import { type ArtworkSet, drawBacking, drawFace, drawHighlight, drawRibbon } from './parts';
import { palette } from '../palette';
import {
  createCircle,
  createCloud,
  createEllipse,
  createFlower,
  createHeart,
  createRectangle,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../paths';
import { fillPath, outlinePath, strokePath } from '../shapes';

export const LOVE_ARTWORK = {
  heart: () => [
    outlinePath(createHeart(50, 52, 82), palette.coral),
    drawHighlight('M22 33q3-7 10-7'),
  ],
  bow: () => [
    outlinePath('M45 52L26 88l14-3 6 8 4-36 4 36 6-8 14 3-19-36', palette.pink),
    outlinePath(
      'M48 44C30 14 6 18 7 42s24 26 41 6ZM52 44C70 14 94 18 93 42S69 68 52 48Z',
      palette.pink,
    ),
    strokePath(mirrorPath('M41 43L30 39M41 48L32 50', 50), 2.5),
    outlinePath(createRectangle(50, 45, 18, 20, 8), palette.coral),
    drawHighlight('M15 38q1-7 7-8'),
  ],
  flower: () => [
    outlinePath(
      'M35 29C30 0 70 0 65 29C92 16 104 54 75 58C96 80 64 102 50 76C36 102 4 80 25 58C-4 54 8 16 35 29Z',
      palette.white,
    ),
    outlinePath(createCircle(50, 49, 26), palette.yellow),
  ],
  cloud: () => [outlinePath(createCloud(50, 53, 85), palette.paleBlue), ...drawFace(50, 56)],
  envelope: () => [
    outlinePath(createRectangle(50, 51, 84, 58, 8), palette.cream),
    strokePath('M10 26l40 30 40-30'),
    outlinePath(createHeart(50, 57, 26), palette.coral, 3),
  ],
  'finger-heart': () => [
    drawBacking(createRectangle(49, 28, 40, 28)),
    outlinePath('M52 64L30 42C23 34 34 24 42 32L66 56Z', palette.peach, 3.5),
    outlinePath(
      'M50 54L68 53C77 53 78 64 70 65C79 66 78 76 69 76C76 78 73 86 66 86L61 89H40Z',
      palette.peach,
      3.5,
    ),
    strokePath('M70 65H58M69 76H57', 2.8),
    outlinePath(
      'M37 88C26 80 28 68 35 58L54 33C61 25 72 33 66 42L52 62Q52 72 46 76',
      palette.peach,
      3.5,
    ),
    fillPath(createEllipse(58, 39, 6, 8, 35), palette.pink),
    outlinePath(createRectangle(49, 90, 34, 10, 4), palette.lavender, 3.5),
    outlinePath(createHeart(48, 14, 24), palette.coral, 3.5),
    strokePath(mirrorPath('M28 10L22 7M28 19L22 20', 48), 3),
  ],
  'two-hearts': () => [
    outlinePath(createHeart(39, 42, 66, -14), palette.pink),
    drawHighlight('M15 35q0-7 7-9'),
    outlinePath(createHeart(69, 66, 48, 16), palette.lavender),
    drawHighlight('M56 55q2-3 6-3'),
  ],
  'winged-heart': () => [
    drawBacking(createEllipse(50, 34, 44, 24)),
    outlinePath(
      mirrorPath('M32 42C26 30 14 30 5 25C2 35 5 42 11 45C7 52 13 58 20 57C20 65 30 66 36 62Z', 50),
      palette.paleBlue,
      3.5,
    ),
    strokePath(mirrorPath('M11 45L19 47M20 57L25 55', 50), 2.5),
    outlinePath(createHeart(50, 58, 50), palette.rose),
    drawHighlight('M33 49q1-4 5-4'),
    {
      ...outlinePath(
        createEllipse(50, 23, 32, 14) + createEllipse(50, 23, 15, 1),
        palette.yellow,
        2.5,
      ),
      fillRule: 'evenodd',
    },
  ],
  cherries: () => [
    drawBacking('M29 60L56 16L71 74Z'),
    strokePath('M29 56Q38 30 56 16Q58 40 70 60'),
    outlinePath('M56 16C64 2 82 4 90 14C80 28 64 27 56 16Z', palette.mint),
    outlinePath(createCircle(28, 69, 39), palette.coral),
    outlinePath(createCircle(71, 74, 39), palette.coral),
    drawHighlight('M17 67q1-7 7-9M60 72q1-7 7-9'),
  ],
  strawberry: () => [
    outlinePath(
      'M50 26C70 18 88 28 86 48C84 70 64 93 50 93C36 93 16 70 14 48C12 28 30 18 50 26Z',
      palette.coral,
    ),
    strokePath('M50 20Q49 11 55 6'),
    outlinePath(
      'M50 19Q36 10 24 20Q30 26 37 26Q33 32 35 38Q45 37 50 30Q55 37 65 38Q67 32 63 26Q70 26 76 20Q64 10 50 19Z',
      palette.mint,
      3.5,
    ),
    fillPath(
      mirrorPath(createEllipse(25, 44, 3.4, 6) + createEllipse(39, 74, 3.4, 6), 50) +
        createEllipse(50, 82, 3.4, 6) +
        createEllipse(50, 43, 3.4, 6),
      palette.cream,
    ),
    ...drawFace(50, 54),
  ],
  tulip: () => [
    drawBacking(createRectangle(50, 64, 40, 24)),
    strokePath('M50 54V93'),
    outlinePath(mirrorPath('M50 93C30 93 19 80 18 62C36 63 48 75 50 93Z', 50), palette.mint),
    outlinePath('M36 24Q41 12 50 6Q59 12 64 24L50 44Z', palette.rose),
    outlinePath('M75 13C82 42 70 58 50 58C34 50 46 20 75 13Z', palette.pink),
    outlinePath('M25 13C18 42 30 58 50 58C66 50 54 20 25 13Z', palette.pink),
    drawHighlight('M31 25q-1 7 1 13'),
  ],
  bouquet: () => [
    outlinePath(mirrorPath('M28 36C14 34 9 24 10 15C22 15 31 23 28 36Z', 50), palette.mint, 3),
    outlinePath('M13 44L50 26L87 44L56 76L65 94H35L44 76Z', palette.mint, 3.5),
    outlinePath(createFlower(50, 21, 33), palette.yellow, 3),
    outlinePath(createFlower(34, 39, 33, 20), palette.pink, 3),
    outlinePath(createFlower(66, 39, 33, -20), palette.white, 3),
    outlinePath(mirrorPath(createCircle(34, 39, 9), 50), palette.yellow, 2.5),
    outlinePath(createCircle(50, 21, 9), palette.coral, 2.5),
    outlinePath('M87 44L56 76H44L42 59Z', palette.violet, 3.5),
    outlinePath('M13 44L60 62L56 76H44Z', palette.lavender, 3.5),
    ...drawRibbon(50, 76, palette.coral),
  ],
  clover: () => [
    strokePath('M50 48Q48 80 60 94'),
    outlinePath(
      repeatPath(4, (index) =>
        transformPath('M0 0C-34 -26 -14 -50 0 -34C14 -50 34 -26 0 0Z', {
          x: 50,
          y: 46,
          scale: 1.1,
          rotation: 45 + index * 90,
        }),
      ),
      palette.mint,
      3.5,
    ),
    fillPath(
      repeatPath(4, (index) =>
        transformPath(createHeart(0, -21, 15), { x: 50, y: 46, rotation: 45 + index * 90 }),
      ),
      palette.paleMint,
    ),
  ],
  rainbow: () => [
    drawBacking(createRectangle(50, 66, 30, 34)),
    outlinePath('M10 64C10 6 90 6 90 64H79C79 21 21 21 21 64Z', palette.coral, 3.5),
    outlinePath('M21 64C21 21 79 21 79 64H69C69 35 31 35 31 64Z', palette.yellow, 3.5),
    outlinePath('M31 64C31 35 69 35 69 64H59C59 49 41 49 41 64Z', palette.blue, 3.5),
    outlinePath(mirrorPath(createCloud(24, 70, 39), 50), palette.white, 3.5),
  ],
  'teddy-bear': () => [
    outlinePath(mirrorPath(createCircle(24, 20, 25), 50), palette.tan),
    fillPath(mirrorPath(createCircle(24, 20, 11), 50), palette.pink),
    outlinePath(createEllipse(50, 44, 74, 60), palette.tan),
    fillPath(createEllipse(50, 48, 23, 18), palette.cream),
    fillPath(mirrorPath(createEllipse(26, 50, 10, 6), 50), palette.coral),
    fillPath(
      mirrorPath(createCircle(34, 40, 6.4), 50) + createEllipse(50, 44, 8, 5.5),
      palette.ink,
    ),
    strokePath(mirrorPath('M50 46Q49 53 45 51', 50), 2.2),
    outlinePath(createHeart(50, 78, 40), palette.coral),
    outlinePath(mirrorPath(createEllipse(28, 77, 18, 14, 25), 50), palette.tan, 3.5),
  ],
} satisfies ArtworkSet;
