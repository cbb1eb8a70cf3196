import { isJamo, isVowel } from '../jamo';
import { decomposeSyllable, isSyllable } from '../syllable';
import { drawConsonant } from './consonants';
import type { Form } from './form';
import { getSingleConsonantSlots, placeSingleVowel } from './jamoLayout';
import { samplePath } from './path';
import { layOutSyllable } from './syllableLayout';
import { drawVowel } from './vowels';

/** A jamo at its position in a character. */
export interface StrokeGlyph {
  jamo: string;
  forms: Form[];
}

function drawSingleJamo(jamo: string): StrokeGlyph {
  const forms = isVowel(jamo)
    ? drawVowel(placeSingleVowel(jamo), [])
    : getSingleConsonantSlots(jamo).flatMap((slot) => drawConsonant(jamo, slot, 'below'));
  return { jamo, forms };
}

function drawSyllable(syllable: string): StrokeGlyph[] {
  const parts = decomposeSyllable(syllable);
  const { initial, vowel, final } = parts;
  const { initialSlot, vowelPlacement, finalSlot } = layOutSyllable(parts);
  const position = vowelPlacement.bar ? 'above' : 'beside';
  const initialGlyph = { jamo: initial, forms: drawConsonant(initial, initialSlot, position) };
  const finalGlyphs =
    final === null ? [] : [{ jamo: final, forms: drawConsonant(final, finalSlot, 'below') }];
  const obstacles = [initialGlyph, ...finalGlyphs].flatMap(({ forms }) =>
    forms[0].flatMap(samplePath),
  );
  const vowelGlyph = { jamo: vowel, forms: drawVowel(vowelPlacement, obstacles) };
  return [initialGlyph, vowelGlyph, ...finalGlyphs];
}

/** Returns the glyph of each jamo of character, in writing order. */
export function drawCharacter(character: string): StrokeGlyph[] {
  if (isJamo(character)) return [drawSingleJamo(character)];
  if (isSyllable(character)) return drawSyllable(character);
  throw new RangeError(`character is not a Hangul syllable or jamo: "${character}"`);
}
