import { useEffect } from 'react';

import { type ProgressBySyllable, useSyllableProgressStore } from './syllableProgressStore';
import { isSyllable } from '../../hangul';

/** Returns the progress and latest passing ink of the syllables of text; undefined while loading. */
export function useSyllableProgress(text: string): ProgressBySyllable | undefined {
  const syllables = useSyllableProgressStore((state) => state.syllables);
  const loadSyllables = useSyllableProgressStore((state) => state.loadSyllables);

  useEffect(() => {
    void loadSyllables(text);
  }, [loadSyllables, text]);

  const isLoaded = [...text].filter(isSyllable).every((syllable) => syllable in syllables);
  return isLoaded ? syllables : undefined;
}
