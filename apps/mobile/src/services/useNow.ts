import { useEffect, useReducer } from 'react';

import { useServices } from './services';
import { useForegroundListener } from './useForegroundListener';

const MINUTE_MS = 60_000;

/** Returns the current time, and renders again on each full minute and foreground transition. */
export function useNow(): Date {
  const { clock } = useServices();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useForegroundListener(incrementTickCount);

  useEffect(() => {
    const timer = setTimeout(
      incrementTickCount,
      MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, tickCount]);

  return clock.getNow();
}
