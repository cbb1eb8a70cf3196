import type { ApiErrorCode } from '../../api/apiError';
import type { Resources } from '../../locales/resources.gen';

export interface Failure {
  /** The key of the failure's title and message. */
  name: keyof Resources['translation']['failures'];
  /** True when the same message would fail again. */
  needsEdit?: boolean;
  /** True when the plain engine may succeed where the AI engine did not. */
  offersPlainEngine?: boolean;
  /** True when the server may have delivered and counted a result that the app did not get. */
  mayBeCounted?: boolean;
}

const FAILURES: Partial<Record<ApiErrorCode, Failure>> = {
  offline: { name: 'offline' },
  timeout: { name: 'timeout', offersPlainEngine: true, mayBeCounted: true },
  unreachable: { name: 'noResponse', mayBeCounted: true },
  duplicate_in_flight: { name: 'inProgress', mayBeCounted: true },
  engine_timeout: { name: 'timeout', offersPlainEngine: true },
  engine_failed: { name: 'engineFailed', offersPlainEngine: true },
  engine_refused: { name: 'refused', needsEdit: true, offersPlainEngine: true },
  output_too_long: { name: 'tooLong', needsEdit: true },
  invalid_text: { name: 'invalidText', needsEdit: true },
  size_limit_exceeded: { name: 'invalidText', needsEdit: true },
  rate_limited: { name: 'rateLimited' },
  invalid_local_date: { name: 'wrongDate' },
  invalid_session: { name: 'signedOut' },
};

export function getFailure(code: ApiErrorCode): Failure {
  return FAILURES[code] ?? { name: 'serverError', mayBeCounted: true };
}
