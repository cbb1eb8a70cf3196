import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './apiError';
import type { paths } from './schema.gen';
import type { ApiSchemas } from './types';
import { createRequiredContext } from '../services/context';
import type { Services } from '../services/services';

/** Longer than the server's 20 s engine timeout, so that the server's error code arrives first. */
const DEFAULT_TIMEOUT_MS = 30_000;

export interface Credentials {
  installId: string;
  token: string | null;
}

type Operation<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: ApiSchemas['Error']; response: Response }>;

interface RequestOptions {
  timeoutMs?: number;
  /** Omits the install id and the token. */
  isAnonymous?: boolean;
}

export interface ApiClient {
  /** Runs operation and returns its response data. Rejects with ApiError. */
  sendRequest<Data>(operation: Operation<Data>, options?: RequestOptions): Promise<Data>;
}

interface Dependencies {
  services: Pick<Services, 'apiTransport' | 'network'>;
  getCredentials(): Credentials;
  /** Called with the token that the server refused. */
  onInvalidSession(token: string): void;
}

function createHeaders({ installId, token }: Credentials): Record<string, string> {
  return { 'X-Install-Id': installId, ...(token !== null && { Authorization: `Bearer ${token}` }) };
}

export function createApiClient({
  services,
  getCredentials,
  onInvalidSession,
}: Dependencies): ApiClient {
  const { apiTransport, network } = services;

  async function sendRequest<Data>(
    operation: Operation<Data>,
    { timeoutMs = DEFAULT_TIMEOUT_MS, isAnonymous = false }: RequestOptions = {},
  ): Promise<Data> {
    const credentials = getCredentials();
    if (!(await network.isOnline())) throw new ApiError('offline');

    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const client = createClient<paths>({
      baseUrl: apiTransport.baseUrl,
      fetch: (request) => apiTransport.fetch(request),
      headers: isAnonymous ? {} : createHeaders(credentials),
      signal: controller.signal,
    });
    const { data, error, response } = await operation(client)
      .catch(() => {
        throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
      })
      .finally(() => clearTimeout(timer));

    if (data !== undefined || response.status === 204) return data as Data;
    if (error?.code === 'invalid_session' && credentials.token !== null)
      onInvalidSession(credentials.token);
    throw new ApiError(error?.code ?? 'unreachable', error?.retryAfterSeconds);
  }

  return { sendRequest };
}

export const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');
