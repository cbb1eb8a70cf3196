import { estimateTextWidth } from './textWidth';
import { hasGuide } from '../../hangul';
import type { LetterCharacter } from '../card-maker/text/cardLetter';

/** Returns run with text appended: one run, or two if that exceeds maxRunWidth. */
function extendRun(run: string, text: string, maxRunWidth: number): string[] {
  if (estimateTextWidth(run + text) <= maxRunWidth) return [run + text];
  const breakIndex = run.includes('-') ? run.lastIndexOf('-') + 1 : run.length;
  return [run.slice(0, breakIndex), run.slice(breakIndex) + text];
}

/**
 * Splits word into segments. A segment is either one character that has a stroke guide, or a run
 * of other characters, which a font draws. maxRunWidth is in em.
 */
export function splitSegments(word: LetterCharacter[], maxRunWidth: number): string[] {
  const segments: string[] = [];
  for (const { text } of word) {
    const previous = segments.at(-1);
    if (previous === undefined || hasGuide(previous) || hasGuide(text)) segments.push(text);
    else segments.splice(-1, 1, ...extendRun(previous, text, maxRunWidth));
  }
  return segments;
}
