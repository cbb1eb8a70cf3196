import type { CropRectangle, Photo } from '../../../services/photoPicker';
import type { CardDesign } from '../design/cardDesign';
import type { InkCells } from '../ink/cardInk';
import type { CardLetter } from '../text/cardLetter';

export interface CardPhoto extends Photo {
  crop: CropRectangle;
}

/** Everything that the renderer draws. */
export interface CardContent {
  design: CardDesign;
  letter: CardLetter;
  /** Null in font mode. */
  inkCells: InkCells | null;
  /** Null if the design has no photo or its file is missing. */
  photo: CardPhoto | null;
}

export function getCardPhoto(
  { photoSize, photoCrop }: CardDesign,
  uri: string | null | undefined,
): CardPhoto | null {
  return uri && photoSize && photoCrop ? { uri, ...photoSize, crop: photoCrop } : null;
}
