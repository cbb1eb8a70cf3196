export const EDIT_DEBOUNCE_MS = 3000;
export const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncScheduler {
  /** Resolves after a sync that started after this call. Syncs never overlap. */
  syncNow(): Promise<void>;
  /** Like syncNow, but leaves the work to a debounced sync that is already scheduled. */
  requestSync(): Promise<void>;
  debounceSync(): void;
  /** Enables retries with exponential backoff. Returns the function that cancels every timer. */
  startRetries(): () => void;
}

/** runSync never rejects, and resolves to false if it needs a retry. */
export function createSyncScheduler(runSync: () => Promise<boolean>): SyncScheduler {
  let latestSync = Promise.resolve();
  let isSyncQueued = false;
  let isRetryEnabled = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(retryTimer);
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
  }

  async function runQueuedSync(): Promise<void> {
    isSyncQueued = false;
    if (await runSync()) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else if (isRetryEnabled && !isSyncQueued) {
      retryTimer = setTimeout(syncNow, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function syncNow(): Promise<void> {
    clearTimers();
    if (!isSyncQueued) latestSync = latestSync.then(runQueuedSync);
    isSyncQueued = true;
    return latestSync;
  }

  return {
    syncNow,
    async requestSync() {
      // The server reports this phone's own uploads, which would otherwise defeat the debounce.
      if (debounceTimer === undefined) await syncNow();
    },
    debounceSync() {
      clearTimers();
      debounceTimer = setTimeout(syncNow, EDIT_DEBOUNCE_MS);
    },
    startRetries() {
      isRetryEnabled = true;
      return () => {
        isRetryEnabled = false;
        clearTimers();
      };
    },
  };
}
