import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '../../api/apiClient';
import { getErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/types';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';
import type { SettingsStore } from '../settings/settingsStore';

const EVENT_QUEUE_KEY = 'analyticsQueue';
/** The server's batch limit. A full queue drops its oldest event. */
const MAX_QUEUE_LENGTH = 100;

type AnalyticsEvent = ApiSchemas['Event'];

// The server validates the names, and a batch that it refuses is dropped.
const eventQueueSchema = z.array(
  z.object({ name: z.custom<ApiSchemas['EventName']>(), occurredAt: z.iso.datetime() }),
);

export interface AnalyticsState {
  /** Empty unless consent is true. */
  queuedEvents: AnalyticsEvent[];
  /** Does nothing unless consent is true. */
  trackEvent(name: ApiSchemas['EventName']): void;
  /** Never rejects. Events that could not be delivered stay queued. */
  uploadEvents(): Promise<void>;
}

export type AnalyticsStore = StoreApi<AnalyticsState>;

interface Dependencies {
  services: Pick<Services, 'clock'>;
  persistence: Persistence;
  api: ApiClient;
  settingsStore: SettingsStore;
}

export async function loadAnalyticsStore({
  services,
  persistence,
  api,
  settingsStore,
}: Dependencies): Promise<AnalyticsStore> {
  const storedEvents = await persistence.loadRecord(EVENT_QUEUE_KEY, eventQueueSchema);
  const store = createStore<AnalyticsState>(() => ({
    queuedEvents: storedEvents ?? [],
    trackEvent,
    uploadEvents,
  }));
  let isUploading = false;

  function hasConsent(): boolean {
    return settingsStore.getState().consent.analytics === true;
  }

  function saveQueue(queuedEvents: AnalyticsEvent[]): void {
    store.setState({ queuedEvents });
    if (queuedEvents.length > 0) persistence.saveRecord(EVENT_QUEUE_KEY, queuedEvents);
    else persistence.removeRecord(EVENT_QUEUE_KEY);
  }

  function removeEvents(events: AnalyticsEvent[]): void {
    saveQueue(store.getState().queuedEvents.filter((event) => !events.includes(event)));
  }

  function clearQueueWithoutConsent(): void {
    if (!hasConsent() && store.getState().queuedEvents.length > 0) saveQueue([]);
  }

  function trackEvent(name: ApiSchemas['EventName']): void {
    if (!hasConsent()) return;
    const event = { name, occurredAt: services.clock.getNow().toISOString() };
    saveQueue([...store.getState().queuedEvents, event].slice(-MAX_QUEUE_LENGTH));
  }

  async function uploadEvents(): Promise<void> {
    const events = store.getState().queuedEvents;
    if (isUploading || events.length === 0) return;
    isUploading = true;
    try {
      await api.sendRequest((client) => client.POST('/events', { body: { events } }), {
        isAnonymous: true,
      });
      removeEvents(events);
    } catch (error) {
      if (getErrorCode(error) === 'invalid_request') removeEvents(events);
    } finally {
      isUploading = false;
    }
  }

  clearQueueWithoutConsent();
  settingsStore.subscribe(clearQueueWithoutConsent);
  return store;
}

export const [AnalyticsContext, useAnalyticsStore] =
  createStoreContext<AnalyticsState>('AnalyticsContext');

export function useTrackEvent(): AnalyticsState['trackEvent'] {
  return useAnalyticsStore((state) => state.trackEvent);
}
