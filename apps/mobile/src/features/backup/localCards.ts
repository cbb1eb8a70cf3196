import type { SyncContext } from './syncContext';
import { SyncError } from './syncErrors';
import type { CardSnapshot } from '../cards/cardDocument';
import { getPhotoFileName, getPhotoPath } from '../cards/cardPhoto';

export function getLocalPhotoPath(cardId: string, photoId: string): string {
  return getPhotoPath(cardId, getPhotoFileName(photoId));
}

/** Returns null if the phone has no readable card with cardId. */
export function getLocalUpdatedAt({ cards }: SyncContext, cardId: string): string | null {
  const isListed = cards.listStore.getState().cardIds.includes(cardId);
  return isListed ? cards.getCard(cardId).updatedAt : null;
}

/** Resolves once every queued write is stored, and rejects if one failed. */
export async function commitWrites({ persistence }: SyncContext): Promise<void> {
  if (!(await persistence.flushWrites())) throw new SyncError('storage_failed');
}

export async function exportLocalCard(context: SyncContext, cardId: string): Promise<CardSnapshot> {
  await commitWrites(context);
  const snapshot = await context.cards.exportCard(cardId).catch(() => {
    throw new SyncError('card_unreadable');
  });
  // The snapshot of a card that was deleted meanwhile lacks its documents.
  if (getLocalUpdatedAt(context, cardId) === null) throw new SyncError('card_changed');
  return snapshot;
}

export async function writePhoto(
  { services }: SyncContext,
  path: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  await services.fileStorage.writeBytes(path, bytes).catch(() => {
    throw new SyncError('storage_failed');
  });
}
