import { type ArtworkSet, drawBacking } from './parts';
import { getGuideStrokes } from '../../../hangul/guide';
import { palette } from '../palette';
import {
  createCircle,
  createFlower,
  createHeart,
  createPolyline,
  createRectangle,
  createScallop,
  createSparkle,
  createStar,
  getPolarPoint,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../paths';
import { fillPath, outlinePath, type Shape, strokePath } from '../shapes';

/** As fractions of the syllable size. Guides have their own margin, so boxes may overlap. */
const SYLLABLE_ADVANCE = 0.94;
const LINE_ADVANCE = 0.98;
const PEN_WIDTH = 0.092;

/** Keeps the strokes of a large, dense syllable such as 꽃 apart. */
const MAX_STROKE_WIDTH = 2.8;

/** Returns lines of Hangul syllables as one stroked path, centred on (50, centerY). */
function drawLettering(lines: readonly string[], syllableSize: number, centerY: number): Shape {
  const strokePaths = lines.flatMap((line, lineIndex) =>
    [...line].flatMap((syllable, syllableIndex) => {
      const columnOffset = (syllableIndex - (line.length - 1) / 2) * SYLLABLE_ADVANCE;
      const lineOffset = (lineIndex - (lines.length - 1) / 2) * LINE_ADVANCE;
      const x = 50 + (columnOffset - 0.5) * syllableSize;
      const y = centerY + (lineOffset - 0.5) * syllableSize;
      return getGuideStrokes(syllable).map(({ path }) =>
        transformPath(path, { x, y, scale: syllableSize }),
      );
    }),
  );
  return strokePath(strokePaths.join(''), Math.min(syllableSize * PEN_WIDTH, MAX_STROKE_WIDTH));
}

function createBurst(spikeCount: number, innerRadius: number, outerRadius: number): string {
  const points = Array.from({ length: spikeCount * 2 }, (_value, index) =>
    getPolarPoint(50, 50, index % 2 === 0 ? outerRadius : innerRadius, (index * 180) / spikeCount),
  );
  return `${createPolyline(points)}Z`;
}

export const WORD_ARTWORK = {
  'word-congratulations': () => [
    outlinePath(createScallop(50, 50, 82, 14, 6), palette.yellow),
    fillPath(createCircle(50, 50, 73), palette.cream),
    drawLettering(['축하', '해요'], 28, 50),
  ],
  'word-love': () => [
    outlinePath(
      'M50 92C8 72 -2 44 7 25C15 8 39 7 50 19C61 7 85 8 93 25C102 44 92 72 50 92Z',
      palette.pink,
    ),
    drawLettering(['사랑', '해요'], 26, 48),
  ],
  'word-thanks': () => [
    outlinePath(createScallop(50, 50, 78, 10, 9), palette.paleMint),
    drawLettering(['감사', '해요'], 27, 50),
    outlinePath(createFlower(85, 16, 24), palette.white, 3),
    fillPath(createCircle(85, 16, 8), palette.yellow),
  ],
  'word-fighting': () => [
    outlinePath(
      'M16 24H84q12 0 12 12V58q0 12-12 12H42L24 85L27 70H16q-12 0-12-12V36q0-12 12-12Z',
      palette.yellow,
    ),
    drawLettering(['화이팅'], 28, 47),
    strokePath('M66 15l-1-7M77 15l3-7M87 18l6-5', 3.5),
  ],
  'word-best': () => [
    outlinePath(mirrorPath('M32 64L19 88L32 87L38 96L50 72Z', 50), palette.coral),
    outlinePath(createScallop(50, 43, 70, 16, 4.5), palette.paleYellow),
    drawLettering(['최고'], 30, 45),
    fillPath(createStar(50, 21, 13) + mirrorPath(createStar(37, 24, 8), 50), palette.coral),
  ],
  'word-cheering': () => [
    outlinePath(
      'M50 7C78 7 95 23 95 46C95 58 90 68 82 75L88 93L66 83Q58 85 50 85C22 85 5 69 5 46C5 23 22 7 50 7Z',
      palette.lavender,
    ),
    drawLettering(['응원', '해요'], 30, 46),
    fillPath(mirrorPath(createSparkle(14.5, 46, 9), 50), palette.white),
  ],
  'word-miss-you': () => [
    outlinePath(
      transformPath(createScallop(0, 0, 78, 9, 9), { x: 50, y: 44, scaleY: 0.85 }),
      palette.paleBlue,
    ),
    outlinePath(createHeart(19, 83, 20, -15), palette.pink, 3),
    drawLettering(['보고', '싶어요'], 23, 40),
  ],
  'word-amazing': () => [
    outlinePath(createBurst(12, 37, 46), palette.coral),
    drawLettering(['대박'], 31, 50),
  ],
  'word-birthday': () => [
    outlinePath(createRectangle(50, 62, 92, 60, 11), palette.cream),
    outlinePath(`M4 41q0-11 11-11H85q11 0 11 11${'q-5.75 7-11.5 0'.repeat(8)}Z`, palette.pink, 3),
    strokePath(repeatPath(3, (index) => `M${32 + index * 18} 29v-10`)),
    outlinePath(
      repeatPath(3, (index) => `M${32 + index * 18} 5q10 11 0 14q-10-3 0-14Z`),
      palette.yellow,
      3,
    ),
    drawLettering(['생일', '축하해요'], 20.5, 67),
  ],
  'word-bias': () => [
    outlinePath('M33 38L29 13L41 22L50 7L59 22L71 13L67 38Z', palette.yellow, 3.5),
    outlinePath(createRectangle(50, 60, 88, 50, 22), palette.palePink),
    drawLettering(['최애'], 37, 60),
  ],
  'word-cute': () => [
    outlinePath(mirrorPath('M26 40C12 2 48 2 44 40Z', 50), palette.white),
    fillPath(mirrorPath('M32 38C24 13 41 13 38 38Z', 50), palette.pink),
    outlinePath(createRectangle(50, 59, 92, 46, 18), palette.white),
    drawLettering(['귀여워요'], 21.5, 56),
    fillPath(
      repeatPath(3, (index) => createHeart(39 + index * 11, 73, 8)),
      palette.rose,
    ),
  ],
  'word-cool': () => [
    outlinePath(createRectangle(50, 52, 76, 76, 20), palette.blue),
    drawLettering(['멋있', '어요'], 29, 52),
    outlinePath(createSparkle(84, 17, 24) + createSparkle(14, 85, 19), palette.yellow, 3),
  ],
  'word-happy': () => [
    drawBacking(createCircle(50, 50, 100)),
    strokePath(
      repeatPath(12, (index) =>
        transformPath('M0 -42.5L0 -46', { x: 50, y: 50, rotation: index * 30 }),
      ),
      4,
      palette.coral,
    ),
    outlinePath(createCircle(50, 50, 73), palette.peach),
    drawLettering(['행복', '해요'], 26, 50),
  ],
  'word-stay-healthy': () => [
    outlinePath('M8 16H92V78L80 90H8Z', palette.paleYellow),
    outlinePath('M92 78H80V90Z', palette.yellow, 3),
    outlinePath('M33 8L68 6L67 20L32 22Z', palette.mint, 3),
    drawLettering(['건강', '하세요'], 25, 51),
  ],
  'word-flower-path': () => [
    outlinePath(createRectangle(50, 46, 88, 58, 24), palette.mint),
    drawLettering(['꽃길'], 37, 42),
    outlinePath(mirrorPath(createFlower(23, 74, 24, 20), 50), palette.pink, 3),
    outlinePath(createFlower(50, 78, 26), palette.white, 3),
    fillPath(mirrorPath(createCircle(23, 74, 8), 50), palette.cream),
    fillPath(createCircle(50, 78, 9), palette.yellow),
  ],
} satisfies ArtworkSet;
