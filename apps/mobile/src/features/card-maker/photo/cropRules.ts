import { clamp } from 'react-native-reanimated';

import type { Size } from '../../../components/useLayoutSize';
import type { Point } from '../../../hangul';
import type { CropRectangle } from '../../../services/photoPicker';
import { fitSize } from '../design/formats';

const MAX_ZOOM = 5;
export const CROP_CENTER: Point = { x: 0.5, y: 0.5 };

/** Returns the largest centred rectangle of photo whose width ÷ height is aspectRatio. */
export function getCenteredCrop(photo: Size, aspectRatio: number): CropRectangle {
  const { width, height } = fitSize({ width: aspectRatio, height: 1 }, photo);
  return { x: (photo.width - width) / 2, y: (photo.height - height) / 2, w: width, h: height };
}

/** Moves crop by a distance in pixels, as far as photo allows. */
export function moveCrop(crop: CropRectangle, photo: Size, dx: number, dy: number): CropRectangle {
  'worklet';
  return {
    ...crop,
    x: clamp(crop.x + dx, 0, photo.width - crop.w),
    y: clamp(crop.y + dy, 0, photo.height - crop.h),
  };
}

/** Magnifies the photo by factor around focus, which is given in fractions of crop. */
export function zoomCrop(
  crop: CropRectangle,
  photo: Size,
  factor: number,
  focus: Point,
): CropRectangle {
  'worklet';
  const zoom = Math.min(photo.width / crop.w, photo.height / crop.h);
  const sizeFactor = zoom / clamp(zoom * factor, 1, MAX_ZOOM);
  const w = crop.w * sizeFactor;
  const h = crop.h * sizeFactor;
  return moveCrop({ ...crop, w, h }, photo, (crop.w - w) * focus.x, (crop.h - h) * focus.y);
}

export const CROP_SHAPES = ['square', 'tall', 'wide', 'original'] as const;

export type CropShape = (typeof CROP_SHAPES)[number];

export function getAspectRatio(shape: CropShape, photo: Size): number {
  return { square: 1, tall: 3 / 4, wide: 4 / 3, original: photo.width / photo.height }[shape];
}

export function getCropShape(crop: CropRectangle, photo: Size): CropShape {
  const isMatch = (shape: CropShape): boolean =>
    Math.abs(getAspectRatio(shape, photo) - crop.w / crop.h) < 0.001;
  return CROP_SHAPES.find(isMatch) ?? 'original';
}
