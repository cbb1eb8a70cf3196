import { findRecord, type Practice } from './practiceDocument';
import { getPlan } from './practicePlan';

export interface MarkedCharacter {
  character: string;
  /** Every position of a completed syllable is 'practised'; only the first of an open one is 'planned'. */
  mark: 'practised' | 'planned' | null;
}

type MarkedWord = MarkedCharacter[];

/** Splits text into lines of words, and marks each character with its practice state. */
export function markMessage(practice: Practice, text: string): MarkedWord[][] {
  const unmarkedSyllables = new Set(getPlan(practice, text).map(({ syllable }) => syllable));

  function markCharacter(character: string): MarkedCharacter {
    if (findRecord(practice, character)?.completed) return { character, mark: 'practised' };
    const isFirstPosition = unmarkedSyllables.delete(character);
    return { character, mark: isFirstPosition ? 'planned' : null };
  }

  return text
    .split('\n')
    .map((line) => line.split(' ').map((word) => [...word].map(markCharacter)));
}
