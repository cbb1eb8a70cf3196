import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../../services/context';

export interface SyllableProgressState {
  syllables: object;
}

export type SyllableProgressStore = StoreApi<SyllableProgressState>;

export async function loadSyllableProgressStore(
  _dependencies: object,
): Promise<SyllableProgressStore> {
  return createStore<SyllableProgressState>(() => ({ syllables: {} }));
}

export const [SyllableProgressContext, useSyllableProgressStore] =
  createStoreContext<SyllableProgressState>('SyllableProgressContext');
