import { useMemo } from 'react';

import { PRACTICE_DOCUMENT, reconcilePractice } from './practiceDocument';
import { getPlan, getPlanProgress, type PracticeProgress } from './practicePlan';
import { useCard, useCardDocument } from '../cards/cardHooks';
import { getLetterText } from '../cards/letter';

/** Returns the card's practice progress, or null while it loads or before practice has started. */
export function usePracticeProgress(cardId: string): PracticeProgress | null {
  const text = getLetterText(useCard(cardId));
  const practice = useCardDocument(cardId, PRACTICE_DOCUMENT);

  return useMemo(
    () => (practice ? getPlanProgress(getPlan(reconcilePractice(practice, text), text)) : null),
    [practice, text],
  );
}
