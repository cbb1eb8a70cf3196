import { type Box, interpolate } from '../geometry';
import { splitJamo } from '../jamo';
import {
  CIRCLE_FORMS,
  CONSONANT_FORMS,
  type ConsonantPosition,
  POSITIONAL_FORMS,
  type ShapeForm,
  TICK_FORMS,
} from './consonantShapes';
import { combineForms, type Form } from './form';

interface ConsonantMetrics {
  /** The preferred height in a syllable of three rows. */
  height: number;
  /** The drawn width relative to the slot. Closed shapes look wider than open ones. */
  widthScale: number;
  /** The largest width per unit of height, which keeps a shape from flattening in a low slot. */
  maxAspectRatio: number;
}

const METRICS: Record<string, ConsonantMetrics> = {
  ㄱ: { height: 0.22, widthScale: 1, maxAspectRatio: 3.6 },
  ㄴ: { height: 0.2, widthScale: 0.98, maxAspectRatio: 3.6 },
  ㄷ: { height: 0.22, widthScale: 0.98, maxAspectRatio: 3 },
  ㄹ: { height: 0.27, widthScale: 0.98, maxAspectRatio: 2.5 },
  ㅁ: { height: 0.23, widthScale: 0.92, maxAspectRatio: 2.5 },
  ㅂ: { height: 0.27, widthScale: 0.92, maxAspectRatio: 2.2 },
  ㅅ: { height: 0.25, widthScale: 1.12, maxAspectRatio: 2.1 },
  ㅇ: { height: 0.29, widthScale: 1, maxAspectRatio: 2 },
  ㅈ: { height: 0.26, widthScale: 1.12, maxAspectRatio: 2.1 },
  ㅊ: { height: 0.34, widthScale: 1.12, maxAspectRatio: 1.75 },
  ㅋ: { height: 0.26, widthScale: 1, maxAspectRatio: 3 },
  ㅌ: { height: 0.26, widthScale: 0.98, maxAspectRatio: 2.5 },
  ㅍ: { height: 0.23, widthScale: 1.08, maxAspectRatio: 2.9 },
  ㅎ: { height: 0.41, widthScale: 1.1, maxAspectRatio: 1.42 },
};

const MAX_CIRCLE_WIDTH_RATIO = 1.3;
const MAX_CIRCLE_HEIGHT_RATIO = 1.15;
const TICK_HEIGHT_FRACTION = 0.23;
const MIN_TICK_HEIGHT = 0.075;
const HIEUT_GAP_FRACTION = 0.26;
const MIN_HIEUT_GAP = 0.072;
const PAIR_GAP = 0.095;
/** The gap before the foot of a second ㅅ or ㅈ, which leaves white space above itself. */
const DIAGONAL_PAIR_GAP = 0.074;

export function getPreferredHeight(consonant: string): number {
  return Math.max(...splitJamo(consonant).map((part) => METRICS[part].height));
}

function resizeBox(box: Box, width: number, height: number): Box {
  const x = (box.left + box.right) / 2;
  const y = (box.top + box.bottom) / 2;
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function fitForms(forms: ShapeForm[], box: Box): Form[] {
  return forms.map((form) => form.map((shape) => ({ shape, box })));
}

function drawCircle(box: Box): Form[] {
  const width = Math.min(box.right - box.left, (box.bottom - box.top) * MAX_CIRCLE_WIDTH_RATIO);
  const height = Math.min(box.bottom - box.top, width * MAX_CIRCLE_HEIGHT_RATIO);
  return fitForms(CIRCLE_FORMS, resizeBox(box, width, height));
}

function drawHieutBody(box: Box): Form[] {
  const gap = Math.max(MIN_HIEUT_GAP, (box.bottom - box.top) * HIEUT_GAP_FRACTION);
  const circleBox = {
    left: interpolate(box.left, box.right, 0.1),
    top: box.top + gap,
    right: interpolate(box.left, box.right, 0.9),
    bottom: box.bottom,
  };
  return combineForms(fitForms([['M0 0 L1 0']], box), drawCircle(circleBox));
}

function drawTickedConsonant(consonant: 'ㅊ' | 'ㅎ', box: Box): Form[] {
  const barY = box.top + Math.max(MIN_TICK_HEIGHT, (box.bottom - box.top) * TICK_HEIGHT_FRACTION);
  const bodyBox = { ...box, top: barY };
  return combineForms(
    fitForms(TICK_FORMS, { ...box, bottom: barY }),
    consonant === 'ㅊ' ? fitForms(CONSONANT_FORMS.ㅈ, bodyBox) : drawHieutBody(bodyBox),
  );
}

function drawBasicConsonant(consonant: string, box: Box, position: ConsonantPosition): Form[] {
  if (consonant === 'ㅇ') return drawCircle(box);
  if (consonant === 'ㅊ' || consonant === 'ㅎ') return drawTickedConsonant(consonant, box);
  return fitForms(POSITIONAL_FORMS[position][consonant] ?? CONSONANT_FORMS[consonant], box);
}

/** Returns the forms of consonant in slot. A double consonant or a cluster splits the slot. */
export function drawConsonant(consonant: string, slot: Box, position: ConsonantPosition): Form[] {
  const [first, second] = splitJamo(consonant);
  if (second === undefined) {
    const { widthScale, maxAspectRatio } = METRICS[first];
    const height = slot.bottom - slot.top;
    const width = Math.min((slot.right - slot.left) * widthScale, height * maxAspectRatio);
    return drawBasicConsonant(first, resizeBox(slot, width, height), position);
  }
  const centerX = (slot.left + slot.right) / 2;
  const gap = 'ㅅㅈ'.includes(second) ? DIAGONAL_PAIR_GAP : PAIR_GAP;
  return combineForms(
    drawBasicConsonant(first, { ...slot, right: centerX - gap / 2 }, position),
    drawBasicConsonant(second, { ...slot, left: centerX + gap / 2 }, position),
  );
}
