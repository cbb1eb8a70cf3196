import { useMemo } from 'react';

import type { Card } from '../cards/card';
import { createPhraseMatcher } from '../phrases/phraseText';
import { isTranslatable } from '../translation/sourceMessage';
import type { TranslationContent } from '../translation/translation';

/** Returns the bundled Korean of a valid message that consists only of phrase ideas, else null. */
export function usePhraseTranslation(card: Card): TranslationContent | null {
  const matchPhrases = useMemo(() => createPhraseMatcher(card.sourceLang), [card.sourceLang]);
  const phrases = isTranslatable(card) ? matchPhrases(card.sourceText) : [];
  if (phrases.length === 0) return null;

  return {
    engine: 'phrases',
    koreanText: phrases.map(({ korean }) => korean).join('\n'),
    gloss: phrases.map(({ sourceText }) => sourceText).join('\n'),
  };
}
