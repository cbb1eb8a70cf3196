import type { FakeNetwork } from './FakeNetwork';
import { FakeWebSocket } from './FakeWebSocket';
import type { ApiTransport } from '../../src/services/apiTransport';

/** A method and a path pattern, such as 'PUT /cards/:id'. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;

export type RequestHandler = (
  request: Request,
  pathParameters: Record<string, string>,
) => Response | Promise<Response>;

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Headers;
  /** The parsed body of a JSON request, otherwise undefined. */
  body: unknown;
}

export class FakeApiTransport implements ApiTransport {
  readonly baseUrl = 'https://api.ttobak.test';
  /** Every request that the app attempted, including those that failed. */
  readonly requests: RecordedRequest[] = [];
  /** Every socket that the app created, oldest first. */
  readonly sockets: FakeWebSocket[] = [];
  readonly WebSocket = createRecordingWebSocketClass(this.sockets);
  private readonly handlers = new Map<Route, RequestHandler>();

  constructor(private readonly network: FakeNetwork) {}

  /** Rejects like a network failure when the network is offline or no handler matches. */
  fetch = async (request: Request): Promise<Response> => {
    const recordedRequest = await this.recordRequest(request);
    if (request.signal.aborted) throw createAbortError();
    if (!this.network.isConnected) throw new TypeError('Network request failed');
    for (const [route, handler] of this.handlers) {
      const pathParameters = matchRoute(route, recordedRequest);
      if (pathParameters) {
        return Promise.race([handler(request, pathParameters), rejectOnAbort(request.signal)]);
      }
    }
    throw new TypeError('Network request failed');
  };

  /** Replaces the previous handler of route. */
  setHandler(route: Route, handler: RequestHandler): void {
    this.handlers.set(route, handler);
  }

  removeHandler(route: Route): void {
    this.handlers.delete(route);
  }

  getRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  private async recordRequest(request: Request): Promise<RecordedRequest> {
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const bodyText = isJson ? await request.clone().text() : '';
    const recordedRequest = {
      method: request.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    this.requests.push(recordedRequest);
    return recordedRequest;
  }
}

/** Returns the path parameters of request, or null if it does not match route. */
function matchRoute(route: Route, request: RecordedRequest): Record<string, string> | null {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

/** On a phone, an aborted request rejects with a plain Error and not with an AbortError. */
function createAbortError(): Error {
  return new Error('The request was aborted');
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
}

function createRecordingWebSocketClass(sockets: FakeWebSocket[]): typeof WebSocket {
  class RecordingWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  return RecordingWebSocket as unknown as typeof WebSocket;
}
