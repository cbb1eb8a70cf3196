import type { ApiTransport } from '../apiTransport';

export function createApiTransport(apiUrl: string): ApiTransport {
  return {
    baseUrl: apiUrl.replace(/\/+$/, ''),
    fetch: (request) => fetch(request),
    WebSocket,
  };
}
