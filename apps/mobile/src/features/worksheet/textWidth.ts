/** Advances in em, slightly above those of Helvetica and Roboto. The first match applies. */
const ADVANCES: [pattern: RegExp, advance: number][] = [
  [/[\p{Mn}\p{Cf}\p{Emoji_Modifier}]/u, 0],
  [/\p{Extended_Pictographic}/u, 1.3],
  [/[ijlI.,:;!'’| ]/, 0.28],
  [/[frt()/-]/, 0.35],
  [/[mwMW@%ЖМФШЩЫЮжмфшщыю]/, 0.92],
  [/[\p{Lu}&]/u, 0.72],
  [/[\u0600-\u06FF]/, 0.52],
  [/[\u0900-\u0E7F]/, 0.68],
  [/[\u0020-\u1FFF]/, 0.57],
];
const FULL_WIDTH_ADVANCE = 1;

/** Returns the approximate width of text in em. The system font that draws it cannot be measured. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += ADVANCES.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH_ADVANCE;
  }
  return width;
}

/** Returns fontSize, reduced as far as needed for text to fit in maxWidth. */
export function fitFontSize(text: string, fontSize: number, maxWidth: number): number {
  return Math.min(fontSize, maxWidth / estimateTextWidth(text));
}
