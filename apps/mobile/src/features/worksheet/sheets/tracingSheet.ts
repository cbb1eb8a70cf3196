import { defineGlyphs, renderGlyph, TRACING_COLOR } from './glyphs';
import { formatNumber } from './markup';
import type { PrintSize } from './paper';
import type { PrintSheet } from './sheet';
import { getWritingArea, renderStationery, STATIONERY } from './stationery';
import { renderLines, renderSvg, renderText } from './svg';
import { FONT_SCALE, layOutLetter, type PlacedSegment } from './tracingLayout';
import { repeatPath } from '../../../components/stickers/paths';
import { hasGuide } from '../../../hangul';
import type { CardLetter } from '../../card-maker/text/cardLetter';
import type { Occasion } from '../../cards/card';
import { fitFontSize } from '../textWidth';

// Heights above the ruled line, in units of the glyph size.
const GLYPH_TOP_OFFSET = 1.05;
const BASELINE_OFFSET = 0.24;

/** Returns the whole of letter in faint strokes, on the letter paper of occasion. */
export function createTracingSheet(
  letter: CardLetter,
  occasion: Occasion,
  paper: PrintSize,
): PrintSheet {
  const stationery = STATIONERY[occasion];
  const area = getWritingArea(paper);
  const { glyphSize, lineCount, pages } = layOutLetter(letter, area);

  function getRuleY(lineIndex: number): number {
    return area.top + ((lineIndex + 1) * area.height) / lineCount;
  }

  function renderSegment({ text, left, width }: PlacedSegment, ruleY: number): string {
    const x = area.left + left;
    if (hasGuide(text)) {
      const y = ruleY - GLYPH_TOP_OFFSET * glyphSize;
      return renderGlyph(text, { x, y, size: glyphSize, color: TRACING_COLOR });
    }
    return renderText(text, {
      x: x + width / 2,
      y: ruleY - BASELINE_OFFSET * glyphSize,
      fontSize: fitFontSize(text, FONT_SCALE * glyphSize, area.width),
      color: TRACING_COLOR,
    });
  }

  function renderPage(pageIndex: number): string {
    const lines = pages[pageIndex];
    const texts = lines.flat().map(({ text }) => text);
    const rules = repeatPath(
      lineCount,
      (lineIndex) => `M${area.left} ${formatNumber(getRuleY(lineIndex))}h${area.width}`,
    );
    return renderSvg(paper, [
      defineGlyphs(texts.filter(hasGuide)),
      ...renderStationery(stationery, paper),
      renderLines(rules, { color: stationery.ruleColor, width: 0.25 }),
      ...lines.flatMap((segments, lineIndex) =>
        segments.map((segment) => renderSegment(segment, getRuleY(lineIndex))),
      ),
    ]);
  }

  return { paper, pageCount: pages.length, renderPage };
}
