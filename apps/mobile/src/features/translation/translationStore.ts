import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../../services/context';

export interface TranslationState {
  requests: object;
}

export type TranslationStore = StoreApi<TranslationState>;

export async function loadTranslationStore(_dependencies: object): Promise<TranslationStore> {
  return createStore<TranslationState>(() => ({ requests: {} }));
}

export const [TranslationContext, useTranslationStore] =
  createStoreContext<TranslationState>('TranslationContext');
