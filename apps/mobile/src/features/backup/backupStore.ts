import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../../services/context';

export interface BackupState {
  syncCards(): Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

export async function loadBackupStore(_dependencies: object): Promise<BackupStore> {
  return createStore<BackupState>(() => ({ async syncCards() {} }));
}

export const [BackupContext, useBackupStore] = createStoreContext<BackupState>('BackupContext');
