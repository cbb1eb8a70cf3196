import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../../services/context';

export interface QuotaState {
  refreshQuota(): Promise<void>;
}

export type QuotaStore = StoreApi<QuotaState>;

export async function loadQuotaStore(_dependencies: object): Promise<QuotaStore> {
  return createStore<QuotaState>(() => ({ async refreshQuota() {} }));
}

export const [QuotaContext, useQuotaStore] = createStoreContext<QuotaState>('QuotaContext');
