import { unescapeText } from '../sheets/markup';

function findGlyphs(svg: string, pattern: RegExp): string[] {
  return [...svg.matchAll(pattern)].map(([, code]) => String.fromCharCode(parseInt(code, 16)));
}

export function getDefinedGlyphs(svg: string): string[] {
  return findGlyphs(svg, /id="glyph-(\w+)"/g);
}

/** Returns the characters that svg draws in color, in document order. */
export function getDrawnGlyphs(svg: string, color: string): string[] {
  return findGlyphs(svg, new RegExp(`href="#glyph-(\\w+)"[^>]*stroke="${color}"`, 'g'));
}

export function getTexts(svg: string): string[] {
  return [...svg.matchAll(/>([^<]*)<\/text>/g)].map(([, text]) => unescapeText(text));
}
