import { escapeText, formatNumber, renderElement } from './markup';
import type { PrintSize } from './paper';
import type { Shape } from '../../../components/stickers/shapes';
import { getStickerShapes, type StickerId } from '../../../components/stickers/stickerCatalog';
import type { TextDirection } from '../../../locales/languages';
import { colors } from '../../../theme/colors';

export interface TextStyle {
  x: number;
  /** The baseline. */
  y: number;
  fontSize: number;
  /** 'start' is the left edge in every language. */
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  isBold?: boolean;
}

interface LineStyle {
  color: string;
  width: number;
  dashArray?: string;
}

interface StickerPlacement {
  centerX: number;
  centerY: number;
  size: number;
  /** In degrees, clockwise. */
  rotation?: number;
}

const FONT_FAMILY = 'Helvetica, Arial, sans-serif';
const STICKER_BOX_SIZE = 100;
const RIGHT_TO_LEFT_EMBEDDING = '\u202B';
const POP_DIRECTIONAL_FORMATTING = '\u202C';

export function renderSvg({ width, height }: PrintSize, children: string[]): string {
  return renderElement('svg', { viewBox: `0 0 ${width} ${height}` }, children);
}

export function formatTransform(x: number, y: number, scale = 1): string {
  return `translate(${formatNumber(x)} ${formatNumber(y)}) scale(${formatNumber(scale)})`;
}

/** Sets the base direction of text. react-native-svg ignores the direction attribute. */
export function applyDirection(text: string, direction: TextDirection): string {
  return direction === 'rtl' ? RIGHT_TO_LEFT_EMBEDDING + text + POP_DIRECTIONAL_FORMATTING : text;
}

export function renderText(text: string, style: TextStyle): string {
  const attributes = {
    x: style.x,
    y: style.y,
    fill: style.color ?? colors.text,
    'font-family': FONT_FAMILY,
    'font-size': style.fontSize,
    'font-weight': style.isBold ? 'bold' : undefined,
    'text-anchor': style.anchor ?? 'middle',
  };
  return renderElement('text', attributes, [escapeText(text)]);
}

export function renderLines(path: string, { color, width, dashArray }: LineStyle): string {
  return renderElement('path', {
    d: path,
    fill: 'none',
    stroke: color,
    'stroke-width': width,
    'stroke-dasharray': dashArray,
  });
}

/** The markup form of ShapeGroup. */
export function renderShapes(shapes: readonly Shape[], transform: string): string {
  const paths = shapes.map((shape) =>
    renderElement('path', {
      d: shape.path,
      fill: shape.fill ?? 'none',
      'fill-rule': shape.fillRule,
      'fill-opacity': shape.fillOpacity,
      stroke: shape.stroke,
      'stroke-width': shape.strokeWidth,
      transform: shape.transform,
    }),
  );
  const attributes = { transform, 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return renderElement('g', attributes, paths);
}

export function renderSticker(
  stickerId: StickerId,
  { centerX, centerY, size, rotation = 0 }: StickerPlacement,
): string {
  const placement = formatTransform(centerX, centerY, size / STICKER_BOX_SIZE);
  const offset = -STICKER_BOX_SIZE / 2;
  return renderShapes(
    getStickerShapes(stickerId),
    `${placement} rotate(${rotation}) translate(${offset} ${offset})`,
  );
}
