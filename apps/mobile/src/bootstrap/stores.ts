import { type ApiClient, createApiClient } from '../api/apiClient';
import { loadSessionStore, type SessionStore } from '../features/account/sessionStore';
import { type AnalyticsStore, loadAnalyticsStore } from '../features/analytics/analyticsStore';
import { type BackupStore, loadBackupStore } from '../features/backup/backupStore';
import { type CardRepository, loadCardRepository } from '../features/cards/cardRepository';
import {
  loadSyllableProgressStore,
  type SyllableProgressStore,
} from '../features/practice/syllableProgressStore';
import { loadQuotaStore, type QuotaStore } from '../features/premium/quotaStore';
import { loadReviewStore, type ReviewStore } from '../features/review/reviewStore';
import { loadSettingsStore, type SettingsStore } from '../features/settings/settingsStore';
import {
  loadTranslationStore,
  type TranslationStore,
} from '../features/translation/translationStore';
import type { Services } from '../services/services';
import { createPersistence, type Persistence } from '../storage/persistence';
import { initializeSchemaVersion } from '../storage/schemaVersion';

export interface Stores {
  services: Services;
  persistence: Persistence;
  api: ApiClient;
  cards: CardRepository;
  settingsStore: SettingsStore;
  sessionStore: SessionStore;
  analyticsStore: AnalyticsStore;
  quotaStore: QuotaStore;
  backupStore: BackupStore;
  reviewStore: ReviewStore;
  syllableProgressStore: SyllableProgressStore;
  translationStore: TranslationStore;
}

/** Creates every store from the stored data. It sends no request, so it works offline. */
export async function loadStores(services: Services): Promise<Stores> {
  const storageDependencies = { services, persistence: createPersistence(services) };
  await initializeSchemaVersion(storageDependencies.persistence);

  const [cards, settingsStore, sessionStore] = await Promise.all([
    loadCardRepository(storageDependencies),
    loadSettingsStore(storageDependencies),
    loadSessionStore(storageDependencies),
  ]);
  const api = createApiClient({
    services,
    getCredentials: () => ({
      installId: settingsStore.getState().settings.installId,
      token: sessionStore.getState().session?.token ?? null,
    }),
    onInvalidSession: sessionStore.getState().expireSession,
  });
  const coreDependencies = { ...storageDependencies, api, cards, settingsStore, sessionStore };

  const [analyticsStore, quotaStore, backupStore, reviewStore, syllableProgressStore] =
    await Promise.all([
      loadAnalyticsStore(coreDependencies),
      loadQuotaStore(coreDependencies),
      loadBackupStore(coreDependencies),
      loadReviewStore(coreDependencies),
      loadSyllableProgressStore(coreDependencies),
    ]);
  const stores = {
    ...coreDependencies,
    analyticsStore,
    quotaStore,
    backupStore,
    reviewStore,
    syllableProgressStore,
  };

  return { ...stores, translationStore: await loadTranslationStore(stores) };
}
