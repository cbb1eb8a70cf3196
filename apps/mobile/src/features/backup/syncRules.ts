import type { SyncRecord } from './syncRecords';
import type { ApiSchemas } from '../../api/types';

/** One card as the phone, its sync record and the server's list describe it. */
export interface CardSyncState {
  /** Null if the phone has no readable card with this id. */
  localUpdatedAt: string | null;
  isUnreadable: boolean;
  record: SyncRecord;
  remote?: Pick<ApiSchemas['CardSummary'], 'revision' | 'deleted' | 'photoId'>;
}

export type SyncAction =
  | 'upload'
  | 'confirmUpload'
  | 'download'
  | 'deleteLocal'
  | 'deleteRemote'
  | 'removeRecord'
  | 'keepBothVersions'
  | 'moveToNewId';

/** Timestamps are only tested for equality, so the clocks of two phones need not agree. */
function hasLocalChange({ localUpdatedAt, record }: CardSyncState): boolean {
  return (
    localUpdatedAt !== record.syncedUpdatedAt &&
    localUpdatedAt !== record.pendingDownload?.updatedAt
  );
}

/** A tombstone proves that the server stored a first upload, although its response was lost. */
function isUnchangedSinceFirstUpload({ localUpdatedAt, record }: CardSyncState): boolean {
  return record.revision === 0 && localUpdatedAt === record.pendingUpload?.updatedAt;
}

/** Returns the next step that brings a card and its backup together, or null if there is none. */
export function selectSyncAction(state: CardSyncState): SyncAction | null {
  const { localUpdatedAt, isUnreadable, record, remote } = state;

  if (!remote || remote.deleted) {
    if (isUnreadable) return null;
    if (localUpdatedAt === null) return 'removeRecord';
    if (!remote) return 'upload';
    const hasUnseenEdit = hasLocalChange(state) && !isUnchangedSinceFirstUpload(state);
    return hasUnseenEdit ? 'moveToNewId' : 'deleteLocal';
  }

  if (isUnreadable) return 'download';

  if (remote.revision === record.revision && !record.pendingDownload) {
    if (localUpdatedAt === null) return 'deleteRemote';
    return hasLocalChange(state) ? 'upload' : null;
  }

  if (record.pendingUpload) return 'confirmUpload';
  if (localUpdatedAt === null) return 'download';
  const isServerRolledBack = remote.revision < record.revision;
  return hasLocalChange(state) || isServerRolledBack ? 'keepBothVersions' : 'download';
}
