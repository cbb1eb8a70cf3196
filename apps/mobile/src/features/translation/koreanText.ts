/** Control characters other than whitespace, zero-width characters and direction marks. */
const INVISIBLE_CHARACTERS =
  /(?!\s)\p{Cc}|[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/gu;

/** Returns the non-blank lines of typed or pasted text, in NFC and with single spaces. */
export function splitKoreanLines(text: string): string[] {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Returns text in the form that the server delivers and a card stores. */
export function normalizeKoreanText(text: string): string {
  return splitKoreanLines(text).join('\n');
}
