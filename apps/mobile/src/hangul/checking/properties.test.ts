import fc from 'fast-check';

import type { Point } from '../geometry';
import { getGuideStrokes } from '../guide';
import { checkAttempt } from './blankCheck';
import { checkTraceProgress } from './traceCheck';
import { ALL_JAMO } from '../jamo';
import { ALL_SYLLABLES, getNeighborSyllables } from '../testing/characters';
import {
  createDistortionArbitrary,
  type DistortionRange,
  distortStrokes,
  JAMO_DISTORTION_RANGE,
} from '../testing/distortion';
import { getReversedVariants, getSwappedVariants, traceGuide } from '../testing/strokes';

const PARAMETERS = { seed: 1443, numRuns: 250 };

const FREEHAND_RANGE: DistortionRange = {
  minScale: 0.6,
  maxScale: 1,
  maxShift: 0.15,
  maxRotationDegrees: 5,
  maxJitter: 0.008,
};
const TRACING_RANGE: DistortionRange = {
  minScale: 0.97,
  maxScale: 1.03,
  maxShift: 0.02,
  maxRotationDegrees: 1,
  maxJitter: 0.008,
};

const syllableArbitrary = fc
  .noBias(fc.nat(ALL_SYLLABLES.length - 1))
  .map((index) => ALL_SYLLABLES[index]);
const characterArbitrary = fc.oneof(fc.constantFrom(...ALL_JAMO), syllableArbitrary);

function passesBlankCheck(character: string, strokes: Point[][]): boolean {
  return checkAttempt(character, strokes).passed;
}

function passesTraceCheck(character: string, strokes: Point[][]): boolean {
  return checkTraceProgress(character, strokes).status === 'passed';
}

describe.each([
  ['blank', FREEHAND_RANGE, passesBlankCheck],
  ['trace', TRACING_RANGE, passesTraceCheck],
])('a scaled, shifted and jittered guide on the %s canvas', (_canvas, range, passesCheck) => {
  const distortionArbitrary = createDistortionArbitrary(range);

  it('passes', () => {
    fc.assert(
      fc.property(characterArbitrary, distortionArbitrary, (character, distortion) => {
        expect(passesCheck(character, distortStrokes(traceGuide(character), distortion))).toBe(
          true,
        );
      }),
      PARAMETERS,
    );
  });

  it.each([
    ['one stroke is reversed', getReversedVariants],
    ['two strokes are swapped', getSwappedVariants],
  ])('fails when %s', (_mistake, getVariants) => {
    fc.assert(
      fc.property(
        characterArbitrary,
        distortionArbitrary,
        fc.nat(),
        (character, distortion, index) => {
          const variants = getVariants(distortStrokes(traceGuide(character), distortion));
          fc.pre(variants.length > 0);

          expect(passesCheck(character, variants[index % variants.length])).toBe(false);
        },
      ),
      PARAMETERS,
    );
  });
});

describe('a syllable on the blank canvas', () => {
  it('passes when each jamo has its own size and position', () => {
    const distortionArbitrary = createDistortionArbitrary(JAMO_DISTORTION_RANGE);
    const distortionsArbitrary = fc.array(distortionArbitrary, { minLength: 3, maxLength: 3 });

    fc.assert(
      fc.property(syllableArbitrary, distortionsArbitrary, (syllable, distortions) => {
        const strokes = distortions.flatMap((distortion, jamoIndex) => {
          const guide = getGuideStrokes(syllable).filter(
            (stroke) => stroke.jamoIndex === jamoIndex,
          );
          return distortStrokes(
            guide.map(({ points }) => points),
            distortion,
          );
        });

        expect(checkAttempt(syllable, strokes)).toEqual({ passed: true });
      }),
      PARAMETERS,
    );
  });

  it('fails as an attempt at any syllable that differs in one jamo', () => {
    fc.assert(
      fc.property(syllableArbitrary, (syllable) => {
        const strokes = traceGuide(syllable);

        expect(
          getNeighborSyllables(syllable).filter((other) => passesBlankCheck(other, strokes)),
        ).toEqual([]);
      }),
      { ...PARAMETERS, numRuns: 30 },
    );
  });
});
