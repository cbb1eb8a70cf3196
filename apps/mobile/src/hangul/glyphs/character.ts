import { isJamo, isVowel } from '../jamo';
import { decomposeSyllable, getSyllableJamo, isSyllable } from '../syllable';
import { drawConsonant } from './consonants';
import type { Form } from './form';
import { getSingleConsonantSlots, placeSingleVowel } from './jamoLayout';
import { layOutSyllable } from './syllableLayout';
import { drawVowel } from './vowels';

/** Returns the jamo of character in writing order. Throws a RangeError if it is not Hangul. */
export function getCharacterJamo(character: string): string[] {
  if (isJamo(character)) return [character];
  if (isSyllable(character)) return getSyllableJamo(character);
  throw new RangeError(`character is not a Hangul syllable or jamo: "${character}"`);
}

function drawSingleJamo(jamo: string): Form[] {
  return isVowel(jamo)
    ? drawVowel(placeSingleVowel(jamo), [])
    : getSingleConsonantSlots(jamo).flatMap((slot) => drawConsonant(jamo, slot, 'below'));
}

function drawSyllableJamo(syllable: string, jamoIndex: number): Form[] {
  const parts = decomposeSyllable(syllable);
  const { initialSlot, vowelPlacement, finalSlot } = layOutSyllable(parts);
  const drawInitial = (): Form[] =>
    drawConsonant(parts.initial, initialSlot, vowelPlacement.bar ? 'above' : 'beside');
  const drawFinal = (): Form[] =>
    parts.final === null ? [[]] : drawConsonant(parts.final, finalSlot, 'below');
  if (jamoIndex === 0) return drawInitial();
  if (jamoIndex === 2) return drawFinal();
  return drawVowel(vowelPlacement, [...drawInitial()[0], ...drawFinal()[0]]);
}

/** Returns the forms of the jamo at jamoIndex of getCharacterJamo(character), at its position. */
export function drawJamo(character: string, jamoIndex: number): Form[] {
  return isJamo(character) ? drawSingleJamo(character) : drawSyllableJamo(character, jamoIndex);
}
