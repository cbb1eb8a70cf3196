import type { ApiSchemas } from './types';

/**
 * The server's error codes, and three that the client sets: offline (no request was sent), timeout,
 * and unreachable (a network failure, or a response that is not the API's, such as an HTML page).
 */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'offline' | 'timeout' | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed: code=${code}`);
  }
}

/** Returns the code of an ApiError, and internal_error for any other error. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
