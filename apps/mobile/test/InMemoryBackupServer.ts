import type { FakeApiTransport, Route } from '../dev/fakes/FakeApiTransport';
import type { ApiSchemas } from '../src/api/types';

const PAGE_SIZE = 2;

const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_local_date: 400,
  invalid_session: 401,
  not_found: 404,
  photo_missing: 409,
  card_deleted: 410,
  revision_conflict: 412,
  size_limit_exceeded: 413,
  count_limit_exceeded: 422,
  rate_limited: 429,
  internal_error: 500,
} satisfies Partial<Record<ApiSchemas['ErrorCode'], number>>;

export function createErrorResponse(code: keyof typeof ERROR_STATUSES, retryAfterSeconds?: number) {
  return createJsonResponse({ code, message: code, retryAfterSeconds }, ERROR_STATUSES[code]);
}

export function createJsonResponse(body: unknown, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

export function createEmptyResponse() {
  return new Response(null, { status: 204 });
}

interface StoredCard {
  revision: number;
  /** Null for a tombstone. */
  document: ApiSchemas['CardDocument'] | null;
}

interface Account {
  cards: Map<string, StoredCard>;
  /** By `${cardId}/${photoId}`. */
  photos: Map<string, ArrayBuffer>;
}

type Handler = (account: Account, id: string, request: Request) => Response | Promise<Response>;

/** Wraps a request. Calling respond applies the request to the server. */
type Interceptor = (respond: () => Promise<Response>, cardId: string) => Promise<Response>;

function createSummary(id: string, { revision, document }: StoredCard) {
  const photoId = document?.photoId ?? null;
  return { id, revision, photoId, deleted: !document, updatedAt: new Date(0).toISOString() };
}

function getQueryParameter(request: Request, name: string) {
  return new URL(request.url).searchParams.get(name) ?? '';
}

function hasCurrentRevision(request: Request, { revision }: StoredCard) {
  return request.headers.get('If-Match') === `"${revision}"`;
}

const HANDLERS: Record<Route, Handler> = {
  'GET /cards'({ cards }, _id, request) {
    const ids = [...cards.keys()].sort().filter((id) => id > getQueryParameter(request, 'cursor'));
    return createJsonResponse({
      cards: ids.slice(0, PAGE_SIZE).map((id) => createSummary(id, cards.get(id)!)),
      nextCursor: ids.length > PAGE_SIZE ? ids[PAGE_SIZE - 1] : null,
    });
  },

  'GET /cards/:id'({ cards }, id) {
    const stored = cards.get(id);
    if (!stored?.document) return createErrorResponse(stored ? 'card_deleted' : 'not_found');
    return createJsonResponse({ ...createSummary(id, stored), ...stored.document });
  },

  async 'PUT /cards/:id'({ cards, photos }, id, request) {
    const document: ApiSchemas['CardDocument'] = await request.json();
    const stored = cards.get(id);
    if (stored) {
      if (!stored.document) return createErrorResponse('card_deleted');
      if (JSON.stringify(stored.document) === JSON.stringify(document)) {
        return createJsonResponse(createSummary(id, stored));
      }
      if (!hasCurrentRevision(request, stored)) return createErrorResponse('revision_conflict');
    }
    if (document.photoId && !photos.has(`${id}/${document.photoId}`)) {
      return createErrorResponse('photo_missing');
    }
    const previousPhotoId = stored?.document?.photoId;
    if (previousPhotoId !== document.photoId) photos.delete(`${id}/${previousPhotoId}`);
    const replacement = { revision: (stored?.revision ?? 0) + 1, document };
    cards.set(id, replacement);
    return createJsonResponse(createSummary(id, replacement));
  },

  'DELETE /cards/:id'({ cards, photos }, id, request) {
    const stored = cards.get(id);
    if (!stored?.document) return createEmptyResponse();
    if (!hasCurrentRevision(request, stored)) return createErrorResponse('revision_conflict');
    photos.delete(`${id}/${stored.document.photoId}`);
    cards.set(id, { revision: stored.revision + 1, document: null });
    return createEmptyResponse();
  },

  'GET /cards/:id/photo'({ photos }, id, request) {
    const photo = photos.get(`${id}/${getQueryParameter(request, 'photoId')}`);
    return photo ? new Response(photo) : createErrorResponse('not_found');
  },

  async 'PUT /cards/:id/photo'({ cards, photos }, id, request) {
    if (cards.get(id)?.document === null) return createErrorResponse('card_deleted');
    photos.set(`${id}/${getQueryParameter(request, 'photoId')}`, await request.arrayBuffer());
    return createEmptyResponse();
  },
};

/** The /cards routes of openapi.yaml. The bearer token names the account. */
export class InMemoryBackupServer {
  private readonly accounts = new Map<string, Account>();
  private readonly interceptors = new Map<Route, Interceptor>();

  getAccount(token: string): Account {
    const account = this.accounts.get(token) ?? { cards: new Map(), photos: new Map() };
    this.accounts.set(token, account);
    return account;
  }

  interceptRequests(route: Route, interceptor: Interceptor) {
    this.interceptors.set(route, interceptor);
  }

  interceptNextRequest(route: Route, interceptor: Interceptor) {
    this.interceptRequests(route, (respond, cardId) => {
      this.interceptors.delete(route);
      return interceptor(respond, cardId);
    });
  }

  /** Runs callback after the server has handled the next request, and before the app has the response. */
  runDuringNextRequest(route: Route, callback: () => unknown) {
    this.interceptNextRequest(route, async (respond) => {
      const response = await respond();
      await callback();
      return response;
    });
  }

  dropNextResponse(route: Route) {
    this.runDuringNextRequest(route, () => Promise.reject(new TypeError('Network request failed')));
  }

  clearInterceptors() {
    this.interceptors.clear();
  }

  connectTransport(transport: FakeApiTransport) {
    for (const route of Object.keys(HANDLERS) as Route[]) {
      transport.setHandler(route, (request, { id }) => {
        const token = request.headers.get('Authorization')?.replace('Bearer ', '');
        if (!token) return createErrorResponse('invalid_session');
        const respond = async () => HANDLERS[route](this.getAccount(token), id, request);
        return this.interceptors.get(route)?.(respond, id) ?? respond();
      });
    }
  }
}
