// Combines the rows and columns of a syllable block into the position of each jamo.
import { type Box, interpolate } from '../geometry';
import type { SyllableParts } from '../syllable';
import { getSyllableColumns, type SyllableColumns } from './syllableColumns';
import { getSyllableRows, type SyllableRows } from './syllableRows';
import {
  type BarPlacement,
  type BarShape,
  getVowelShape,
  hasTickUnderBar,
  type StemPlacement,
  type StemShape,
  type VowelPlacement,
  type VowelShape,
} from './vowels';

interface SyllableLayout {
  initialSlot: Box;
  vowelPlacement: VowelPlacement;
  finalSlot: Box;
}

interface Block extends SyllableParts, VowelShape {
  rows: SyllableRows;
  columns: SyllableColumns;
}

const STEM_TOP = 0.09;
const STEM_BOTTOM = 0.91;
const STEM_TO_FINAL_GAP = 0.08;

/** Returns whether the ticks of ㅗ or ㅛ rise into the open corner of the initial, as in 고 and 쿄. */
function hasNestedTicks({ initial, bar }: Block): boolean {
  return bar?.type === 'ㅗ' && 'ㄱㅋ'.includes(initial);
}

function getInitialSlot(block: Block): Box {
  const { rows, columns } = block;
  const bottom = interpolate(rows.initialBottom, rows.barY, hasNestedTicks(block) ? 0.35 : 0);
  return { ...columns.initial, top: rows.initialTop, bottom };
}

function getBarTickCenterX(block: Block): number {
  const { left, right } = block.columns.initial;
  const isLeftOfCenter =
    hasNestedTicks(block) || (hasTickUnderBar(block.vowel) && block.final === null);
  return interpolate(left, right, isLeftOfCenter ? 0.38 : 0.5);
}

function placeBar(bar: BarShape, block: Block): BarPlacement {
  const { rows, columns, final } = block;
  const tickSpace = bar.type === 'ㅗ' ? rows.barY - rows.initialBottom : rows.finalTop - rows.barY;
  return {
    ...bar,
    ...columns.bar,
    y: rows.barY,
    tickCenterX: getBarTickCenterX(block),
    tickSpacing: final === null ? 0.25 : 0.21,
    maxTickLength: final === null ? tickSpace : tickSpace * 0.9,
  };
}

function getStemBottom({ rows, final }: Block): number {
  if (final === null) return STEM_BOTTOM;
  // ㄴ is open at the top right, so the stem continues into its row.
  if (final === 'ㄴ') return interpolate(rows.finalTop, rows.finalBottom, 0.15);
  return rows.finalTop - STEM_TO_FINAL_GAP;
}

function getStemTickCenterY(block: Block): number {
  const { rows, initial, final, stem } = block;
  if (hasTickUnderBar(block.vowel)) return interpolate(rows.barY, rows.finalTop, 0.4);
  if (stem?.type === 'ㅏ' || stem?.type === 'ㅐ') {
    return interpolate(STEM_TOP, getStemBottom(block), final === null ? 0.46 : 0.5);
  }
  // The ticks of ㅓ point at the body of the initial, which in ㅊ and ㅎ is below the bar.
  return interpolate(rows.initialTop, rows.initialBottom, 'ㅊㅎ'.includes(initial) ? 0.58 : 0.48);
}

function placeStem(stem: StemShape, block: Block): StemPlacement {
  const { rows, columns, final } = block;
  return {
    ...stem,
    columns: columns.stems,
    top: Math.min(STEM_TOP, rows.initialTop),
    bottom: getStemBottom(block),
    tickCenterY: getStemTickCenterY(block),
    tickSpacing: final === null ? 0.22 : 0.17,
    maxTickLength: stem.type === 'ㅓ' ? 0.21 : 0.16,
  };
}

export function layOutSyllable(parts: SyllableParts): SyllableLayout {
  const { bar, stem } = getVowelShape(parts.vowel);
  const rows = getSyllableRows(parts);
  const columns = getSyllableColumns(parts);
  const block = { ...parts, bar, stem, rows, columns };
  return {
    initialSlot: getInitialSlot(block),
    vowelPlacement: { bar: bar && placeBar(bar, block), stem: stem && placeStem(stem, block) },
    finalSlot: { ...columns.final, top: rows.finalTop, bottom: rows.finalBottom },
  };
}
