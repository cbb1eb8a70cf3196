import type { PrintSize } from './paper';
import type { SheetContext } from './sheet';
import {
  applyDirection,
  formatTransform,
  renderShapes,
  renderSticker,
  renderSvg,
  renderText,
  type TextStyle,
} from './svg';
import { getSpritePaths, getSpriteSize } from '../../../components/pixel/sprite';
import { WORDMARK_SPRITE } from '../../../components/pixel/wordmarkSprite';
import { fillPath } from '../../../components/stickers/shapes';
import { colors } from '../../../theme/colors';
import { fitFontSize } from '../textWidth';

interface PageLabels {
  title: string;
  instruction: string;
  pageNumber?: string;
}

interface LabelStyle extends Omit<TextStyle, 'x' | 'anchor'> {
  /** The edge of the content area that the label touches, in reading direction. */
  edge: 'start' | 'end';
  maxWidth: number;
}

export const CONTENT_WIDTH = 182;
const HEADER_HEIGHT = 35;
const FOOTER_HEIGHT = 21.5;
const FOOTER_BASELINE_OFFSET = 12.5;
const MASCOT_SIZE = 19;
const WORDMARK_WIDTH = 15;
const MAX_TITLE_LENGTH = 50;

/** Returns the area between the header and the footer. */
export function getContentArea(paper: PrintSize): { left: number; top: number; height: number } {
  return {
    left: (paper.width - CONTENT_WIDTH) / 2,
    top: HEADER_HEIGHT,
    height: paper.height - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
}

function renderLabel(text: string, style: LabelStyle, { paper, direction }: SheetContext): string {
  const { left } = getContentArea(paper);
  const isOnLeft = (style.edge === 'start') === (direction === 'ltr');
  return renderText(applyDirection(text, direction), {
    color: colors.textMuted,
    ...style,
    x: isOnLeft ? left : left + CONTENT_WIDTH,
    anchor: isOnLeft ? 'start' : 'end',
    fontSize: fitFontSize(text, style.fontSize, style.maxWidth),
  });
}

function renderHeader({ title, instruction }: PageLabels, context: SheetContext): string[] {
  const style = { edge: 'start', maxWidth: CONTENT_WIDTH - MASCOT_SIZE * 1.5 } as const;
  const mascotOffset = (CONTENT_WIDTH - MASCOT_SIZE) / 2;
  return [
    renderLabel(title, { ...style, y: 21, fontSize: 7, color: colors.text, isBold: true }, context),
    renderLabel(instruction, { ...style, y: 28.5, fontSize: 3.6 }, context),
    renderSticker('mascot-standing', {
      centerX:
        context.paper.width / 2 + (context.direction === 'ltr' ? mascotOffset : -mascotOffset),
      centerY: 22,
      size: MASCOT_SIZE,
    }),
  ];
}

function renderWordmark(centerX: number, baseline: number): string {
  const { columnCount, rowCount } = getSpriteSize(WORDMARK_SPRITE);
  const pixelSize = WORDMARK_WIDTH / columnCount;
  return renderShapes(
    getSpritePaths(WORDMARK_SPRITE).map(({ path, color }) => fillPath(path, color)),
    formatTransform(centerX - WORDMARK_WIDTH / 2, baseline - rowCount * pixelSize, pixelSize),
  );
}

function truncateTitle(title: string): string {
  const characters = Array.from(title);
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('')}…`;
}

function renderFooter({ pageNumber }: PageLabels, context: SheetContext): string[] {
  const y = context.paper.height - FOOTER_BASELINE_OFFSET;
  const style = { y, fontSize: 3, maxWidth: CONTENT_WIDTH / 2 - WORDMARK_WIDTH };
  return [
    renderLabel(truncateTitle(context.cardTitle), { ...style, edge: 'start' }, context),
    renderWordmark(context.paper.width / 2, y),
    pageNumber === undefined ? '' : renderLabel(pageNumber, { ...style, edge: 'end' }, context),
  ];
}

/** Renders content on a page whose header and footer follow the reading direction. */
export function renderLabeledPage(
  content: string[],
  labels: PageLabels,
  context: SheetContext,
): string {
  return renderSvg(context.paper, [
    ...renderHeader(labels, context),
    ...content,
    ...renderFooter(labels, context),
  ]);
}
