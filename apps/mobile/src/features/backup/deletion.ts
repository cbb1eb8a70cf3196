import { commitWrites, getLocalUpdatedAt } from './localCards';
import type { SyncContext } from './syncContext';
import { SyncError } from './syncErrors';
import type { CardSyncState } from './syncRules';

/** Waits for the card's removal: a card that outlived its record would be uploaded as a new one. */
export async function removeSyncRecord(context: SyncContext, state: CardSyncState): Promise<void> {
  await commitWrites(context);
  context.records.removeRecord(state.record);
}

export async function deleteLocalCard(context: SyncContext, state: CardSyncState): Promise<void> {
  const { cardId } = state.record;
  if (getLocalUpdatedAt(context, cardId) !== state.localUpdatedAt) {
    throw new SyncError('card_changed');
  }
  context.cards.deleteCard(cardId);
  await removeSyncRecord(context, state);
}

export async function deleteRemoteCard(context: SyncContext, state: CardSyncState): Promise<void> {
  await context.backupApi.deleteBackup(state.record.cardId, state.record.revision);
  await removeSyncRecord(context, state);
}
