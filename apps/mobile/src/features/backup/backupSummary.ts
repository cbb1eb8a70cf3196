import type { BackupStatus } from './backupStore';
import type { SyncFailure } from './syncErrors';

export type BackupSummary = 'syncing' | 'empty' | 'complete' | 'incomplete' | SyncFailure;

/** A sync that finds nothing to transfer keeps the previous summary, so the panel does not flicker. */
export function getBackupSummary(status: BackupStatus): BackupSummary {
  if (status.result === null || status.progress !== null) return 'syncing';
  if (status.result !== 'succeeded') return status.result;
  if (status.refusals.length > 0) return 'incomplete';
  if (status.pendingCount > 0) return 'syncing';
  return status.backedUpCount === 0 ? 'empty' : 'complete';
}
