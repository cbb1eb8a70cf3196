// Every path fills the unit box; consonants.ts scales it to a slot.
import { createCirclePath } from './path';

/** Where a consonant is relative to its vowel. A single jamo is drawn like a final: below. */
export type ConsonantPosition = 'beside' | 'above' | 'below';

/** The shape of each stroke of one form. In a list of forms, the first is the taught one. */
export type ShapeForm = string[];

const UPRIGHT_GIYEOK = 'M0 0 L1 0 L1 1';
const LEANING_GIYEOK = 'M0 0 L1 0 Q1 .55 .93 1';
const SWEEPING_GIYEOK = 'M.06 0 L1 0 Q.92 .68 0 1';

const UPRIGHT_KIEUK = [UPRIGHT_GIYEOK, 'M0 .48 L1 .48'];
const LEANING_KIEUK = [LEANING_GIYEOK, 'M0 .48 L.986 .46'];
const SWEEPING_KIEUK = [SWEEPING_GIYEOK, 'M.02 .42 L.866 .39'];

/** ㅌ written as a bar over ㄷ. */
const DETACHED_TIEUT = ['M0 0 L.94 0', 'M0 .42 L.94 .42', 'M0 .42 L0 1 L1 1'];

/** The forms of the consonants that scale freely. ㅇ, ㅊ and ㅎ are assembled from the parts below. */
export const CONSONANT_FORMS: Record<string, ShapeForm[]> = {
  ㄱ: [[UPRIGHT_GIYEOK], [SWEEPING_GIYEOK]],
  ㄴ: [['M0 0 L0 1 L1 1']],
  ㄷ: [['M0 0 L.97 0', 'M0 0 L0 1 L1 1']],
  ㄹ: [['M0 0 L.97 0 L.97 .49', 'M0 .49 L.97 .49', 'M0 .49 L0 1 L1 1']],
  ㅁ: [['M0 0 L0 1', 'M0 0 L1 0 L1 1', 'M0 1 L1 1']],
  ㅂ: [['M0 0 L0 1', 'M1 0 L1 1', 'M0 .43 L1 .43', 'M0 1 L1 1']],
  ㅅ: [
    ['M.54 0 Q.46 .66 0 1', 'M.458 .367 Q.64 .8 1 1'],
    ['M.6 0 Q.4 .55 0 1', 'M.36 .52 Q.7 .62 1 .92'],
  ],
  ㅈ: [
    ['M.11 0 L.86 0 Q.56 .68 0 1', 'M.578 .486 Q.75 .82 1 1'],
    ['M.04 0 L.96 0 M.52 0 Q.42 .6 .02 1', 'M.42 .4 Q.66 .74 .98 .96'],
    ['M.11 0 L.86 0 M.86 0 Q.56 .68 0 1', 'M.578 .486 Q.75 .82 1 1'],
  ],
  ㅋ: [UPRIGHT_KIEUK, SWEEPING_KIEUK],
  ㅌ: [['M0 0 L.97 0', 'M0 .49 L.94 .49', 'M0 0 L0 1 L1 1'], DETACHED_TIEUT],
  ㅍ: [
    ['M.03 0 L.97 0', 'M.26 0 L.29 1', 'M.74 0 L.71 1', 'M0 1 L1 1'],
    ['M.06 0 L.94 0', 'M.27 .25 L.34 .95', 'M.73 .2 L.64 .95', 'M0 1 L1 1'],
  ],
};

/** Forms that replace CONSONANT_FORMS in a position. Beside a vowel, a base line rises toward it. */
export const POSITIONAL_FORMS: Record<ConsonantPosition, Partial<Record<string, ShapeForm[]>>> = {
  beside: {
    ㄱ: [[SWEEPING_GIYEOK], [UPRIGHT_GIYEOK]],
    ㄴ: [['M0 0 L0 1 Q.55 1 1 .94']],
    ㄷ: [['M0 0 L.88 0', 'M0 0 L0 1 Q.55 1 1 .95']],
    ㄹ: [['M0 0 L.88 0 L.88 .48', 'M0 .48 L.88 .48', 'M0 .48 L0 1 Q.55 1 1 .96']],
    ㅋ: [SWEEPING_KIEUK, UPRIGHT_KIEUK],
    ㅌ: [['M0 0 L.88 0', 'M0 .48 L.84 .48', 'M0 0 L0 1 Q.55 1 1 .96'], DETACHED_TIEUT],
  },
  above: {
    ㄱ: [[LEANING_GIYEOK], [SWEEPING_GIYEOK]],
    ㅋ: [LEANING_KIEUK, SWEEPING_KIEUK],
  },
  below: {},
};

/** A circle that starts at 12, at 11 and at 1 o'clock. */
export const CIRCLE_FORMS: ShapeForm[] = [0, 30, -30].map((degrees) => [createCirclePath(degrees)]);

/** The tick of ㅊ and ㅎ drawn →, ↘ and ↓, in a box whose bottom edge is the bar. */
export const TICK_FORMS: ShapeForm[] = [['M.3 0 L.7 0'], ['M.38 -.2 L.62 .6'], ['M.5 -.2 L.5 1']];
