import { useEffect } from 'react';

import { startLiveUpdates } from '../api/liveUpdates';
import { useSessionStore } from '../features/account/sessionStore';
import { useBackupStore } from '../features/backup/backupStore';
import { useQuotaStore } from '../features/premium/quotaStore';
import { useSettingsStore } from '../features/settings/settingsStore';
import { useServices } from '../services/services';

/** Refetches the data that the server reports as changed. A new session gets a new socket. */
export function useLiveUpdates(): void {
  const services = useServices();
  const installId = useSettingsStore((state) => state.settings.installId);
  const token = useSessionStore((state) => state.session?.token ?? null);
  const expireSession = useSessionStore((state) => state.expireSession);
  const refreshQuota = useQuotaStore((state) => state.refreshQuota);
  const syncCards = useBackupStore((state) => state.syncCards);

  useEffect(
    () =>
      startLiveUpdates({
        services,
        credentials: { installId, token },
        onInvalidate: (topic) => void (topic === 'backup' ? syncCards() : refreshQuota()),
        onInvalidSession: expireSession,
      }),
    [services, installId, token, expireSession, refreshQuota, syncCards],
  );
}
