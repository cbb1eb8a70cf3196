// The vertical division of a syllable block. Each row gets a share of the height that is
// proportional to its preferred height, so ㄹ and ㅎ get more room than ㄱ and ㄴ.
import { clamp } from '../geometry';
import { splitJamo } from '../jamo';
import type { SyllableParts } from '../syllable';
import { getPreferredHeight } from './consonants';
import { type BarType, getVowelShape, hasTickUnderBar } from './vowels';

/** The y of each boundary. Without a bar or a final, that row has no content. */
export interface SyllableRows {
  initialTop: number;
  initialBottom: number;
  barY: number;
  finalTop: number;
  finalBottom: number;
}

interface RowHeights {
  initial: number;
  aboveBar: number;
  belowBar: number;
  final: number;
}

type BarGaps = Pick<RowHeights, 'aboveBar' | 'belowBar'>;

const GAPS_WITHOUT_FINAL: Record<BarType, BarGaps> = {
  ㅗ: { aboveBar: 0.25, belowBar: 0 },
  ㅜ: { aboveBar: 0.13, belowBar: 0.34 },
  ㅡ: { aboveBar: 0.2, belowBar: 0 },
};

const GAPS_WITH_FINAL: Record<BarType, BarGaps> = {
  ㅗ: { aboveBar: 0.2, belowBar: 0.115 },
  ㅜ: { aboveBar: 0.105, belowBar: 0.2 },
  ㅡ: { aboveBar: 0.125, belowBar: 0.13 },
};

const TWO_TICK_GAPS: BarGaps = { aboveBar: 0.1, belowBar: 0.245 };

function distributeRows(top: number, bottom: number, heights: RowHeights): SyllableRows {
  const { initial, aboveBar, belowBar, final } = heights;
  const scale = (bottom - top) / (initial + aboveBar + belowBar + final);
  return {
    initialTop: top,
    initialBottom: top + initial * scale,
    barY: top + (initial + aboveBar) * scale,
    finalTop: bottom - final * scale,
    finalBottom: bottom,
  };
}

function getRowsWithoutFinal(initial: string, vowel: string): SyllableRows {
  const { bar, stem } = getVowelShape(vowel);
  const preferredHeight = getPreferredHeight(initial);
  if (!bar) {
    const height = (splitJamo(initial).length > 1 ? 0.28 : 0.31) + 0.75 * preferredHeight;
    const heights = { initial: height, aboveBar: 0, belowBar: 0, final: 0 };
    return distributeRows(0.46 - height / 2, 0.46 + height / 2, heights);
  }
  const heights = { initial: 0.15 + preferredHeight, ...GAPS_WITHOUT_FINAL[bar.type], final: 0 };
  const top = 0.26 - 0.4 * preferredHeight;
  if (bar.type === 'ㅜ') return distributeRows(top - 0.03, 0.91, heights);
  return distributeRows(top, stem ? 0.75 : 0.8, heights);
}

function getRowsWithFinal(initial: string, vowel: string, final: string): SyllableRows {
  const { bar } = getVowelShape(vowel);
  const initialHeight = getPreferredHeight(initial);
  const finalHeight = getPreferredHeight(final);
  if (!bar) {
    const heights = { initial: 0.17 + 0.75 * initialHeight, final: finalHeight };
    const top = 0.21 - 0.3 * initialHeight;
    return distributeRows(top, 0.9, { ...heights, aboveBar: 0, belowBar: 0.125 });
  }
  const margin = clamp(0.2 - 0.19 * (initialHeight + finalHeight), 0.065, 0.115);
  const gaps = hasTickUnderBar(vowel) ? TWO_TICK_GAPS : GAPS_WITH_FINAL[bar.type];
  const heights = { initial: initialHeight, ...gaps, final: finalHeight };
  return distributeRows(margin, 1.005 - margin, heights);
}

export function getSyllableRows({ initial, vowel, final }: SyllableParts): SyllableRows {
  return final === null
    ? getRowsWithoutFinal(initial, vowel)
    : getRowsWithFinal(initial, vowel, final);
}
