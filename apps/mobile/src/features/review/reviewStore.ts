import { createStore, type StoreApi } from 'zustand';

import { createStoreContext } from '../../services/context';

export interface ReviewState {
  items: object;
}

export type ReviewStore = StoreApi<ReviewState>;

export async function loadReviewStore(_dependencies: object): Promise<ReviewStore> {
  return createStore<ReviewState>(() => ({ items: {} }));
}

export const [ReviewContext, useReviewStore] = createStoreContext<ReviewState>('ReviewContext');
