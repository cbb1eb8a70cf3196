import { ALL_JAMO } from '../jamo';
import { composeSyllable, decomposeSyllable, FINALS, INITIALS, VOWELS } from '../syllable';

export const ALL_SYLLABLES: readonly string[] = INITIALS.flatMap((initial) =>
  VOWELS.flatMap((vowel) =>
    [null, ...FINALS].map((final) => composeSyllable({ initial, vowel, final })),
  ),
);

export const ALL_CHARACTERS: readonly string[] = [...ALL_JAMO, ...ALL_SYLLABLES];

/** Returns the syllables that differ from syllable in exactly one jamo. */
export function getNeighborSyllables(syllable: string): string[] {
  const parts = decomposeSyllable(syllable);
  return [
    ...INITIALS.map((initial) => composeSyllable({ ...parts, initial })),
    ...VOWELS.map((vowel) => composeSyllable({ ...parts, vowel })),
    ...FINALS.map((final) => composeSyllable({ ...parts, final })),
  ].filter((neighbor) => neighbor !== syllable);
}
