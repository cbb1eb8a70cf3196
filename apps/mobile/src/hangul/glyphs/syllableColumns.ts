// The horizontal division of a syllable block.
import { splitJamo } from '../jamo';
import type { SyllableParts } from '../syllable';
import { getVowelShape, type StemType } from './vowels';

interface Span {
  left: number;
  right: number;
}

interface UpperColumns {
  initial: Span;
  /** The x of each stem; empty for a horizontal vowel. */
  stems: number[];
}

export interface SyllableColumns extends UpperColumns {
  bar: Span;
  final: Span;
}

const HORIZONTAL_COLUMNS: UpperColumns = { initial: { left: 0.23, right: 0.77 }, stems: [] };

const VERTICAL_COLUMNS: Record<StemType, UpperColumns> = {
  ㅏ: { initial: { left: 0.13, right: 0.54 }, stems: [0.73] },
  ㅐ: { initial: { left: 0.12, right: 0.48 }, stems: [0.63, 0.83] },
  ㅓ: { initial: { left: 0.13, right: 0.54 }, stems: [0.8] },
  ㅔ: { initial: { left: 0.11, right: 0.45 }, stems: [0.66, 0.84] },
  ㅣ: { initial: { left: 0.15, right: 0.57 }, stems: [0.79] },
};

const MIXED_COLUMNS: Record<StemType, UpperColumns> = {
  ㅏ: { initial: { left: 0.15, right: 0.56 }, stems: [0.75] },
  ㅐ: { initial: { left: 0.14, right: 0.51 }, stems: [0.66, 0.84] },
  ㅓ: { initial: { left: 0.17, right: 0.59 }, stems: [0.8] },
  ㅔ: { initial: { left: 0.14, right: 0.51 }, stems: [0.68, 0.85] },
  ㅣ: { initial: { left: 0.17, right: 0.6 }, stems: [0.8] },
};

const BAR_MARGIN = 0.1;
const BAR_TO_STEM_GAP = 0.09;

function widenForDoubleInitial({ initial, stems }: UpperColumns): UpperColumns {
  const leftExtension = stems.length === 0 ? 0.07 : 0.035;
  return {
    initial: { left: initial.left - leftExtension, right: initial.right + 0.07 },
    stems: stems.map((x, index) => x + (index < stems.length - 1 ? 0.045 : 0.02)),
  };
}

function getUpperColumns(initial: string, vowel: string): UpperColumns {
  const { bar, stem } = getVowelShape(vowel);
  const columns = stem ? (bar ? MIXED_COLUMNS : VERTICAL_COLUMNS)[stem.type] : HORIZONTAL_COLUMNS;
  return splitJamo(initial).length > 1 ? widenForDoubleInitial(columns) : columns;
}

/** A final is centred under a horizontal vowel, and otherwise ends under the last stem. */
function getFinalSpan(final: string | null, stems: number[]): Span {
  const isPair = final !== null && splitJamo(final).length > 1;
  if (stems.length === 0) return isPair ? { left: 0.17, right: 0.83 } : HORIZONTAL_COLUMNS.initial;
  const lastStemX = stems[stems.length - 1];
  if (isPair) return { left: 0.19, right: Math.max(0.81, lastStemX + 0.02) };
  if (final === 'ㅇ') return { left: lastStemX - 0.46, right: lastStemX + 0.02 };
  const right = final === 'ㄱ' || final === 'ㅋ' ? lastStemX : lastStemX + 0.025;
  return { left: right - (final === 'ㄴ' ? 0.56 : 0.54), right };
}

export function getSyllableColumns({ initial, vowel, final }: SyllableParts): SyllableColumns {
  const columns = getUpperColumns(initial, vowel);
  const { stems } = columns;
  const barRight = stems.length === 0 ? 1 - BAR_MARGIN : stems[0] - BAR_TO_STEM_GAP;
  return {
    ...columns,
    bar: { left: BAR_MARGIN, right: barRight },
    final: getFinalSpan(final, stems),
  };
}
