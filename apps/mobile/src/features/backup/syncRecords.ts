import { z } from 'zod';

import type { Persistence } from '../../storage/persistence';

const SYNC_RECORD_KEY_PREFIX = 'sync:';

const syncRecordSchema = z.object({
  ownerId: z.string(),
  cardId: z.string(),
  /** The server revision that the local card is based on; 0 before the first transfer. */
  revision: z.int(),
  /** The card's updatedAt when it last equalled its backup. */
  syncedUpdatedAt: z.string().nullable(),
  /** An upload without a response yet. The server may or may not have stored it. */
  pendingUpload: z.object({ versionId: z.string(), updatedAt: z.string() }).optional(),
  /** A download whose files may not all be stored yet. */
  pendingDownload: z.object({ updatedAt: z.string() }).optional(),
});

/** What this phone knows of one card's backup in one account. */
export type SyncRecord = z.infer<typeof syncRecordSchema>;

type SyncRecordId = Pick<SyncRecord, 'ownerId' | 'cardId'>;

export interface SyncRecords {
  /** Returns the records of ownerId by card id. */
  getRecords(ownerId: string): ReadonlyMap<string, SyncRecord>;
  /** Returns true if the card has a record of another account, and none of ownerId. */
  isForeignCard(id: SyncRecordId): boolean;
  saveRecord(record: SyncRecord): void;
  removeRecord(id: SyncRecordId): void;
}

export function createInitialRecord({ ownerId, cardId }: SyncRecordId): SyncRecord {
  return { ownerId, cardId, revision: 0, syncedUpdatedAt: null };
}

function getRecordKey({ ownerId, cardId }: SyncRecordId): string {
  return `${SYNC_RECORD_KEY_PREFIX}${ownerId}:${cardId}`;
}

export async function loadSyncRecords(persistence: Persistence): Promise<SyncRecords> {
  const recordsByOwner = new Map<string, Map<string, SyncRecord>>();

  function getRecords(ownerId: string): Map<string, SyncRecord> {
    const records = recordsByOwner.get(ownerId) ?? new Map<string, SyncRecord>();
    recordsByOwner.set(ownerId, records);
    return records;
  }

  for (const record of await persistence.loadRecords(SYNC_RECORD_KEY_PREFIX, syncRecordSchema)) {
    getRecords(record.ownerId).set(record.cardId, record);
  }

  return {
    getRecords,
    isForeignCard: ({ ownerId, cardId }) =>
      !getRecords(ownerId).has(cardId) &&
      [...recordsByOwner.values()].some((records) => records.has(cardId)),
    saveRecord(record) {
      getRecords(record.ownerId).set(record.cardId, record);
      persistence.saveRecord(getRecordKey(record), record);
    },
    removeRecord(id) {
      getRecords(id.ownerId).delete(id.cardId);
      persistence.removeRecord(getRecordKey(id));
    },
  };
}
