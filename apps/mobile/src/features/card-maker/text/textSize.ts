import { layOutTextBox } from './textLayout';
import type { CardDesign } from '../design/cardDesign';
import { scaleLayer } from '../design/designEdits';
import type { CardContent } from '../renderer/cardContent';

/** In card units. */
const MIN_TEXT_SIZE = 0.03;
const MAX_TEXT_SIZE = 0.2;
const STEP_FACTOR = 1.1;
/** A smaller change is the search tolerance of the layout, and is not visible. */
const MIN_VISIBLE_FACTOR = 1.01;

function setTextSize(design: CardDesign, size: number): CardDesign {
  return { ...design, textBox: { ...design.textBox, size } };
}

/**
 * Returns the designs whose text is one step smaller and one step larger, or null where there is no
 * such step. Larger text that does not fit its box enlarges the box.
 */
export function getTextSizeSteps({
  design,
  letter,
  inkCells,
}: CardContent): Record<'smaller' | 'larger', CardDesign | null> {
  const getFittedSize = (candidate: CardDesign): number =>
    layOutTextBox(candidate, letter, inkCells).size;
  const size = getFittedSize(design);
  const largerSize = Math.min(MAX_TEXT_SIZE, size * STEP_FACTOR);
  const larger = [design, scaleLayer(design, 'text', STEP_FACTOR)]
    .map((candidate) => setTextSize(candidate, largerSize))
    .find((candidate) => getFittedSize(candidate) > size * MIN_VISIBLE_FACTOR);
  return {
    smaller: size > MIN_TEXT_SIZE ? setTextSize(design, size / STEP_FACTOR) : null,
    larger: larger ?? null,
  };
}
