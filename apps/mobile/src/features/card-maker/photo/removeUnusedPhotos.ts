import type { FileStorage } from '../../../services/fileStorage';
import type { Persistence } from '../../../storage/persistence';
import { getCardDirectory } from '../../cards/cardDocument';
import { getPhotoPath } from '../../cards/cardPhoto';
import type { CardEditor } from '../editor/cardEditor';

interface Dependencies {
  editor: CardEditor;
  fileStorage: FileStorage;
  persistence: Persistence;
}

/** Removes the photo files of a card that neither its design nor its undo history refers to. */
export async function removeUnusedPhotos(
  cardId: string,
  { editor, fileStorage, persistence }: Dependencies,
): Promise<void> {
  // A file that is not listed now is removed after the next editing session.
  const fileNames = await fileStorage.listDirectory(getCardDirectory(cardId)).catch(() => []);
  // Until the design is written, the stored one can still refer to the previous photo.
  const isDesignStored = await persistence.flushWrites();
  const usedNames = editor.getUsedPhotoNames();
  if (!isDesignStored || usedNames === null) return;

  for (const fileName of fileNames) {
    if (fileName.endsWith('.jpg') && !usedNames.includes(fileName)) {
      persistence.removeFile(getPhotoPath(cardId, fileName));
    }
  }
}
