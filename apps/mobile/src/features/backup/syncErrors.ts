import { type ApiErrorCode, getErrorCode } from '../../api/apiError';

type LocalErrorCode =
  'session_changed' | 'storage_failed' | 'card_changed' | 'card_unreadable' | 'format_unsupported';

export type SyncErrorCode = ApiErrorCode | LocalErrorCode;

/** Why one card cannot be synced until the user acts. */
export type RefusalReason = 'sizeLimit' | 'countLimit' | 'unreadable' | 'newerVersion';

/** Why a sync stopped. It is retried with backoff. */
export type SyncFailure = 'offline' | 'storageFull' | 'unavailable';

export class SyncError extends Error {
  constructor(readonly code: LocalErrorCode) {
    super(`Card sync failed: code=${code}`);
  }
}

export const REFUSAL_REASONS: Partial<Record<SyncErrorCode, RefusalReason>> = {
  size_limit_exceeded: 'sizeLimit',
  count_limit_exceeded: 'countLimit',
  invalid_request: 'unreadable',
  card_unreadable: 'unreadable',
  format_unsupported: 'newerVersion',
};

/** The card changed, on the phone or the server, after its action was selected. */
export const STALE_STATE_CODES: readonly SyncErrorCode[] = [
  'card_changed',
  'revision_conflict',
  'card_deleted',
  'photo_missing',
];

/** The request of every other card would fail in the same way. */
export const FATAL_CODES: readonly SyncErrorCode[] = [
  'offline',
  'invalid_session',
  'session_changed',
  'storage_failed',
];

export function getSyncErrorCode(error: unknown): SyncErrorCode {
  return error instanceof SyncError ? error.code : getErrorCode(error);
}

export function getSyncFailure(error: unknown): SyncFailure {
  const code = getSyncErrorCode(error);
  if (code === 'offline') return 'offline';
  return code === 'storage_failed' ? 'storageFull' : 'unavailable';
}
