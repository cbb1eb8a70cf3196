import { commitWrites, getLocalPhotoPath, getLocalUpdatedAt, writePhoto } from './localCards';
import type { SyncContext } from './syncContext';
import { SyncError } from './syncErrors';
import type { CardSyncState } from './syncRules';
import { getSnapshotPhotoId } from '../cards/cardPhoto';

async function downloadPhoto(context: SyncContext, cardId: string, photoId: string): Promise<void> {
  const path = getLocalPhotoPath(cardId, photoId);
  if ((await context.services.fileStorage.getUri(path)) !== null) return;
  const bytes = await context.backupApi.getPhoto(cardId, photoId);
  if (bytes !== null) await writePhoto(context, path, bytes);
}

/** Stores the backup on the phone, unless the local card changes before the download ends. */
export async function downloadCard(
  context: SyncContext,
  { record, localUpdatedAt }: CardSyncState,
): Promise<void> {
  const { persistence, cards, records, backupApi } = context;
  const { ownerId, cardId } = record;
  const { content, photoId, revision } = await backupApi.getBackup(cardId);
  const { updatedAt } = content.card;
  if (photoId !== null) await downloadPhoto(context, cardId, photoId);
  const previousPhotoId =
    localUpdatedAt === null
      ? null
      : await cards.exportCard(cardId).then(getSnapshotPhotoId, () => null);

  // The revision is recorded last: with it, a card that failed to be stored would look deleted.
  records.saveRecord({ ...record, pendingDownload: { updatedAt } });
  try {
    await commitWrites(context);
    if (getLocalUpdatedAt(context, cardId) !== localUpdatedAt) throw new SyncError('card_changed');
  } catch (error) {
    records.saveRecord(record);
    throw error;
  }
  cards.importCard(content);
  await commitWrites(context);
  records.saveRecord({ ownerId, cardId, revision, syncedUpdatedAt: updatedAt });

  if (previousPhotoId !== null && previousPhotoId !== getSnapshotPhotoId(content)) {
    persistence.removeFile(getLocalPhotoPath(cardId, previousPhotoId));
  }
}
