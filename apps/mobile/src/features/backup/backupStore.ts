import { createStore, type StoreApi } from 'zustand';

import { createBackupApi } from './backupApi';
import { type Refusal, syncAccount, type SyncProgress } from './syncEngine';
import { getSyncFailure, type SyncFailure } from './syncErrors';
import { createInitialRecord, loadSyncRecords } from './syncRecords';
import { createSyncScheduler } from './syncScheduler';
import type { ApiClient } from '../../api/apiClient';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';
import type { SessionStore } from '../account/sessionStore';
import type { CardRepository } from '../cards/cardRepository';
import type { SettingsStore } from '../settings/settingsStore';

/** The local cards, by the state of their backup. */
interface CardCounts {
  backedUpCount: number;
  pendingCount: number;
  /** Cards that another account backed up. They are uploaded only after includeForeignCards. */
  foreignCount: number;
}

export interface BackupStatus extends CardCounts {
  /** The result of the latest sync; null until the first one of the session has ended. */
  result: 'succeeded' | SyncFailure | null;
  isSyncing: boolean;
  /** Null unless cards are being transferred. */
  progress: SyncProgress | null;
  refusals: Refusal[];
}

export interface BackupState extends BackupStatus {
  /** Syncs at once, or when a running edit pauses. Never rejects, and does nothing for a guest. */
  syncCards(): Promise<void>;
  /** Like syncCards, without waiting for a pause in editing. */
  syncCardsNow(): Promise<void>;
  includeForeignCards(): Promise<void>;
  /** Syncs on every event that can require it. Returns the function that stops. */
  startBackgroundSync(): () => void;
}

export type BackupStore = StoreApi<BackupState>;

interface Dependencies {
  services: Pick<Services, 'fileStorage' | 'network' | 'system'>;
  persistence: Persistence;
  api: ApiClient;
  cards: CardRepository;
  settingsStore: SettingsStore;
  sessionStore: SessionStore;
}

const INITIAL_STATUS: BackupStatus = {
  result: null,
  isSyncing: false,
  progress: null,
  refusals: [],
  backedUpCount: 0,
  pendingCount: 0,
  foreignCount: 0,
};

export async function loadBackupStore(dependencies: Dependencies): Promise<BackupStore> {
  const { services, persistence, api, cards, settingsStore, sessionStore } = dependencies;
  const records = await loadSyncRecords(persistence);
  const scheduler = createSyncScheduler(runSync);
  const store = createStore<BackupState>(() => ({
    ...INITIAL_STATUS,
    syncCards: scheduler.requestSync,
    syncCardsNow: scheduler.syncNow,
    includeForeignCards,
    startBackgroundSync,
  }));

  function getOwnerId(): string | undefined {
    return sessionStore.getState().session?.user.id;
  }

  function getForeignCardIds(ownerId: string): string[] {
    const { cardIds } = cards.listStore.getState();
    return cardIds.filter((cardId) => records.isForeignCard({ ownerId, cardId }));
  }

  function countCards(ownerId: string): CardCounts {
    const { cardIds } = cards.listStore.getState();
    const ownRecords = records.getRecords(ownerId);
    const backedUpCount = cardIds.filter(
      (cardId) => ownRecords.get(cardId)?.syncedUpdatedAt === cards.getCard(cardId).updatedAt,
    ).length;
    const foreignCount = getForeignCardIds(ownerId).length;
    const pendingCount = cardIds.length - backedUpCount - foreignCount;
    return { backedUpCount, pendingCount, foreignCount };
  }

  async function runSync(): Promise<boolean> {
    const ownerId = getOwnerId();
    if (ownerId === undefined) return true;
    const isSessionCurrent = (): boolean => getOwnerId() === ownerId;
    const updateStatus = (changes: Partial<BackupStatus>): void => {
      if (isSessionCurrent()) store.setState(changes);
    };
    const backupApi = createBackupApi(api, isSessionCurrent);
    const language = settingsStore.getState().settings.uiLang;
    const context = { ownerId, language, services, persistence, cards, records, backupApi };

    updateStatus({ isSyncing: true, ...countCards(ownerId) });
    const outcome = await syncAccount(context, (progress) => updateStatus({ progress })).then(
      (refusals) => ({ result: 'succeeded' as const, refusals }),
      (error) => ({ result: getSyncFailure(error), refusals: [] }),
    );
    updateStatus({ isSyncing: false, progress: null, ...outcome, ...countCards(ownerId) });
    return outcome.result === 'succeeded';
  }

  async function includeForeignCards(): Promise<void> {
    const ownerId = getOwnerId();
    if (ownerId === undefined) return;
    for (const cardId of getForeignCardIds(ownerId)) {
      records.saveRecord(createInitialRecord({ ownerId, cardId }));
    }
    await scheduler.syncNow();
  }

  function startBackgroundSync(): () => void {
    const stopFunctions = [
      scheduler.startRetries(),
      services.network.subscribe(() => void scheduler.syncNow()),
      services.system.subscribeToForeground(() => void scheduler.syncNow()),
      cards.listStore.subscribe(() => {
        if (getOwnerId() !== undefined) scheduler.debounceSync();
      }),
      sessionStore.subscribe(({ session }, previousState) => {
        if (session === previousState.session) return;
        store.setState(INITIAL_STATUS);
        void scheduler.syncNow();
      }),
    ];
    void scheduler.syncNow();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return store;
}

export const [BackupContext, useBackupStore] = createStoreContext<BackupState>('BackupContext');
