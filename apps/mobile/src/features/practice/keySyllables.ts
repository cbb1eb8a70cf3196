import { getGuideStrokes, getSyllableJamo } from '../../hangul';

function countNewJamo(syllable: string, coveredJamo: ReadonlySet<string>): number {
  return new Set(getSyllableJamo(syllable).filter((jamo) => !coveredJamo.has(jamo))).size;
}

/** Returns the syllable with the most new jamo, then the fewest strokes; undefined if none is new. */
function findBestSyllable(
  syllables: readonly string[],
  coveredJamo: ReadonlySet<string>,
): string | undefined {
  const newJamoCounts = syllables.map((syllable) => countNewJamo(syllable, coveredJamo));
  const maxCount = Math.max(1, ...newJamoCounts);
  return syllables
    .filter((_, index) => newJamoCounts[index] === maxCount)
    .sort((first, second) => countStrokes(first) - countStrokes(second))[0];
}

/** Counts by jamo, because laying out every syllable of a long message takes much longer. */
export function countStrokes(syllable: string): number {
  return getSyllableJamo(syllable).reduce((sum, jamo) => sum + getGuideStrokes(jamo).length, 0);
}

/**
 * Returns a small subset of syllables, in their order, that has every jamo of syllables outside
 * knownJamo (greedy set cover). Members of requiredSyllables that are in syllables always stay.
 */
export function selectKeySyllables(
  syllables: readonly string[],
  knownJamo: readonly string[],
  requiredSyllables: readonly string[] = [],
): string[] {
  const selection = new Set(syllables.filter((syllable) => requiredSyllables.includes(syllable)));
  const getCoveredJamo = (): Set<string> =>
    new Set([...knownJamo, ...[...selection].flatMap(getSyllableJamo)]);

  const addedSyllables: string[] = [];
  let bestSyllable = findBestSyllable(syllables, getCoveredJamo());
  while (bestSyllable !== undefined) {
    selection.add(bestSyllable);
    addedSyllables.push(bestSyllable);
    bestSyllable = findBestSyllable(syllables, getCoveredJamo());
  }

  // Later choices can make an earlier one redundant.
  for (const syllable of addedSyllables) {
    selection.delete(syllable);
    if (countNewJamo(syllable, getCoveredJamo()) > 0) selection.add(syllable);
  }
  return syllables.filter((syllable) => selection.has(syllable));
}
