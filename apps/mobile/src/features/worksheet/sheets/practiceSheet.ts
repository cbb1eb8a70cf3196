import { defineGlyphs, renderGlyph, TRACING_COLOR } from './glyphs';
import { CONTENT_WIDTH, getContentArea, renderLabeledPage } from './labeledPage';
import { renderElement } from './markup';
import type { PrintSheet, SheetContext } from './sheet';
import { formatTransform, renderLines, renderText } from './svg';
import { getStrokeNumberCenters } from '../../../components/ink/strokeNumberLayout';
import { createRectangle, repeatPath } from '../../../components/stickers/paths';
import { getGuideStrokes, getSyllableJamo, romanizeText } from '../../../hangul';
import { colors } from '../../../theme/colors';
import { getDistinctSyllables } from '../../practice/messageText';
import { splitChunks } from '../chunks';
import { fitFontSize } from '../textWidth';

const SQUARE_SIZE = 20;
const SQUARE_COUNT = 7;
const FAINT_COPY_COUNT = 3;
const CORNER_RADIUS = 1.5;
const MIN_ROW_GAP = 2.5;
/** A row holds the model, then the romanization, then the squares. */
const SQUARES_WIDTH = SQUARE_COUNT * SQUARE_SIZE;
const SQUARES_LEFT = CONTENT_WIDTH - SQUARES_WIDTH;
const ROMANIZATION_CENTER = (SQUARE_SIZE + SQUARES_LEFT) / 2;
const JAMO_SIZE = 5;
const NUMBER_RADIUS = 1.1;
const NUMBER_FONT_SIZE = 1.7;
const MAX_NUMBER_WIDTH = 1.6;

function renderSquares(left: number, squareCount: number, color: string): string[] {
  const width = squareCount * SQUARE_SIZE;
  const createVerticalLine = (offset: number): string =>
    `M${left + offset * SQUARE_SIZE} 0v${SQUARE_SIZE}`;
  const crosses =
    `M${left} ${SQUARE_SIZE / 2}h${width}` +
    repeatPath(squareCount, (index) => createVerticalLine(index + 0.5));
  const dividers = repeatPath(squareCount - 1, (index) => createVerticalLine(index + 1));
  const outline = createRectangle(
    left + width / 2,
    SQUARE_SIZE / 2,
    width,
    SQUARE_SIZE,
    CORNER_RADIUS,
  );
  return [
    renderLines(crosses, { color: colors.outlineMuted, width: 0.12, dashArray: '0.8 0.8' }),
    renderLines(outline + dividers, { color, width: 0.25 }),
  ];
}

function renderStrokeNumbers(syllable: string): string[] {
  const centers = getStrokeNumberCenters(getGuideStrokes(syllable), NUMBER_RADIUS / SQUARE_SIZE);
  return centers.flatMap((center, index) => {
    const x = center.x * SQUARE_SIZE;
    const y = center.y * SQUARE_SIZE;
    const label = String(index + 1);
    const fontSize = fitFontSize(label, NUMBER_FONT_SIZE, MAX_NUMBER_WIDTH);
    return [
      renderElement('circle', { cx: x, cy: y, r: NUMBER_RADIUS, fill: colors.primary }),
      renderText(label, {
        x,
        y: y + fontSize * 0.36,
        fontSize,
        color: colors.onPrimary,
        isBold: true,
      }),
    ];
  });
}

function renderJamo(syllable: string): string[] {
  const syllableJamo = getSyllableJamo(syllable);
  const left = ROMANIZATION_CENTER - (syllableJamo.length * JAMO_SIZE) / 2;
  return syllableJamo.map((jamo, index) =>
    renderGlyph(jamo, {
      x: left + index * JAMO_SIZE,
      y: 11.5,
      size: JAMO_SIZE,
      color: colors.textMuted,
    }),
  );
}

/** Renders one row with its top left corner at the origin. */
function renderRow(syllable: string): string[] {
  const renderCopy = (x: number, color: string): string =>
    renderGlyph(syllable, { x, y: 0, size: SQUARE_SIZE, color });
  return [
    ...renderSquares(0, 1, colors.outline),
    renderCopy(0, colors.text),
    ...renderStrokeNumbers(syllable),
    renderText(romanizeText(syllable), {
      x: ROMANIZATION_CENTER,
      y: 8.5,
      fontSize: 4.2,
      isBold: true,
    }),
    ...renderJamo(syllable),
    ...renderSquares(SQUARES_LEFT, SQUARE_COUNT, colors.airmailRed),
    ...Array.from({ length: FAINT_COPY_COUNT }, (_value, index) =>
      renderCopy(SQUARES_LEFT + index * SQUARE_SIZE, TRACING_COLOR),
    ),
  ];
}

/** Returns a sheet with one row per distinct syllable of letterText. It has no page without one. */
export function createPracticeSheet(letterText: string, context: SheetContext): PrintSheet {
  const { paper, t } = context;
  const area = getContentArea(paper);
  const rowCount = Math.floor((area.height + MIN_ROW_GAP) / (SQUARE_SIZE + MIN_ROW_GAP));
  const rowSpacing = (area.height - SQUARE_SIZE) / (rowCount - 1);
  const pages = splitChunks(getDistinctSyllables(letterText), rowCount);

  function renderPage(pageIndex: number): string {
    const syllables = pages[pageIndex];
    const definitions = defineGlyphs([...syllables, ...syllables.flatMap(getSyllableJamo)]);
    const rows = syllables.map((syllable, rowIndex) => {
      const transform = formatTransform(area.left, area.top + rowIndex * rowSpacing);
      return renderElement('g', { transform }, renderRow(syllable));
    });
    const labels = {
      title: t('sheets.practice.title'),
      instruction: t('sheets.practice.instruction'),
      pageNumber: t('print.page', { page: pageIndex + 1, total: pages.length }),
    };
    return renderLabeledPage([definitions, ...rows], labels, context);
  }

  return { paper, pageCount: pages.length, renderPage };
}
