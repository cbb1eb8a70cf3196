// A vowel has a bar (its long horizontal stroke), one or two stems (long vertical strokes), or both.
// Ticks are the short strokes attached to them.
import { interpolate } from '../geometry';
import { splitJamo } from '../jamo';
import { combineForms, createLine, type Form, type GlyphStroke } from './form';
import { getTickLength } from './tickLength';

export type BarType = 'ㅗ' | 'ㅜ' | 'ㅡ';
export type StemType = 'ㅏ' | 'ㅐ' | 'ㅓ' | 'ㅔ' | 'ㅣ';

export interface BarShape {
  type: BarType;
  tickCount: number;
}

export interface StemShape {
  type: StemType;
  tickCount: number;
}

export interface VowelShape {
  bar?: BarShape;
  stem?: StemShape;
}

export interface BarPlacement extends BarShape {
  left: number;
  right: number;
  y: number;
  tickCenterX: number;
  tickSpacing: number;
  maxTickLength: number;
}

export interface StemPlacement extends StemShape {
  /** The x of each stem, from left to right. */
  columns: number[];
  top: number;
  bottom: number;
  tickCenterY: number;
  tickSpacing: number;
  maxTickLength: number;
}

export interface VowelPlacement {
  bar?: BarPlacement;
  stem?: StemPlacement;
}

const BAR_SHAPES: Partial<Record<string, BarShape>> = {
  ㅗ: { type: 'ㅗ', tickCount: 1 },
  ㅛ: { type: 'ㅗ', tickCount: 2 },
  ㅜ: { type: 'ㅜ', tickCount: 1 },
  ㅠ: { type: 'ㅜ', tickCount: 2 },
  ㅡ: { type: 'ㅡ', tickCount: 0 },
};

const STEM_SHAPES: Partial<Record<string, StemShape>> = {
  ㅏ: { type: 'ㅏ', tickCount: 1 },
  ㅑ: { type: 'ㅏ', tickCount: 2 },
  ㅐ: { type: 'ㅐ', tickCount: 1 },
  ㅒ: { type: 'ㅐ', tickCount: 2 },
  ㅓ: { type: 'ㅓ', tickCount: 1 },
  ㅕ: { type: 'ㅓ', tickCount: 2 },
  ㅔ: { type: 'ㅔ', tickCount: 1 },
  ㅖ: { type: 'ㅔ', tickCount: 2 },
  ㅣ: { type: 'ㅣ', tickCount: 0 },
};

const UP = { x: 0, y: -1 };
const DOWN = { x: 0, y: 1 };
const LEFT = { x: -1, y: 0 };

const RISING_BAR_SLOPE = -0.25;
/** The fraction by which the first of two stems is shorter at each end. */
const INNER_STEM_INSET = 0.04;

export function getVowelShape(vowel: string): VowelShape {
  const parts = splitJamo(vowel);
  return { bar: BAR_SHAPES[parts[0]], stem: STEM_SHAPES[parts[parts.length - 1]] };
}

/** Returns whether the tick of the stem shares the space under the bar with the tick of ㅜ. */
export function hasTickUnderBar(vowel: string): boolean {
  return vowel === 'ㅝ' || vowel === 'ㅞ';
}

function getTickPositions(tickCount: number, center: number, spacing: number): number[] {
  const first = center - (spacing * (tickCount - 1)) / 2;
  return Array.from({ length: tickCount }, (_, index) => first + index * spacing);
}

function drawBar({ left, right, y, tickCenterX }: BarPlacement, slope: number): GlyphStroke {
  return createLine(
    { x: left, y: y + slope * (left - tickCenterX) },
    { x: right, y: y + slope * (right - tickCenterX) },
  );
}

function drawBarTicks(bar: BarPlacement, obstacles: GlyphStroke[]): GlyphStroke[] {
  const { type, y, tickCount, tickCenterX, tickSpacing, maxTickLength } = bar;
  const anchors = getTickPositions(tickCount, tickCenterX, tickSpacing).map((x) => ({ x, y }));
  const tickLength = getTickLength(anchors, type === 'ㅗ' ? UP : DOWN, maxTickLength, obstacles);
  return type === 'ㅗ'
    ? anchors.map((end) => createLine({ x: end.x, y: y - tickLength }, end))
    : anchors.map((start) => createLine(start, { x: start.x, y: y + tickLength }));
}

function drawStems({ columns, top, bottom }: StemPlacement): Form {
  return columns.map((x, index) => {
    const inset = index < columns.length - 1 ? INNER_STEM_INSET : 0;
    return createLine(
      { x, y: interpolate(top, bottom, inset) },
      { x, y: interpolate(top, bottom, 1 - inset) },
    );
  });
}

function drawStemPart(stem: StemPlacement, obstacles: GlyphStroke[]): Form {
  const { type, columns, tickCount, tickCenterY, tickSpacing, maxTickLength } = stem;
  const [x, secondX] = columns;
  const stemStrokes = drawStems(stem);
  const anchors = getTickPositions(tickCount, tickCenterY, tickSpacing).map((y) => ({ x, y }));
  if (type === 'ㅓ' || type === 'ㅔ') {
    const startX = x - getTickLength(anchors, LEFT, maxTickLength, obstacles);
    return [...anchors.map((end) => createLine({ x: startX, y: end.y }, end)), ...stemStrokes];
  }
  const endX = type === 'ㅐ' ? secondX : x + maxTickLength;
  const tickStrokes = anchors.map((start) => createLine(start, { x: endX, y: start.y }));
  return [stemStrokes[0], ...tickStrokes, ...stemStrokes.slice(1)];
}

/** The bar of a mixed vowel has a second form that rises and meets the stem, as in brush style. */
function drawBarForms(
  bar: BarPlacement,
  stem: StemPlacement | undefined,
  obstacles: GlyphStroke[],
): Form[] {
  const ticks = drawBarTicks(bar, obstacles);
  const addTicks = (barStroke: GlyphStroke): Form =>
    bar.type === 'ㅗ' ? [...ticks, barStroke] : [barStroke, ...ticks];
  const levelForm = addTicks(drawBar(bar, 0));
  if (!stem) return [levelForm];
  const right = stem.type === 'ㅓ' || stem.type === 'ㅔ' ? bar.right : stem.columns[0];
  return [levelForm, addTicks(drawBar({ ...bar, right }, RISING_BAR_SLOPE))];
}

/** Returns the forms of a vowel. Its ticks stop short of obstacles, the consonants' strokes. */
export function drawVowel({ bar, stem }: VowelPlacement, obstacles: GlyphStroke[]): Form[] {
  const barForms = bar ? drawBarForms(bar, stem, obstacles) : [[]];
  const stemForm = stem ? drawStemPart(stem, obstacles) : [];
  return combineForms(barForms, [stemForm]);
}
