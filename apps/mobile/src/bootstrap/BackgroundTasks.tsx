import { useLiveUpdates } from './useLiveUpdates';
import { useWriteRetry } from './useWriteRetry';
import { useAnalyticsUpload } from '../features/analytics/useAnalyticsUpload';
import { useBackupSync } from '../features/backup/useBackupSync';
import { useQuotaSync } from '../features/premium/useQuotaSync';

/** Runs the tasks that belong to no screen. */
export function BackgroundTasks(): null {
  useWriteRetry();
  useQuotaSync();
  useBackupSync();
  useAnalyticsUpload();
  useLiveUpdates();
  return null;
}
