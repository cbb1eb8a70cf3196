import { createStore, type StoreApi } from 'zustand';

import type { ApiSchemas } from '../../api/types';
import { createStoreContext } from '../../services/context';

export interface AnalyticsState {
  trackEvent(name: ApiSchemas['EventName']): void;
}

export type AnalyticsStore = StoreApi<AnalyticsState>;

export async function loadAnalyticsStore(_dependencies: object): Promise<AnalyticsStore> {
  return createStore<AnalyticsState>(() => ({ trackEvent() {} }));
}

export const [AnalyticsContext, useAnalyticsStore] =
  createStoreContext<AnalyticsState>('AnalyticsContext');

export function useTrackEvent(): AnalyticsState['trackEvent'] {
  return useAnalyticsStore((state) => state.trackEvent);
}
