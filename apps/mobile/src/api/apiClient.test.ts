import { createApiClient } from './apiClient';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

function createSubject(handler = () => Response.json({ status: 'ok' })) {
  const services = createFakeServices();
  const onInvalidSession = jest.fn();
  const api = createApiClient({
    services,
    onInvalidSession,
    getCredentials: () => ({ installId: 'install-1', token: 'token-1' }),
  });
  services.apiTransport.setHandler('GET /healthz', handler);
  const sendRequest = (options) => api.sendRequest((client) => client.GET('/healthz'), options);
  return { ...services, onInvalidSession, sendRequest };
}

it('returns the response data', async () => {
  expect(await createSubject().sendRequest()).toEqual({ status: 'ok' });
});

it('sends the install id and the token', async () => {
  const { sendRequest, apiTransport } = createSubject();

  await sendRequest();

  expect(Object.fromEntries(apiTransport.requests[0].headers)).toEqual({
    'x-install-id': 'install-1',
    authorization: 'Bearer token-1',
  });
});

it('sends no credentials with an anonymous request', async () => {
  const { sendRequest, apiTransport } = createSubject();

  await sendRequest({ isAnonymous: true });

  expect([...apiTransport.requests[0].headers]).toEqual([]);
});

it('rejects with offline when there is no network', async () => {
  const { sendRequest, network } = createSubject();
  network.setOnline(false);

  await expect(sendRequest()).rejects.toMatchObject({ code: 'offline' });
});

it('rejects with timeout when the server does not respond', async () => {
  const { sendRequest } = createSubject(() => new Promise(() => {}));

  await expect(sendRequest({ timeoutMs: 1 })).rejects.toMatchObject({ code: 'timeout' });
});

it("rejects with the server's error code", async () => {
  const body = { code: 'rate_limited', message: 'limit=120', retryAfterSeconds: 30 };
  const { sendRequest } = createSubject(() => Response.json(body, { status: 429 }));

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 30,
  });
});

it.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [502, '<html>Bad gateway</html>'],
  [200, ''],
])('rejects with unreachable for status %i and body %j', async (status, body) => {
  const { sendRequest } = createSubject(() => new Response(body, { status }));

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' });
});

it('reports the token that the server refused', async () => {
  const body = { code: 'invalid_session', message: 'token expired' };
  const { sendRequest, onInvalidSession } = createSubject(() =>
    Response.json(body, { status: 401 }),
  );

  await Promise.allSettled([sendRequest()]);

  expect(onInvalidSession).toHaveBeenCalledWith('token-1');
});
