import { getContentArea, renderLabeledPage } from './labeledPage';
import { renderElement } from './markup';
import type { PrintSize } from './paper';
import type { PrintSheet, SheetContext } from './sheet';
import { applyDirection, formatTransform, renderLines, renderText } from './svg';
import { repeatPath } from '../../../components/stickers/paths';
import { colors } from '../../../theme/colors';
import type { CardFormat } from '../../card-maker/design/formats';

export interface CardImage {
  uri: string;
  format: CardFormat;
}

/** Each size has the aspect ratio of the format's PNG. */
export const CARD_PRINT_SIZES: Record<CardFormat, PrintSize> = {
  portrait: { width: 100, height: 125 },
  square: { width: 100, height: 100 },
  story: { width: 90, height: 160 },
  photocard: { width: 55, height: 85 },
};

const CUT_MARK_GAP = 2;
const CUT_MARK_LENGTH = 7;
const RULER_LENGTH = 50;
const RULER_TICK_SPACING = 5;
const RULER_AREA_HEIGHT = 22;
const LINE_STYLE = { color: colors.outline, width: 0.2 };

/** Returns two marks per corner, in line with the edges of a card whose top left is the origin. */
function createCutMarks({ width, height }: PrintSize): string {
  const outerOffset = -CUT_MARK_GAP - CUT_MARK_LENGTH;
  const verticalMarks = [0, width].flatMap((x) =>
    [outerOffset, height + CUT_MARK_GAP].map((y) => `M${x} ${y}v${CUT_MARK_LENGTH}`),
  );
  const horizontalMarks = [0, height].flatMap((y) =>
    [outerOffset, width + CUT_MARK_GAP].map((x) => `M${x} ${y}h${CUT_MARK_LENGTH}`),
  );
  return [...verticalMarks, ...horizontalMarks].join('');
}

/** A ruler on the printout reveals whether the print dialog scaled the page. */
function renderRuler(label: string, centerX: number, y: number): string {
  const ticks = repeatPath(
    RULER_LENGTH / RULER_TICK_SPACING + 1,
    (index) => `M${index * RULER_TICK_SPACING} 0v${index % 2 === 0 ? -3 : -1.8}`,
  );
  return renderElement('g', { transform: formatTransform(centerX - RULER_LENGTH / 2, y) }, [
    renderLines(`M0 0h${RULER_LENGTH}${ticks}`, LINE_STYLE),
    renderText(label, { x: RULER_LENGTH / 2, y: 5.5, fontSize: 3.2, color: colors.textMuted }),
  ]);
}

/** Returns one page with image at the true size of its format, between cut marks. */
export function createCardSheet(image: CardImage, context: SheetContext): PrintSheet {
  const { paper, direction, t } = context;
  const { width, height } = CARD_PRINT_SIZES[image.format];
  const area = getContentArea(paper);
  const rulerY = area.top + area.height - RULER_AREA_HEIGHT;
  const transform = formatTransform((paper.width - width) / 2, (area.top + rulerY - height) / 2);

  function renderPage(): string {
    const card = renderElement('g', { transform }, [
      renderElement('image', { href: image.uri, width, height }),
      renderLines(createCutMarks({ width, height }), LINE_STYLE),
    ]);
    const rulerLabel = applyDirection(t('sheets.card.ruler', { length: RULER_LENGTH }), direction);
    const labels = {
      title: t('sheets.card.title'),
      instruction: t('sheets.card.instruction', { width, height }),
    };
    return renderLabeledPage(
      [card, renderRuler(rulerLabel, paper.width / 2, rulerY)],
      labels,
      context,
    );
  }

  return { paper, pageCount: 1, renderPage };
}
