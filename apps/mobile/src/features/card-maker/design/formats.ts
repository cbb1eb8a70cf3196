import type { Size } from '../../../components/useLayoutSize';
import type { PixelSize } from '../../../services/viewCapture';

export const CARD_FORMATS = ['portrait', 'square', 'story', 'photocard'] as const;

export type CardFormat = (typeof CARD_FORMATS)[number];

/** The size of the exported PNG. */
export const FORMAT_PIXEL_SIZES: Record<CardFormat, PixelSize> = {
  portrait: { width: 1080, height: 1350 },
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
  photocard: { width: 1100, height: 1700 },
};

/** Returns the height of format in card units. One card unit is the width of the card. */
export function getCardHeight(format: CardFormat): number {
  const { width, height } = FORMAT_PIXEL_SIZES[format];
  return height / width;
}

/** Returns the largest size with the aspect ratio of content that fits in bounds. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.max(0, Math.min(bounds.width / content.width, bounds.height / content.height));
  return { width: content.width * scale, height: content.height * scale };
}
