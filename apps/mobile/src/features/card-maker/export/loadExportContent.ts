import type { Services } from '../../../services/services';
import { getPhotoPath } from '../../cards/cardPhoto';
import type { CardRepository } from '../../cards/cardRepository';
import { type CardDesign, DESIGN_DOCUMENT } from '../design/cardDesign';
import { getDefaultDesign } from '../design/templates';
import { EMPTY_INK, getInkCells, INK_DOCUMENT } from '../ink/cardInk';
import type { CardContent, CardPhoto } from '../renderer/cardContent';
import { parseLetter } from '../text/cardLetter';

type PhotoServices = Pick<Services, 'fileStorage' | 'photoPicker'>;

/** Crops the photo to a temporary file, so that the captured view holds no oversized image. */
async function createCroppedPhoto(
  cardId: string,
  { photoUri, photoCrop }: CardDesign,
  { fileStorage, photoPicker }: PhotoServices,
): Promise<CardPhoto | null> {
  const uri = photoUri && (await fileStorage.getUri(getPhotoPath(cardId, photoUri)));
  if (!uri || !photoCrop) return null;
  const photo = await photoPicker.cropPhoto(uri, photoCrop);
  return { ...photo, crop: { x: 0, y: 0, w: photo.width, h: photo.height } };
}

export async function loadExportContent(
  cardId: string,
  cards: CardRepository,
  services: PhotoServices,
): Promise<CardContent> {
  const card = cards.getCard(cardId);
  const design =
    (await cards.loadDocument(cardId, DESIGN_DOCUMENT)) ?? getDefaultDesign(card.occasion);
  const letter = parseLetter(card);
  const inkCells =
    design.textMode === 'ink'
      ? getInkCells((await cards.loadDocument(cardId, INK_DOCUMENT)) ?? EMPTY_INK, letter)
      : null;
  return { design, letter, inkCells, photo: await createCroppedPhoto(cardId, design, services) };
}
