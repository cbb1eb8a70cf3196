import { splitKoreanLines } from './koreanText';
import { checkLineTone, type LineTone } from './toneCheck';
import type { Translation } from './translation';

export interface BodyLine {
  korean: string;
  /** Null for a line that the user wrote. */
  gloss: string | null;
  /** True when gloss is that of the line before the user changed it. */
  isGlossOutdated: boolean;
  tone: LineTone;
}

/**
 * Returns each line of koreanText with its tone and its gloss from translation. An unchanged line
 * keeps its gloss at any position. A changed line gets the gloss of the line that it replaced.
 */
export function getBodyLines(
  koreanText: string,
  translation: Pick<Translation, 'koreanText' | 'gloss'> | undefined,
): BodyLine[] {
  const lines = splitKoreanLines(koreanText);
  const originalLines = splitKoreanLines(translation?.koreanText ?? '');
  const glossLines = translation?.gloss.split('\n') ?? [];
  let nextOriginalIndex = 0;

  function findOriginalIndex(line: string): number {
    const laterIndex = originalLines.indexOf(line, nextOriginalIndex);
    if (laterIndex !== -1) return laterIndex;
    if (originalLines.includes(line)) return originalLines.indexOf(line);
    return lines.includes(originalLines[nextOriginalIndex]) ? -1 : nextOriginalIndex;
  }

  return lines.map((korean, index) => {
    const originalIndex = findOriginalIndex(korean);
    if (originalIndex !== -1) nextOriginalIndex = originalIndex + 1;
    const gloss = glossLines[originalIndex] || null;
    return {
      korean,
      gloss,
      isGlossOutdated: gloss !== null && korean !== originalLines[originalIndex],
      tone: checkLineTone(korean, lines[index + 1]),
    };
  });
}
