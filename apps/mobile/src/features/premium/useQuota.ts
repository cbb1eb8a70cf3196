import { getCurrentQuota, getRemainingCount, type Quota } from './quota';
import { useQuotaStore } from './quotaStore';
import { useNow } from '../../services/useNow';

/** Returns the current quota. It follows local midnight and a pass's expiry without a request. */
export function useQuota(): Quota & { remainingCount: number } {
  const knownQuota = useQuotaStore((state) => state.knownQuota);
  const quota = getCurrentQuota(knownQuota, useNow());
  return { ...quota, remainingCount: getRemainingCount(quota) };
}
