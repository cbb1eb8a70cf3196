import { useEffect } from 'react';

import { useBackupStore } from './backupStore';

export function useBackupSync(): void {
  const startBackgroundSync = useBackupStore((state) => state.startBackgroundSync);
  useEffect(() => startBackgroundSync(), [startBackgroundSync]);
}
