import { type Box, interpolate } from '../geometry';
import { isJamo, isVowel, splitJamo } from '../jamo';
import { decomposeSyllable } from '../syllable';
import { drawConsonant } from './consonants';
import { fitPath } from './path';

const VOWEL_SHAPES: Record<string, string[]> = {
  ㅏ: ['M.4 0 L.4 1', 'M.4 .5 L1 .5'],
  ㅐ: ['M.2 0 L.2 1', 'M.2 .5 L.8 .5', 'M.8 0 L.8 1'],
  ㅑ: ['M.4 0 L.4 1', 'M.4 .35 L1 .35', 'M.4 .65 L1 .65'],
  ㅒ: ['M.2 0 L.2 1', 'M.2 .35 L.8 .35', 'M.2 .65 L.8 .65', 'M.8 0 L.8 1'],
  ㅓ: ['M.1 .5 L.7 .5', 'M.7 0 L.7 1'],
  ㅔ: ['M0 .5 L.4 .5', 'M.4 0 L.4 1', 'M.9 0 L.9 1'],
  ㅕ: ['M.1 .35 L.7 .35', 'M.1 .65 L.7 .65', 'M.7 0 L.7 1'],
  ㅖ: ['M0 .35 L.4 .35', 'M0 .65 L.4 .65', 'M.4 0 L.4 1', 'M.9 0 L.9 1'],
  ㅣ: ['M.6 0 L.6 1'],
  ㅗ: ['M.5 0 L.5 1', 'M0 1 L1 1'],
  ㅛ: ['M.35 0 L.35 1', 'M.65 0 L.65 1', 'M0 1 L1 1'],
  ㅜ: ['M0 0 L1 0', 'M.5 0 L.5 1'],
  ㅠ: ['M0 0 L1 0', 'M.35 0 L.35 1', 'M.65 0 L.65 1'],
  ㅡ: ['M0 .5 L1 .5'],
};

function drawConsonants(jamo: string, box: Box): string[] {
  const [first, second] = splitJamo(jamo);
  if (second === undefined) return drawConsonant(first, box);
  return [
    ...drawConsonant(first, { ...box, right: interpolate(box.left, box.right, 0.42) }),
    ...drawConsonant(second, { ...box, left: interpolate(box.left, box.right, 0.58) }),
  ];
}

/** Returns the stroke paths of each jamo of character. */
export function layOutCharacter(character: string): string[][] {
  if (isJamo(character) && !isVowel(character)) {
    return [drawConsonants(character, { left: 0.22, top: 0.22, right: 0.78, bottom: 0.78 })];
  }
  const { initial, vowel, final } = isVowel(character)
    ? { initial: null, vowel: character, final: null }
    : decomposeSyllable(character);
  const bottom = final === null ? 0.88 : 0.55;
  const parts = splitJamo(vowel);
  const bar = parts.find((part) => 'ㅗㅛㅜㅠㅡ'.includes(part));
  const hasStem = parts.some((part) => part !== bar);
  const barBox = {
    left: 0.1,
    right: hasStem ? 0.56 : 0.9,
    top: bottom * 0.75,
    bottom: bottom * 0.97,
  };
  const stemBox = { left: 0.6, right: 0.9, top: 0.1, bottom };
  const vowelPaths = parts.flatMap((part) =>
    VOWEL_SHAPES[part].map((path) => fitPath(path, part === bar ? barBox : stemBox)),
  );
  if (initial === null) return [vowelPaths];
  const initialPaths = drawConsonants(initial, {
    left: hasStem ? 0.13 : 0.24,
    right: hasStem ? 0.51 : 0.76,
    top: bottom * 0.2,
    bottom: bottom * (bar === undefined ? 0.85 : 0.62),
  });
  if (final === null) return [initialPaths, vowelPaths];
  const finalBox = { left: 0.25, right: 0.77, top: 0.64, bottom: 0.9 };
  return [initialPaths, vowelPaths, drawConsonants(final, finalBox)];
}
