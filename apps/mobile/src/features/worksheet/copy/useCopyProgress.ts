import { useCallback, useMemo, useState } from 'react';

import { copyPositionSchema, type CopyStep, getCopySteps, resolveStepIndex } from './copySteps';
import { parseLetter } from '../../card-maker/text/cardLetter';
import { getCardDirectory } from '../../cards/cardDocument';
import { useCard } from '../../cards/cardHooks';
import { useStoredValue } from '../useStoredValue';

export interface CopyProgress {
  steps: CopyStep[];
  /** Equals steps.length once the last step has been copied. */
  stepIndex: number;
  selectStep(stepIndex: number): void;
}

/**
 * Returns undefined while the saved position loads. The position is a plain file in the card's
 * directory, not a card document: it is deleted with the card, but is neither an edit nor backed up.
 */
export function useCopyProgress(cardId: string): CopyProgress | undefined {
  const card = useCard(cardId);
  const steps = useMemo(() => getCopySteps(parseLetter(card)), [card]);
  const path = `${getCardDirectory(cardId)}/copy-position.json`;
  const [position, savePosition] = useStoredValue('file', path, copyPositionSchema);
  const [isFinished, setIsFinished] = useState(false);

  const selectStep = useCallback(
    (selectedIndex: number) => {
      const isPastEnd = selectedIndex >= steps.length;
      // A finished letter opens at its first word the next time.
      const stepIndex = isPastEnd ? 0 : selectedIndex;
      setIsFinished(isPastEnd);
      savePosition({ stepIndex, text: steps[stepIndex].text });
    },
    [steps, savePosition],
  );

  if (position === undefined) return undefined;
  const stepIndex = isFinished ? steps.length : resolveStepIndex(steps, position);
  return { steps, stepIndex, selectStep };
}
