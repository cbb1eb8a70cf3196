import { useEffect } from 'react';

import { useAnalyticsStore, useTrackEvent } from './analyticsStore';
import { useForegroundListener } from '../../services/useForegroundListener';

const UPLOAD_INTERVAL_MS = 30_000;

/** Tracks the launch, and uploads queued events at an interval and on each foreground transition. */
export function useAnalyticsUpload(): void {
  const trackEvent = useTrackEvent();
  const uploadEvents = useAnalyticsStore((state) => state.uploadEvents);
  const hasQueuedEvents = useAnalyticsStore((state) => state.queuedEvents.length > 0);

  useEffect(() => trackEvent('app_opened'), [trackEvent]);

  useForegroundListener(() => void uploadEvents());

  useEffect(() => {
    if (!hasQueuedEvents) return;
    const timer = setInterval(uploadEvents, UPLOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedEvents, uploadEvents]);
}
