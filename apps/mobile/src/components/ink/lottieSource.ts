import type { AnimationObject } from 'lottie-react-native';

import { INK_BOX_SIZE } from './inkStroke';
import type { GuideStroke } from '../../hangul';

// Property names follow the Lottie format: https://lottie.github.io/lottie-spec/

interface Pen {
  /** As a fraction of the box size. */
  width: number;
  /** #RRGGBB. */
  color: string;
}

interface FrameRange {
  startFrame: number;
  endFrame: number;
}

const FRAME_RATE = 60;
const PAUSE_FRAME_COUNT = 10;
const MIN_STROKE_FRAME_COUNT = 12;
const FRAMES_PER_BOX_LENGTH = 30;

function createConstant(value: unknown): object {
  return { a: 0, k: value };
}

function parseColor(hexColor: string): number[] {
  const channels = [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
  return [...channels, 1];
}

/** Returns consecutive ranges with a pause before each. A longer stroke gets more frames. */
function getFrameRanges(strokes: readonly GuideStroke[]): FrameRange[] {
  let endFrame = 0;
  return strokes.map(({ length }) => {
    const startFrame = endFrame + PAUSE_FRAME_COUNT;
    endFrame = startFrame + MIN_STROKE_FRAME_COUNT + Math.round(length * FRAMES_PER_BOX_LENGTH);
    return { startFrame, endFrame };
  });
}

function createStrokeShapes({ points }: GuideStroke, range: FrameRange, pen: Pen): object[] {
  const vertices = points.map(({ x, y }) => [x * INK_BOX_SIZE, y * INK_BOX_SIZE]);
  const tangents = points.map(() => [0, 0]);
  const easing = { o: { x: [0.35], y: [0] }, i: { x: [0.55], y: [1] } };
  const trimKeyframes = [
    { t: range.startFrame, s: [0], ...easing },
    { t: range.endFrame, s: [100] },
  ];
  const roundCapsAndJoins = { lc: 2, lj: 2 };

  return [
    { ty: 'sh', ks: createConstant({ c: false, v: vertices, i: tangents, o: tangents }) },
    { ty: 'tm', s: createConstant(0), e: { a: 1, k: trimKeyframes }, o: createConstant(0), m: 1 },
    {
      ty: 'st',
      c: createConstant(parseColor(pen.color)),
      o: createConstant(100),
      w: createConstant(pen.width * INK_BOX_SIZE),
      ...roundCapsAndJoins,
    },
  ];
}

/** Returns a Lottie animation that writes strokes one after another. strokes must not be empty. */
export function createLottieSource(strokes: readonly GuideStroke[], pen: Pen): AnimationObject {
  const ranges = getFrameRanges(strokes);
  const frameCount = ranges[ranges.length - 1].endFrame + PAUSE_FRAME_COUNT * 2;

  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: INK_BOX_SIZE,
    h: INK_BOX_SIZE,
    assets: [],
    layers: strokes.map((stroke, index) => ({
      ty: 4,
      nm: `stroke-${stroke.order}`,
      ind: index + 1,
      st: 0,
      ip: ranges[index].startFrame,
      // A layer is hidden at its out point, and the last frame stays on screen.
      op: frameCount + 1,
      ks: {
        a: createConstant([0, 0, 0]),
        p: createConstant([0, 0, 0]),
        s: createConstant([100, 100, 100]),
        r: createConstant(0),
        o: createConstant(100),
      },
      shapes: createStrokeShapes(stroke, ranges[index], pen),
    })),
  };
}
