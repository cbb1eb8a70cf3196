import type { BillingErrorCode } from '../../src/services/billing';
import type { PermissionStatus } from '../../src/services/photoPicker';

/** The states and failures that the dev entry can simulate. */
export interface DevOptions {
  /** 'system' uses the real permission. A request while 'undetermined' is granted. */
  photoPermission: 'system' | PermissionStatus;
  savePermission: 'system' | 'denied';
  billingFailure: 'none' | BillingErrorCode;
  isPurchaseLapsed: boolean;
  translatorFailure: 'none' | 'timeout' | 'refusal' | 'error' | 'too_long';
  translatorDelayMs: number;
  /** Shifts the app's clock only. The server rejects a date more than 14 hours from its own. */
  clockOffsetHours: number;
  isKoreanVoiceMissing: boolean;
  isStorageFull: boolean;
  isCaptureFailing: boolean;
}

export const DEFAULT_DEV_OPTIONS: DevOptions = {
  photoPermission: 'system',
  savePermission: 'system',
  billingFailure: 'none',
  isPurchaseLapsed: false,
  translatorFailure: 'none',
  translatorDelayMs: 0,
  clockOffsetHours: 0,
  isKoreanVoiceMissing: false,
  isStorageFull: false,
  isCaptureFailing: false,
};

/** Holds the JSON `{ state: Partial<DevOptions> }`, the format of zustand's persist middleware. */
export const DEV_OPTIONS_KEY = 'dev:options';

declare global {
  interface Window {
    /** Defined by the preview, for Playwright and the browser console. */
    setDevOptions: (options: Partial<DevOptions>) => void;
  }
}
