import { useEffect } from 'react';

import { useForegroundListener } from '../services/useForegroundListener';
import { usePersistence, usePersistenceStatus } from '../storage/persistenceHooks';

const RETRY_INTERVAL_MS = 5000;

/** Repeats failed writes at an interval, and when the app enters or leaves the foreground. */
export function useWriteRetry(): void {
  const { flushWrites } = usePersistence();
  const hasFailedWrite = usePersistenceStatus((status) => status.hasFailedWrite);

  useForegroundListener(() => void flushWrites());

  useEffect(() => {
    if (!hasFailedWrite) return;
    const timer = setInterval(flushWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [flushWrites, hasFailedWrite]);
}
