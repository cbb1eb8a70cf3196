import { commitWrites, exportLocalCard, getLocalPhotoPath } from './localCards';
import type { SyncContext } from './syncContext';
import type { CardSyncState } from './syncRules';
import type { CardSnapshot } from '../cards/cardDocument';
import { getSnapshotPhotoId } from '../cards/cardPhoto';

/** Returns the photoId for the backup: null if neither the phone nor the server has the file. */
async function uploadPhoto(
  { services, backupApi }: SyncContext,
  snapshot: CardSnapshot,
  remote: CardSyncState['remote'],
): Promise<string | null> {
  const photoId = getSnapshotPhotoId(snapshot);
  if (photoId === null || photoId === remote?.photoId) return photoId;
  const bytes = await services.fileStorage.readBytes(getLocalPhotoPath(snapshot.card.id, photoId));
  if (bytes === null) return null;
  await backupApi.putPhoto(snapshot.card.id, photoId, bytes);
  return photoId;
}

export async function uploadCard(
  context: SyncContext,
  { record, remote }: CardSyncState,
): Promise<void> {
  const { services, records, backupApi } = context;
  const { ownerId, cardId } = record;
  const snapshot = await exportLocalCard(context, cardId);
  const { updatedAt } = snapshot.card;
  const photoId = await uploadPhoto(context, snapshot, remote);

  // A retry repeats versionId, because the server can still store the request that timed out.
  const versionId =
    record.pendingUpload?.updatedAt === updatedAt
      ? record.pendingUpload.versionId
      : services.system.createUuid();
  records.saveRecord({ ...record, pendingUpload: { versionId, updatedAt } });
  await commitWrites(context);

  const document = { content: { ...snapshot, versionId }, photoId };
  const revision = await backupApi.putBackup(document, record.revision);
  records.saveRecord({ ownerId, cardId, revision, syncedUpdatedAt: updatedAt });
}

/** Determines whether the server's new revision is this phone's upload whose response was lost. */
export async function confirmUpload(
  { records, backupApi }: SyncContext,
  { record: { pendingUpload, ...record } }: CardSyncState,
): Promise<void> {
  const { content, revision } = await backupApi.getBackup(record.cardId);
  const isOwnUpload = content.versionId === pendingUpload?.versionId;
  records.saveRecord(
    isOwnUpload ? { ...record, revision, syncedUpdatedAt: content.card.updatedAt } : record,
  );
}
