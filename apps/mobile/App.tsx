import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from './src/bootstrap/AppShell';
import { StartupFailure } from './src/bootstrap/StartupFailure';
import { loadStores, type Stores } from './src/bootstrap/stores';
import type { Services } from './src/services/services';

/** The root component. The splash screen stays until the stores have loaded or failed to. */
export function App({ services }: { services: Services }): ReactNode {
  const [stores, setStores] = useState<Stores | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const startApp = useCallback(() => {
    void loadStores(services)
      .then(setStores, () => setHasFailed(true))
      .finally(() => services.system.hideSplashScreen());
  }, [services]);

  useEffect(() => startApp(), [startApp]);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      {stores && <AppShell stores={stores} />}
      {!stores && hasFailed && (
        <StartupFailure languageTags={services.system.getLanguageTags()} onRetry={startApp} />
      )}
    </SafeAreaProvider>
  );
}
