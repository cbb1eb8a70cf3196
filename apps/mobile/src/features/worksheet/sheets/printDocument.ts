import { escapeText } from './markup';
import type { PrintSize } from './paper';
import { type PrintSheet, renderPages } from './sheet';
import type { Language } from '../../../locales/languages';
import type { PrintDocument } from '../../../services/printing';

const POINTS_PER_MILLIMETER = 72 / 25.4;
/** WebKit rounds the page height down, so a box of the full height would add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 2;

/** Rounding removes the floating-point error that would turn 612 points into 613 on a phone. */
function convertToPoints(millimeters: number): number {
  return Math.round(millimeters * POINTS_PER_MILLIMETER * 100) / 100;
}

/**
 * Chromium prints a CSS millimetre at its true size. WebKit prints it 6.7% larger, but shrinks a
 * document that overflows until it fits. A body as wide as the paper is therefore true in both.
 */
function createStyleSheet({ width, height }: PrintSize): string {
  return `
    @page { size: ${width}mm ${height}mm; margin: 0 }
    body { width: ${width}mm; margin: 0 }
    section { height: ${height - PAGE_HEIGHT_TOLERANCE}mm; overflow: hidden; break-inside: avoid }
    section + section { break-before: page }
    svg { display: block; width: ${width}mm; height: ${height}mm; text-rendering: geometricPrecision }
  `;
}

/** Returns sheet as HTML with one SVG per page. language selects the fonts of the labels. */
export function createPrintDocument(
  sheet: PrintSheet,
  title: string,
  language: Language,
): PrintDocument {
  const sections = renderPages(sheet).map((svg) => `<section>${svg}</section>`);
  const html = [
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
    `<title>${escapeText(title)}</title><style>${createStyleSheet(sheet.paper)}</style>`,
    `</head><body>${sections.join('')}</body></html>`,
  ].join('');
  return {
    title,
    html,
    pageWidth: convertToPoints(sheet.paper.width),
    pageHeight: convertToPoints(sheet.paper.height),
  };
}
