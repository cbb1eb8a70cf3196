/** Returns the number of Unicode code points after NFC normalization, as the server counts them. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}
