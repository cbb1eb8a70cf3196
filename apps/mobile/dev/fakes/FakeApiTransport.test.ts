import ReconnectingWebSocket from 'partysocket/ws';

import { createFakeServices } from './createFakeServices';

function createCardRequest(baseUrl: string, signal?: AbortSignal) {
  return new Request(`${baseUrl}/cards/42`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ title: 'Hello' }),
    signal,
  });
}

it('passes the body and the path parameters to the matching handler', async () => {
  const { apiTransport } = createFakeServices();
  apiTransport.setHandler('PUT /cards/:id', async (request, { id }) =>
    Response.json({ id, ...(await request.json()) }),
  );

  const response = await apiTransport.fetch(createCardRequest(apiTransport.baseUrl));

  expect(await response.json()).toEqual({ id: '42', title: 'Hello' });
});

it('rejects a handled route while the network is offline', async () => {
  const { apiTransport, network } = createFakeServices();
  apiTransport.setHandler('PUT /cards/:id', () => Response.json({}));
  network.setOnline(false);

  const response = apiTransport.fetch(createCardRequest(apiTransport.baseUrl));

  await expect(response).rejects.toThrow('Network request failed');
});

it('rejects a pending request when its signal aborts', async () => {
  const { apiTransport } = createFakeServices();
  const controller = new AbortController();
  apiTransport.setHandler(
    'PUT /cards/:id',
    () => new Promise(() => setTimeout(() => controller.abort())),
  );

  const response = apiTransport.fetch(createCardRequest(apiTransport.baseUrl, controller.signal));

  await expect(response).rejects.toThrow('aborted');
});

it('delivers a server message through partysocket', async () => {
  const { apiTransport } = createFakeServices();
  const client = new ReconnectingWebSocket('wss://api.ttobak.test/ws', null, {
    WebSocket: apiTransport.WebSocket,
  });
  const messages: string[] = [];
  client.addEventListener('message', (event) => messages.push(event.data));
  await new Promise((resolve) => setTimeout(resolve, 20));

  apiTransport.sockets[0].acceptConnection();
  apiTransport.sockets[0].receiveMessage({ type: 'quota' });
  client.close();

  expect(messages).toEqual(['{"type":"quota"}']);
});
