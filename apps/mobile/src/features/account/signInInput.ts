export const CODE_LENGTH = 6;

/** Zero-width characters and direction marks, which copying from a message can add. */
const INVISIBLE_CHARACTERS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const EMAIL_ADDRESS = /^[^\s@,<>]+@[^\s@,<>.]+(\.[^\s@,<>.]+)+$/;
/** A keyboard adds a space after a suggested word, and turns two spaces into a full stop. */
const SPACED_SEPARATOR = / ?([@.]) ?/g;
const TRAILING_PUNCTUATION = /[.,;]$/;
const DIGIT_SEPARATORS = /[ \u2010-\u2015-]/g;
/** The code points of zero in Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

/** NFKC converts full-width letters, digits and spaces to ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Returns the address as the server stores it, or null if text is not an e-mail address. */
export function parseEmailAddress(text: string): string | null {
  const address = normalizeText(text)
    .toLowerCase()
    .replace(/^.*<(.+)>$/, '$1')
    .replace(/^mailto:/, '')
    .replace(/。/g, '.')
    .replace(SPACED_SEPARATOR, '$1')
    .replace(TRAILING_PUNCTUATION, '');
  return EMAIL_ADDRESS.test(address) ? address : null;
}

function convertDigitToAscii(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function getDigitRuns(text: string): string[] {
  const asciiText = Array.from(normalizeText(text), convertDigitToAscii).join('');
  return asciiText.replace(DIGIT_SEPARATORS, '').match(/\d+/g) ?? [];
}

/**
 * Returns the ASCII digits of the code field after its text changed from previousCode to text. A
 * pasted whole code replaces the typed digits, and other numbers in the pasted text are ignored.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = getDigitRuns(insertedText).find((digits) => digits.length === CODE_LENGTH);
  return pastedCode ?? getDigitRuns(text).join('').slice(0, CODE_LENGTH);
}
