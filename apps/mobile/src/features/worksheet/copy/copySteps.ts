import { z } from 'zod';

import { getColumnSpan, MAX_COLUMN_SPAN } from './wordGridLayout';
import type { CardLetter, LetterCharacter } from '../../card-maker/text/cardLetter';
import { splitChunks } from '../chunks';
import { splitSegments } from '../segments';

/** What copy mode shows at one time: a word, or a part of a word that is too long to stay large. */
export interface CopyStep {
  text: string;
  segments: string[];
  /** What separates the step from the one before it. */
  separator: 'lineBreak' | 'space' | 'none';
}

export const copyPositionSchema = z.object({ stepIndex: z.int().nonnegative(), text: z.string() });

type CopyPosition = z.infer<typeof copyPositionSchema>;

const MAX_ROW_COUNT = 3;
/** About 13 Latin letters. A longer name continues in another row. */
const MAX_RUN_WIDTH_EM = 7;

function splitWord(word: LetterCharacter[], separator: CopyStep['separator']): CopyStep[] {
  const rows = splitChunks(splitSegments(word, MAX_RUN_WIDTH_EM), MAX_COLUMN_SPAN, getColumnSpan);
  // Equal parts avoid a last step that holds only a punctuation mark.
  const stepCount = Math.ceil(rows.length / MAX_ROW_COUNT);
  return splitChunks(rows, Math.ceil(rows.length / stepCount)).map((stepRows, index) => {
    const segments = stepRows.flat();
    return { text: segments.join(''), segments, separator: index === 0 ? separator : 'none' };
  });
}

export function getCopySteps(letter: CardLetter): CopyStep[] {
  return letter.paragraphs.flatMap(({ words }) =>
    words.flatMap((word, index) => splitWord(word, index === 0 ? 'lineBreak' : 'space')),
  );
}

/**
 * Returns the index in steps at which to resume. The Korean may have been edited since position was
 * saved, so this is the nearest step with the same text, or else the nearest index that exists.
 */
export function resolveStepIndex(steps: CopyStep[], position: CopyPosition | null): number {
  if (position === null || steps.length === 0) return 0;
  const getDistance = (index: number): number => Math.abs(index - position.stepIndex);
  const [nearestIndex] = [...steps.keys()]
    .filter((index) => steps[index].text === position.text)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestIndex ?? Math.min(position.stepIndex, steps.length - 1);
}
