import { useRef } from 'react';

import { useSessionStore } from './sessionStore';
import { useApiClient } from '../../api/apiClient';
import { ApiError } from '../../api/apiError';
import { getLocalDate } from '../../locales/dates';
import { useLanguage } from '../../locales/useLanguage';
import { useServices } from '../../services/services';

/** The server sends one code a minute to an address. */
const RESEND_INTERVAL_SECONDS = 60;

export interface CodeDelivery {
  email: string;
  /** The earliest time at which the server sends another code. */
  resendAt: Date;
}

interface AccountActions {
  sendCode(email: string): Promise<CodeDelivery>;
  verifyCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const api = useApiClient();
  const { clock } = useServices();
  const uiLang = useLanguage();
  const setSession = useSessionStore((state) => state.setSession);
  const limitErrorsRef = useRef(new Map<string, ApiError>());

  /**
   * A refusal within the resend interval means that email has a recent code, which still works,
   * unless the previous request exceeded the daily limit. Rethrows any other error.
   */
  function getRemainingResendSeconds(email: string, error: unknown): number {
    if (!(error instanceof ApiError) || error.retryAfterSeconds === undefined) throw error;
    if (error.retryAfterSeconds > RESEND_INTERVAL_SECONDS) limitErrorsRef.current.set(email, error);
    const limitError = limitErrorsRef.current.get(email);
    if (limitError) throw limitError;
    return error.retryAfterSeconds;
  }

  return {
    async sendCode(email) {
      const delaySeconds = await api
        .sendRequest((client) => client.POST('/auth/code', { body: { email, uiLang } }))
        .then(
          () => RESEND_INTERVAL_SECONDS,
          (error) => getRemainingResendSeconds(email, error),
        );
      return { email, resendAt: new Date(clock.getNow().getTime() + delaySeconds * 1000) };
    },

    async verifyCode(email, code) {
      const body = { email, code, localDate: getLocalDate(clock.getNow()) };
      await setSession(await api.sendRequest((client) => client.POST('/auth/verify', { body })));
    },

    async signOut() {
      // Signing out must work offline. A session that was not revoked expires on the server.
      api.sendRequest((client) => client.DELETE('/auth/session')).catch(() => {});
      await setSession(null);
    },

    async deleteAccount() {
      await api.sendRequest((client) => client.DELETE('/account'));
      await setSession(null);
    },
  };
}
