import { createStore, type StoreApi } from 'zustand';

import { getSourceMessage } from './sourceMessage';
import { createTranslationHistory, type TranslationHistory } from './translationHistory';
import {
  convertResponse,
  getReusableRequest,
  isInFlight,
  type PendingRequest,
  pendingRequestSchema,
  type TranslationOptions,
  type TranslationRequest,
} from './translationRequest';
import type { ApiClient } from '../../api/apiClient';
import { ApiError, type ApiErrorCode, getErrorCode } from '../../api/apiError';
import { getLocalDate } from '../../locales/dates';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';
import type { AnalyticsStore } from '../analytics/analyticsStore';
import type { CardRepository } from '../cards/cardRepository';
import { getCurrentQuota, getRemainingCount } from '../premium/quota';
import type { QuotaStore } from '../premium/quotaStore';

const REQUEST_KEY_PREFIX = 'translationRequest:';

export interface TranslationState extends Omit<TranslationHistory, 'addTranslation'> {
  /** The request of each card that is in flight or has failed, by card id. */
  requests: Partial<Record<string, TranslationRequest>>;
  /** Returns false when no translation is left and the card has no request to wait for or replay. */
  canRequestTranslation(cardId: string): boolean;
  /**
   * Translates the card's message and stores the result. Resolves to the error code of a failure,
   * else to null. While a request of the card is in flight, it shows that one and sends none.
   */
  requestTranslation(cardId: string, options: TranslationOptions): Promise<ApiErrorCode | null>;
  /** Stops showing the card's request. A result that arrives later is stored but not selected. */
  dismissRequest(cardId: string): void;
}

export type TranslationStore = StoreApi<TranslationState>;

interface Dependencies {
  services: Pick<Services, 'clock' | 'system'>;
  persistence: Persistence;
  api: ApiClient;
  cards: CardRepository;
  quotaStore: QuotaStore;
  analyticsStore: AnalyticsStore;
}

export async function loadTranslationStore(dependencies: Dependencies): Promise<TranslationStore> {
  const { services, persistence, api, cards, quotaStore, analyticsStore } = dependencies;
  const { clock, system } = services;
  const history = createTranslationHistory(dependencies);
  const storedRequests = await persistence.loadRecords(REQUEST_KEY_PREFIX, pendingRequestSchema);

  const store = createStore<TranslationState>(() => ({
    // The outcome of a request from an earlier launch is unknown, as after a network failure.
    requests: Object.fromEntries(
      storedRequests.map((request) => [
        request.cardId,
        { ...request, error: { code: 'unreachable' } },
      ]),
    ),
    canRequestTranslation,
    requestTranslation,
    dismissRequest,
    selectTranslation: history.selectTranslation,
    applyLocalTranslation(cardId, content) {
      dismissRequest(cardId);
      return history.applyLocalTranslation(cardId, content);
    },
  }));

  function getRequest(cardId: string): TranslationRequest | undefined {
    return store.getState().requests[cardId];
  }

  function saveRequest(request: TranslationRequest): void {
    const { cardId } = request;
    if (cards.getCardStore(cardId).getState().isDeleted) return;
    store.setState(({ requests }) => ({ requests: { ...requests, [cardId]: request } }));
    persistence.saveRecord(REQUEST_KEY_PREFIX + cardId, pendingRequestSchema.parse(request));
  }

  function removeRequest(cardId: string): void {
    const requests = { ...store.getState().requests };
    delete requests[cardId];
    store.setState({ requests });
    persistence.removeRecord(REQUEST_KEY_PREFIX + cardId);
  }

  function removeOrphanedRequests(): void {
    const { cardIds } = cards.listStore.getState();
    for (const cardId of Object.keys(store.getState().requests)) {
      if (!cardIds.includes(cardId)) removeRequest(cardId);
    }
  }

  function dismissRequest(cardId: string): void {
    const request = getRequest(cardId);
    if (request) saveRequest({ ...request, isDismissed: true });
  }

  function canRequestTranslation(cardId: string): boolean {
    const request = getRequest(cardId);
    if (isInFlight(request) || getReusableRequest(request, cards.getCard(cardId))) return true;
    return getRemainingCount(getCurrentQuota(quotaStore.getState().knownQuota, clock.getNow())) > 0;
  }

  async function executeRequest(request: PendingRequest): Promise<void> {
    const { cardId, idempotencyKey, message, options } = request;
    // The key must be on disk before the server can count the request.
    await persistence.flushWrites();

    const { userId, setQuota } = quotaStore.getState();
    const response = await api.sendRequest((client) =>
      client.POST('/translate', {
        params: { header: { 'Idempotency-Key': idempotencyKey } },
        body: { ...message, ...options, localDate: getLocalDate(clock.getNow()) },
      }),
    );
    setQuota(response.quota, userId);

    const translation = convertResponse(request, response, clock.getNow());
    await history.addTranslation(cardId, translation);
    if (!getRequest(cardId)?.isDismissed) await history.selectTranslation(cardId, translation.id);
  }

  async function requestTranslation(
    cardId: string,
    options: TranslationOptions,
  ): Promise<ApiErrorCode | null> {
    const previousRequest = getRequest(cardId);
    if (previousRequest && isInFlight(previousRequest)) {
      saveRequest({ ...previousRequest, isDismissed: false });
      return null;
    }
    const card = cards.getCard(cardId);
    const request: PendingRequest = {
      cardId,
      idempotencyKey:
        getReusableRequest(previousRequest, card)?.idempotencyKey ?? system.createUuid(),
      message: getSourceMessage(card),
      options,
      isDismissed: false,
    };
    saveRequest({ ...request, error: null });

    try {
      await executeRequest(request);
      removeRequest(cardId);
      analyticsStore.getState().trackEvent('translation_succeeded');
      return null;
    } catch (error) {
      const code = getErrorCode(error);
      // The server replays a stored result even at 0 left, so this key has none.
      if (code === 'quota_exhausted') removeRequest(cardId);
      else saveRequest({ ...request, error: error instanceof ApiError ? error : { code } });
      analyticsStore.getState().trackEvent('translation_failed');
      void quotaStore.getState().refreshQuota();
      return code;
    }
  }

  removeOrphanedRequests();
  cards.listStore.subscribe(removeOrphanedRequests);
  return store;
}

export const [TranslationContext, useTranslationStore] =
  createStoreContext<TranslationState>('TranslationContext');
