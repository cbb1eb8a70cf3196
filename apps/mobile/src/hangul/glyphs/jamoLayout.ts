// Positions of a jamo that is written alone, centred in the unit box.
import type { Box } from '../geometry';
import { splitJamo } from '../jamo';
import {
  type BarPlacement,
  type BarShape,
  type BarType,
  getVowelShape,
  type StemPlacement,
  type StemShape,
  type StemType,
  type VowelPlacement,
} from './vowels';

const BASIC_SLOT: Box = { left: 0.25, top: 0.27, right: 0.75, bottom: 0.73 };
const WIDE_SLOT: Box = { left: 0.22, top: 0.35, right: 0.78, bottom: 0.65 };
const NARROW_SLOT: Box = { left: 0.33, top: 0.25, right: 0.67, bottom: 0.75 };
const TICKED_SLOT: Box = { left: 0.26, top: 0.2, right: 0.74, bottom: 0.8 };
const PAIR_SLOT: Box = { left: 0.18, top: 0.3, right: 0.82, bottom: 0.7 };

const BAR_Y: Record<BarType, number> = { ㅗ: 0.65, ㅜ: 0.34, ㅡ: 0.5 };
const MIXED_BAR_Y: Record<BarType, number> = { ㅗ: 0.63, ㅜ: 0.48, ㅡ: 0.55 };

const STEM_COLUMNS: Record<StemType, number[]> = {
  ㅏ: [0.42],
  ㅐ: [0.38, 0.62],
  ㅓ: [0.58],
  ㅔ: [0.5, 0.69],
  ㅣ: [0.5],
};

const MIXED_STEM_COLUMNS: Record<StemType, number[]> = {
  ㅏ: [0.65],
  ㅐ: [0.6, 0.79],
  ㅓ: [0.74],
  ㅔ: [0.63, 0.79],
  ㅣ: [0.72],
};

/** Returns the taught slot of consonant, then any other proportion in which people write it. */
export function getSingleConsonantSlots(consonant: string): Box[] {
  if (splitJamo(consonant).length > 1) return [PAIR_SLOT];
  if ('ㅊㅎ'.includes(consonant)) return [TICKED_SLOT];
  // Alignment stretches a stroke but cannot move its corner along it, so corners need more slots.
  return 'ㄱㄴㄷㅋ'.includes(consonant) ? [BASIC_SLOT, WIDE_SLOT, NARROW_SLOT] : [BASIC_SLOT];
}

function placeBar(bar: BarShape, stem?: StemShape): BarPlacement {
  const left = 0.2;
  const right = stem ? MIXED_STEM_COLUMNS[stem.type][0] - 0.09 : 1 - left;
  return {
    ...bar,
    left,
    right,
    y: (stem ? MIXED_BAR_Y : BAR_Y)[bar.type],
    tickCenterX: (left + right) / 2,
    tickSpacing: 0.24,
    maxTickLength: stem ? 0.26 : 0.32,
  };
}

function placeStem(stem: StemShape, bar?: BarShape): StemPlacement {
  return {
    ...stem,
    columns: (bar ? MIXED_STEM_COLUMNS : STEM_COLUMNS)[stem.type],
    top: 0.2,
    bottom: 0.8,
    tickCenterY: bar?.type === 'ㅜ' ? 0.62 : 0.5,
    tickSpacing: 0.21,
    maxTickLength: bar ? 0.15 : 0.2,
  };
}

export function placeSingleVowel(vowel: string): VowelPlacement {
  const { bar, stem } = getVowelShape(vowel);
  return { bar: bar && placeBar(bar, stem), stem: stem && placeStem(stem, bar) };
}
