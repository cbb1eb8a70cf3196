import type { CardDesign, PlacedSticker, Placement } from './cardDesign';
import { getCardHeight } from './formats';
import { constrainFrame, scaleFrame } from './frameRules';
import { type Frame, getLayers, type LayerId, setLayerFrame } from './layers';
import { type TemplateId, TEMPLATES } from './templates';
import type { StickerId } from '../../../components/stickers/stickerCatalog';
import type { Size } from '../../../components/useLayoutSize';
import { getCenteredCrop } from '../photo/cropRules';

export const MAX_STICKER_COUNT = 50;

const DUPLICATE_OFFSET = 0.07;

export function isStickerLimitReached(design: CardDesign): boolean {
  return design.stickers.length >= MAX_STICKER_COUNT;
}

export function getNextStickerId(design: CardDesign): number {
  return Math.max(-1, ...design.stickers.map(({ id }) => id)) + 1;
}

function appendSticker(design: CardDesign, sticker: PlacedSticker): CardDesign {
  return isStickerLimitReached(design)
    ? design
    : { ...design, stickers: [...design.stickers, sticker] };
}

export function addSticker(
  design: CardDesign,
  stickerId: StickerId,
  placement: Placement,
): CardDesign {
  return appendSticker(design, { id: getNextStickerId(design), stickerId, ...placement });
}

/** Applies transform to the frame of a layer, within the limits of constrainFrame. */
function transformLayer(
  design: CardDesign,
  layerId: LayerId,
  transform: (frame: Frame) => Frame,
): CardDesign {
  const layer = getLayers(design).find(({ id }) => id === layerId);
  if (!layer) return design;
  const frame = constrainFrame(layerId, transform(layer.frame), getCardHeight(design.format));
  return setLayerFrame(design, layerId, frame);
}

export function moveLayer(
  design: CardDesign,
  layerId: LayerId,
  dx: number,
  dy: number,
): CardDesign {
  return transformLayer(design, layerId, (frame) => ({
    ...frame,
    x: frame.x + dx,
    y: frame.y + dy,
  }));
}

export function scaleLayer(design: CardDesign, layerId: LayerId, factor: number): CardDesign {
  return transformLayer(design, layerId, (frame) => scaleFrame(frame, factor));
}

export function rotateLayer(design: CardDesign, layerId: LayerId, degrees: number): CardDesign {
  return transformLayer(design, layerId, (frame) => ({
    ...frame,
    rotation: frame.rotation + degrees,
  }));
}

/** Puts the copy in front, offset towards the middle of the card. */
export function duplicateSticker(design: CardDesign, layerId: LayerId): CardDesign {
  const original = design.stickers.find(({ id }) => id === layerId);
  if (!original) return design;
  const moveInward = (value: number): number =>
    value + (value > 0.5 ? -DUPLICATE_OFFSET : DUPLICATE_OFFSET);
  return appendSticker(design, {
    ...original,
    id: getNextStickerId(design),
    x: moveInward(original.x),
    y: moveInward(original.y),
  });
}

export function bringStickerToFront(design: CardDesign, layerId: LayerId): CardDesign {
  const others = design.stickers.filter(({ id }) => id !== layerId);
  return {
    ...design,
    stickers: [...others, ...design.stickers.filter(({ id }) => id === layerId)],
  };
}

export function removeLayer(design: CardDesign, layerId: LayerId): CardDesign {
  if (layerId === 'photo') return { ...design, photoUri: null, photoSize: null, photoCrop: null };
  return { ...design, stickers: design.stickers.filter(({ id }) => id !== layerId) };
}

/** A template fills the photo's position with a sticker. A sticker that the user moved stays. */
function removePhotoPlaceholder(design: CardDesign): CardDesign {
  const { x, y } = design.photoPlacement;
  return {
    ...design,
    stickers: design.stickers.filter((sticker) => sticker.x !== x || sticker.y !== y),
  };
}

/** A replacement keeps the placement, the frame and the shape of the photo before it. */
export function setPhoto(
  design: CardDesign,
  photoUri: string,
  { width, height }: Size,
): CardDesign {
  const aspectRatio = design.photoCrop ? design.photoCrop.w / design.photoCrop.h : 1;
  const photoSize = { width, height };
  return {
    ...(design.photoUri ? design : removePhotoPlaceholder(design)),
    photoUri,
    photoSize,
    photoCrop: getCenteredCrop(photoSize, aspectRatio),
  };
}

/** Keeps the format, the text mode and the photo. */
export function applyTemplate(
  { format, textMode, photoUri, photoSize, photoCrop }: CardDesign,
  templateId: TemplateId,
): CardDesign {
  const design = { ...TEMPLATES[templateId], format, textMode, photoUri, photoSize, photoCrop };
  return photoUri ? removePhotoPlaceholder(design) : design;
}
