import { keepBothVersions, moveCardToNewId } from './conflicts';
import { deleteLocalCard, deleteRemoteCard, removeSyncRecord } from './deletion';
import { downloadCard } from './download';
import type { SyncContext } from './syncContext';
import {
  FATAL_CODES,
  getSyncErrorCode,
  REFUSAL_REASONS,
  type RefusalReason,
  STALE_STATE_CODES,
  SyncError,
} from './syncErrors';
import { createInitialRecord } from './syncRecords';
import { type CardSyncState, selectSyncAction, type SyncAction } from './syncRules';
import { confirmUpload, uploadCard } from './upload';

const MAX_PASS_COUNT = 5;
/** A pass continues after a failed card, until this many failures indicate an outage. */
const MAX_FAILURE_COUNT = 3;

type ActionHandler = (context: SyncContext, state: CardSyncState) => Promise<void>;

const ACTION_HANDLERS: Record<SyncAction, ActionHandler> = {
  upload: uploadCard,
  confirmUpload,
  download: downloadCard,
  deleteLocal: deleteLocalCard,
  deleteRemote: deleteRemoteCard,
  removeRecord: removeSyncRecord,
  keepBothVersions,
  moveToNewId: moveCardToNewId,
};

/** These actions leave transfers for the next pass. */
const PREPARATORY_ACTIONS: SyncAction[] = ['confirmUpload', 'keepBothVersions', 'moveToNewId'];

export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

export interface Refusal {
  cardId: string;
  reason: RefusalReason;
}

type ProgressListener = (progress: SyncProgress) => void;

interface SyncTask {
  action: SyncAction;
  state: CardSyncState;
}

/** Derives the queue from the local cards, their sync records and the server's list. */
async function listTasks({ ownerId, cards, records, backupApi }: SyncContext): Promise<SyncTask[]> {
  const summaries = await backupApi.listBackups();
  const summariesById = new Map(summaries.map((summary) => [summary.id, summary]));
  const remoteIds = summaries.filter(({ deleted }) => !deleted).map(({ id }) => id);
  const localIds = new Set(cards.listStore.getState().cardIds);
  const ownRecords = records.getRecords(ownerId);

  return [...new Set([...localIds, ...ownRecords.keys(), ...remoteIds])].flatMap((cardId) => {
    const isListed = localIds.has(cardId);
    if (isListed && records.isForeignCard({ ownerId, cardId })) return [];
    const state: CardSyncState = {
      localUpdatedAt: isListed ? cards.getCard(cardId).updatedAt : null,
      isUnreadable: !isListed && cards.isUnreadable(cardId),
      record: ownRecords.get(cardId) ?? createInitialRecord({ ownerId, cardId }),
      remote: summariesById.get(cardId),
    };
    const action = selectSyncAction(state);
    return action === null ? [] : [{ action, state }];
  });
}

async function runPass(
  context: SyncContext,
  onProgress: ProgressListener,
): Promise<{ refusals: Refusal[]; errors: unknown[]; needsAnotherPass: boolean }> {
  const tasks = await listTasks(context);
  const refusals: Refusal[] = [];
  const errors: unknown[] = [];
  let needsAnotherPass = false;

  for (const [index, { action, state }] of tasks.entries()) {
    onProgress({ completedCount: index, totalCount: tasks.length });
    try {
      await ACTION_HANDLERS[action](context, state);
      if (PREPARATORY_ACTIONS.includes(action)) needsAnotherPass = true;
    } catch (error) {
      const code = getSyncErrorCode(error);
      const reason = REFUSAL_REASONS[code];
      if (reason) refusals.push({ cardId: state.record.cardId, reason });
      else if (STALE_STATE_CODES.includes(code)) needsAnotherPass = true;
      else errors.push(error);
      if (FATAL_CODES.includes(code) || errors.length === MAX_FAILURE_COUNT) throw error;
    }
  }
  return { refusals, errors, needsAnotherPass };
}

/** Syncs every card of the account and returns the refused ones. Rejects if a retry is needed. */
export async function syncAccount(
  context: SyncContext,
  onProgress: ProgressListener,
): Promise<Refusal[]> {
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount += 1) {
    const { refusals, errors, needsAnotherPass } = await runPass(context, onProgress);
    if (needsAnotherPass) continue;
    if (errors.length > 0) throw errors[0];
    return refusals;
  }
  throw new SyncError('card_changed');
}
