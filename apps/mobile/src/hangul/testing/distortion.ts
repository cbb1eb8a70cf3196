import fc from 'fast-check';

import { getBounds, interpolate, type Point } from '../geometry';

interface Distortion {
  scaleX: number;
  scaleY: number;
  shiftX: number;
  shiftY: number;
  rotationDegrees: number;
  /** Offsets that are added to consecutive points, cyclically. */
  jitter: Point[];
}

export interface DistortionRange {
  minScale: number;
  maxScale: number;
  maxShift: number;
  maxRotationDegrees: number;
  maxJitter: number;
}

export const NO_DISTORTION: Distortion = {
  scaleX: 1,
  scaleY: 1,
  shiftX: 0,
  shiftY: 0,
  rotationDegrees: 0,
  jitter: [{ x: 0, y: 0 }],
};

/** How much one jamo of a handwritten syllable differs from its slot. */
export const JAMO_DISTORTION_RANGE: DistortionRange = {
  minScale: 0.8,
  maxScale: 1.15,
  maxShift: 0.04,
  maxRotationDegrees: 4,
  maxJitter: 0,
};

const UNIFORM_STEP_COUNT = 1000;
const JITTER_OFFSET_COUNT = 61;

// fc.double is uniform over the representable values, nearly all of which are close to 0.
function createUniformArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .noBias(fc.nat(UNIFORM_STEP_COUNT))
    .map((step) => interpolate(min, max, step / UNIFORM_STEP_COUNT));
}

export function createDistortionArbitrary(range: DistortionRange): fc.Arbitrary<Distortion> {
  const scale = createUniformArbitrary(range.minScale, range.maxScale);
  const shift = createUniformArbitrary(-range.maxShift, range.maxShift);
  const offset = createUniformArbitrary(-range.maxJitter, range.maxJitter);
  return fc.record({
    scaleX: scale,
    scaleY: scale,
    shiftX: shift,
    shiftY: shift,
    rotationDegrees: createUniformArbitrary(-range.maxRotationDegrees, range.maxRotationDegrees),
    jitter: fc.array(fc.record({ x: offset, y: offset }), {
      minLength: JITTER_OFFSET_COUNT,
      maxLength: JITTER_OFFSET_COUNT,
    }),
  });
}

/** Scales and rotates strokes about the centre of their bounds, then shifts and jitters them. */
export function distortStrokes(strokes: Point[][], distortion: Distortion): Point[][] {
  const { scaleX, scaleY, shiftX, shiftY, rotationDegrees, jitter } = distortion;
  const { left, top, right, bottom } = getBounds(strokes.flat());
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  let pointIndex = 0;
  return strokes.map((stroke) =>
    stroke.map((point) => {
      const x = (point.x - center.x) * scaleX;
      const y = (point.y - center.y) * scaleY;
      const offset = jitter[pointIndex++ % jitter.length];
      return {
        x: center.x + x * cosine - y * sine + shiftX + offset.x,
        y: center.y + x * sine + y * cosine + shiftY + offset.y,
      };
    }),
  );
}
