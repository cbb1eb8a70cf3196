import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, type ApiErrorCode, getErrorCode } from '../../api/apiError';
import { formatDateTime } from '../../locales/dates';
import { useLanguage } from '../../locales/useLanguage';
import { useServices } from '../../services/services';

interface RequestFailure {
  code: ApiErrorCode;
  message: string;
}

interface AccountRequest {
  isPending: boolean;
  failure: RequestFailure | null;
  /** Runs request unless one is pending. Never rejects: it returns the error code, or null. */
  runRequest(request: () => Promise<void>): Promise<ApiErrorCode | null>;
  clearFailure(): void;
}

/** The pending state and the localized failure of a form's request. */
export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { clock } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure | null>(null);
  // Autofill can submit twice before the next render, and a code works only once.
  const isPendingRef = useRef(false);

  function getErrorMessage(error: unknown): string {
    if (error instanceof ApiError && error.retryAfterSeconds !== undefined) {
      const retryAt = new Date(clock.getNow().getTime() + error.retryAfterSeconds * 1000);
      return t('errors.rateLimited', { time: formatDateTime(retryAt, language) });
    }
    const messages: Partial<Record<ApiErrorCode, string>> = {
      invalid_email: t('errors.invalidEmail'),
      invalid_code: t('errors.invalidCode'),
      invalid_local_date: t('errors.wrongDate'),
      offline: t('errors.offline'),
    };
    return messages[getErrorCode(error)] ?? t('errors.unavailable');
  }

  async function runRequest(request: () => Promise<void>): Promise<ApiErrorCode | null> {
    if (isPendingRef.current) return null;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(null);
    try {
      await request();
      return null;
    } catch (error) {
      const code = getErrorCode(error);
      setFailure({ code, message: getErrorMessage(error) });
      return code;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, failure, runRequest, clearFailure: () => setFailure(null) };
}
