import type { CardDesign, Placement } from './cardDesign';
import { type CardFormat, getCardHeight } from './formats';
import type { StickerId } from '../../../components/stickers/stickerCatalog';
import { layOutPhotoFrame } from '../photo/photoFrames';

/** A rectangle around the centre (x, y), in card units, rotated clockwise by rotation degrees. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
  rotation: number;
}

/** A number is the id of a placed sticker. */
export type LayerId = 'text' | 'photo' | number;

/** A part of the card that the user can move. */
export interface Layer {
  id: LayerId;
  frame: Frame;
  stickerId?: StickerId;
}

/** Returns the card units per unit of Placement.scale. A low card shrinks its stickers and photo. */
function getScaleUnit(format: CardFormat): number {
  return Math.min(1, getCardHeight(format) / getCardHeight('portrait'));
}

export function getSquareFrame({ x, y, scale, rotation }: Placement, format: CardFormat): Frame {
  const side = scale * getScaleUnit(format);
  return { x, y: y * getCardHeight(format), width: side, height: side, rotation };
}

export function getTextFrame({ textBox, format }: Pick<CardDesign, 'textBox' | 'format'>): Frame {
  const cardHeight = getCardHeight(format);
  const { x, y, w, h } = textBox;
  return { x, y: y * cardHeight, width: w, height: h * cardHeight, rotation: 0 };
}

/** Returns the layers of design from back to front. */
export function getLayers(design: CardDesign, isPhotoAvailable = true): Layer[] {
  const layers: Layer[] = [{ id: 'text', frame: getTextFrame(design) }];
  if (design.photoCrop && isPhotoAvailable) {
    const square = getSquareFrame(design.photoPlacement, design.format);
    const { width, height } = layOutPhotoFrame(design.photoFrameId, design.photoCrop, square.width);
    layers.push({ id: 'photo', frame: { ...square, width, height } });
  }
  for (const { id, stickerId, ...placement } of design.stickers) {
    layers.push({ id, stickerId, frame: getSquareFrame(placement, design.format) });
  }
  return layers;
}

function roundValue(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

/** Returns design with the layer at frame. The text size follows the area of its box. */
export function setLayerFrame(design: CardDesign, layerId: LayerId, frame: Frame): CardDesign {
  const cardHeight = getCardHeight(design.format);
  const center = { x: roundValue(frame.x), y: roundValue(frame.y / cardHeight) };
  if (layerId === 'text') {
    const w = roundValue(frame.width);
    const h = roundValue(frame.height / cardHeight);
    const areaRatio = (w * h) / (design.textBox.w * design.textBox.h);
    const size = roundValue(design.textBox.size * Math.sqrt(areaRatio));
    return { ...design, textBox: { ...center, w, h, size } };
  }

  const placement = {
    ...center,
    scale: roundValue(Math.max(frame.width, frame.height) / getScaleUnit(design.format)),
    rotation: roundValue(frame.rotation % 360),
  };
  if (layerId === 'photo') return { ...design, photoPlacement: placement };
  return {
    ...design,
    stickers: design.stickers.map((sticker) =>
      sticker.id === layerId ? { ...sticker, ...placement } : sticker,
    ),
  };
}
