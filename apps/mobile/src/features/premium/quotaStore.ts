import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { needsSubmission, submittedPurchaseSchema } from './purchaseRules';
import { applyEntitlement, getCurrentQuota, type Quota, quotaSchema } from './quota';
import type { ApiClient } from '../../api/apiClient';
import { getErrorCode } from '../../api/apiError';
import { getLocalDate } from '../../locales/dates';
import type { StoreEntitlement } from '../../services/billing';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';
import type { SessionStore } from '../account/sessionStore';

const QUOTA_KEY = 'quota';
const SUBMITTED_PURCHASE_KEY = 'submittedPurchase';

const quotaRecordSchema = z.object({ userId: z.string().nullable(), quota: quotaSchema });

/** unsent: the receipt did not reach the server and is sent again. refused: the verifier refused it. */
export type ReceiptFailure = 'unsent' | 'refused';

export interface QuotaState {
  /** The subject of knownQuota: the signed-in user, or null for the guest. */
  userId: string | null;
  /** The last quota that the server reported. getCurrentQuota adjusts it to the current time. */
  knownQuota: Quota | null;
  receiptFailure: ReceiptFailure | null;
  /** Stores the quota of a response, unless userId, the request's subject, is no longer current. */
  setQuota(quota: Quota, userId: string | null): void;
  /** Fetches the quota. Never rejects: a failure keeps knownQuota. */
  refreshQuota(): Promise<void>;
  /** Sends the receipt of a new or restored purchase. Returns whether the server accepted it. */
  submitPurchase(purchase: StoreEntitlement): Promise<boolean>;
  /** Sends the receipt of an unsent or ended purchase, then fetches the quota. Never rejects. */
  synchronizeQuota(): Promise<void>;
}

export type QuotaStore = StoreApi<QuotaState>;

interface Dependencies {
  services: Pick<Services, 'billing' | 'clock'>;
  persistence: Persistence;
  api: ApiClient;
  sessionStore: SessionStore;
}

export async function loadQuotaStore({
  services: { billing, clock },
  persistence,
  api,
  sessionStore,
}: Dependencies): Promise<QuotaStore> {
  const [quotaRecord, storedPurchase] = await Promise.all([
    persistence.loadRecord(QUOTA_KEY, quotaRecordSchema),
    persistence.loadRecord(SUBMITTED_PURCHASE_KEY, submittedPurchaseSchema),
  ]);
  const getUserId = (): string | null => sessionStore.getState().session?.user.id ?? null;
  let submittedPurchase = storedPurchase;
  // Sequence numbers stop a slow GET /quota from replacing a newer quota.
  let lastSequence = 0;
  let storedSequence = 0;

  const store = createStore<QuotaState>(() => ({
    userId: getUserId(),
    knownQuota: quotaRecord?.userId === getUserId() ? quotaRecord.quota : null,
    receiptFailure: null,
    setQuota,
    refreshQuota,
    submitPurchase,
    synchronizeQuota,
  }));

  function setQuota(quota: Quota, userId: string | null, sequence = ++lastSequence): void {
    if (userId !== getUserId() || sequence < storedSequence) return;
    storedSequence = sequence;
    store.setState({ knownQuota: quota });
    persistence.saveRecord(QUOTA_KEY, { userId, quota });
  }

  async function refreshQuota(): Promise<void> {
    const userId = getUserId();
    const sequence = ++lastSequence;
    const query = { localDate: getLocalDate(clock.getNow()) };
    const quota = await api
      .sendRequest((client) => client.GET('/quota', { params: { query } }))
      .catch(() => null);
    if (quota) setQuota(quota, userId, sequence);
  }

  async function sendReceipt(receipt: string): Promise<ReceiptFailure | null> {
    const userId = getUserId();
    try {
      const entitlement = await api.sendRequest((client) =>
        client.POST('/entitlement', { body: { receipt } }),
      );
      const quota = getCurrentQuota(store.getState().knownQuota, clock.getNow());
      setQuota(applyEntitlement(quota, entitlement), userId);
      return null;
    } catch (error) {
      return getErrorCode(error) === 'invalid_receipt' ? 'refused' : 'unsent';
    }
  }

  async function submitPurchase({ receipt, ...purchase }: StoreEntitlement): Promise<boolean> {
    // Without this record, synchronizeQuota sends the receipt again, also after a restart.
    submittedPurchase = null;
    persistence.removeRecord(SUBMITTED_PURCHASE_KEY);

    const failure = await sendReceipt(receipt);
    if (failure !== 'unsent') {
      submittedPurchase = purchase;
      persistence.saveRecord(SUBMITTED_PURCHASE_KEY, purchase);
    }
    store.setState({ receiptFailure: purchase.isActive ? failure : null });
    return failure === null;
  }

  async function synchronizeQuota(): Promise<void> {
    const purchase = await billing.getEntitlement().catch(() => null);
    if (purchase && needsSubmission(purchase, submittedPurchase)) await submitPurchase(purchase);
    await refreshQuota();
  }

  sessionStore.subscribe(() => {
    const userId = getUserId();
    if (userId === store.getState().userId) return;
    store.setState({ userId, knownQuota: null });
    persistence.removeRecord(QUOTA_KEY);
  });

  return store;
}

export const [QuotaContext, useQuotaStore] = createStoreContext<QuotaState>('QuotaContext');
