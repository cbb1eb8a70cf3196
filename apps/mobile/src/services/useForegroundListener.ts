import { useEffect, useEffectEvent } from 'react';

import { useServices } from './services';

/** Calls listener on every foreground or background transition while the component is mounted. */
export function useForegroundListener(listener: (isForeground: boolean) => void): void {
  const { system } = useServices();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () => system.subscribeToForeground((isForeground) => notifyListener(isForeground)),
    [system],
  );
}
