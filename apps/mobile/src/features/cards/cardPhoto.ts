import { z } from 'zod';

import { type CardSnapshot, getCardDirectory } from './cardDocument';

const PHOTO_FILE_NAME = /^photo-([0-9a-f-]{36})\.jpg$/;
const photoReferenceSchema = z.object({ photoUri: z.string() });

/** Returns the value of a design's photoUri, which is relative to the card's directory. */
export function getPhotoFileName(photoId: string): string {
  return `photo-${photoId}.jpg`;
}

/** A photo file never changes: a new photo gets a new photoId. */
export function getPhotoPath(cardId: string, photoFileName: string): string {
  return `${getCardDirectory(cardId)}/${photoFileName}`;
}

/** Returns the id of the photo that the design of snapshot uses, or null if it has none. */
export function getSnapshotPhotoId(snapshot: CardSnapshot): string | null {
  const photoUri = photoReferenceSchema.safeParse(snapshot.documents.design).data?.photoUri ?? '';
  return PHOTO_FILE_NAME.exec(photoUri)?.[1] ?? null;
}
