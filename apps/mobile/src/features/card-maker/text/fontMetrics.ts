import FONT_ADVANCES from './fontAdvances.json';
import type { FontId } from '../design/cardDesign';

/** The font size per unit of text size. It gives the syllables of both fonts a similar height. */
export const FONT_SCALES: Record<FontId, number> = { 'nanum-pen': 1, 'poor-story': 0.76 };

const FIRST_ASCII = 0x20;
const LAST_ASCII = 0x7e;
const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;

/** Generous advances, in em, for the characters that the system's fonts draw. */
const FALLBACK_ADVANCES: [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}\p{Emoji_Modifier}]/u, 0],
  [/\p{Extended_Pictographic}/u, 1.4],
  // The narrow Arabic letters: alef, dal to zain, lam and waw.
  [/[\u0627\u062F-\u0632\u0644\u0648]/, 0.42],
  [/[\u00C0-\u1FFF]/, 0.8],
];

/** fontAdvances.json has one base-36 digit per character: its advance in 1/32 em, rounded up. */
function decodeAdvance(digits: string, index: number): number {
  // A range whose characters all have the same advance has a single digit.
  return parseInt(digits[index] ?? digits, 36) / 32;
}

function getAdvance(character: string, fontId: FontId): number {
  const code = character.charCodeAt(0);
  const { ascii, syllables } = FONT_ADVANCES[fontId];
  if (code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE) {
    return decodeAdvance(syllables, code - FIRST_SYLLABLE);
  }
  if (code >= FIRST_ASCII && code <= LAST_ASCII) return decodeAdvance(ascii, code - FIRST_ASCII);
  return FALLBACK_ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
}

/** Returns the width of text in units of the text size. It is the same on every platform. */
export function measureText(text: string, fontId: FontId): number {
  let width = 0;
  for (const character of text) width += getAdvance(character, fontId);
  return width * FONT_SCALES[fontId];
}
