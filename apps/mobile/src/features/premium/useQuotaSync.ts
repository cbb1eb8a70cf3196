import { useEffect } from 'react';

import { useQuotaStore } from './quotaStore';
import { useQuota } from './useQuota';
import { useServices } from '../../services/services';
import { useForegroundListener } from '../../services/useForegroundListener';

const RECEIPT_RETRY_INTERVAL_MS = 60_000;

/**
 * Synchronizes the quota at launch, on foreground, on reconnection, and when the subject or the
 * local date changes. While a receipt is unsent, it also does so at an interval.
 */
export function useQuotaSync(): void {
  const { network } = useServices();
  const synchronizeQuota = useQuotaStore((state) => state.synchronizeQuota);
  const userId = useQuotaStore((state) => state.userId);
  const hasUnsentReceipt = useQuotaStore((state) => state.receiptFailure === 'unsent');
  const { day } = useQuota();

  useEffect(() => {
    void synchronizeQuota();
  }, [synchronizeQuota, userId, day]);

  useForegroundListener((isForeground) => {
    if (isForeground) void synchronizeQuota();
  });

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) void synchronizeQuota();
      }),
    [network, synchronizeQuota],
  );

  useEffect(() => {
    if (!hasUnsentReceipt) return;
    const timer = setInterval(synchronizeQuota, RECEIPT_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnsentReceipt, synchronizeQuota]);
}
