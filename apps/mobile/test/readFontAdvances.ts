import { readFileSync } from 'node:fs';

const SYLLABLE_COUNT = 11_172;

function findTable(font: Buffer, tag: string) {
  return font.readUInt32BE(font.indexOf(tag) + 8);
}

/** Looks codePoint up in a cmap subtable of format 4. */
function getGlyphIndex(subtable: Buffer, codePoint: number) {
  const arraySize = subtable.readUInt16BE(6);
  let segment = 0;
  while (subtable.readUInt16BE(14 + segment) < codePoint) segment += 2;
  const startCode = subtable.readUInt16BE(16 + arraySize + segment);
  const delta = subtable.readInt16BE(16 + 2 * arraySize + segment);
  const rangePosition = 16 + 3 * arraySize + segment;
  const rangeOffset = subtable.readUInt16BE(rangePosition);
  if (rangeOffset === 0) return (codePoint + delta) & 0xffff;
  return subtable.readUInt16BE(rangePosition + rangeOffset + 2 * (codePoint - startCode));
}

/** Returns the entry of fontAdvances.json for the TrueType file at fontPath. */
export function readFontAdvances(fontPath: string) {
  const font = readFileSync(fontPath);
  const unitsPerEm = font.readUInt16BE(findTable(font, 'head') + 18);
  const metricCount = font.readUInt16BE(findTable(font, 'hhea') + 34);
  const metrics = font.subarray(findTable(font, 'hmtx'));
  const cmap = font.subarray(findTable(font, 'cmap'));
  const subtable = cmap.subarray(cmap.readUInt32BE(8));

  const encodeRange = (firstCodePoint: number, length: number) =>
    Array.from({ length }, (_, index) => {
      const glyphIndex = getGlyphIndex(subtable, firstCodePoint + index);
      const advance = metrics.readUInt16BE(4 * Math.min(glyphIndex, metricCount - 1));
      return Math.ceil((32 * advance) / unitsPerEm).toString(36);
    }).join('');

  const syllables = encodeRange(0xac00, SYLLABLE_COUNT);
  return {
    ascii: encodeRange(0x20, 95),
    syllables: new Set(syllables).size === 1 ? syllables[0] : syllables,
  };
}
