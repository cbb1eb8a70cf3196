import type { Size } from '../../../components/useLayoutSize';
import type { CropRectangle } from '../../../services/photoPicker';
import type { PhotoFrameId } from '../design/cardDesign';

interface PhotoFrameLayout extends Size {
  /** The part of the frame that shows the photo. */
  opening: Size & { left: number; top: number };
}

/** As fractions of the photo's shorter side. side also applies to the top. */
const FRAME_MARGINS: Record<PhotoFrameId, { side: number; bottom: number }> = {
  instant: { side: 0.07, bottom: 0.22 },
  border: { side: 0.05, bottom: 0.05 },
  stamp: { side: 0.1, bottom: 0.1 },
  round: { side: 0.05, bottom: 0.05 },
  arch: { side: 0.05, bottom: 0.05 },
  none: { side: 0, bottom: 0 },
};

/** Returns the layout of a frame around crop, scaled so that its longer side is longerSide. */
export function layOutPhotoFrame(
  frameId: PhotoFrameId,
  crop: CropRectangle,
  longerSide: number,
): PhotoFrameLayout {
  const shorterSide = Math.min(crop.w, crop.h);
  const margin = FRAME_MARGINS[frameId].side * shorterSide;
  const width = crop.w + 2 * margin;
  const height = crop.h + margin + FRAME_MARGINS[frameId].bottom * shorterSide;
  const scale = longerSide / Math.max(width, height);
  return {
    width: width * scale,
    height: height * scale,
    opening: {
      left: margin * scale,
      top: margin * scale,
      width: crop.w * scale,
      height: crop.h * scale,
    },
  };
}
