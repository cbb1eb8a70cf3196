import { act, screen, waitFor } from '@testing-library/react-native';

import { createSignedInApp, signIn } from '../../test/accounts';
import { renderApp } from '../../test/renderApp';

async function acceptSocket(app, socketIndex) {
  const { sockets } = app.services.apiTransport;
  await waitFor(() => expect(sockets).toHaveLength(socketIndex + 1));
  sockets[socketIndex].acceptConnection();
  return sockets[socketIndex];
}

async function renderConnectedApp() {
  const app = await createSignedInApp();
  await renderApp(app);
  return { app, socket: await acceptSocket(app, 0) };
}

it.each([
  ['quota', '/quota'],
  ['entitlement', '/quota'],
  ['backup', '/cards'],
])('answers an invalidation of %s with GET %s', async (topic, expectedPath) => {
  const { app, socket } = await renderConnectedApp();
  const { requests } = app.services.apiTransport;
  requests.length = 0;

  await act(async () => socket.receiveMessage({ type: 'invalidate', topic }));

  expect(requests.map((request) => request.path)).toEqual([expectedPath]);
});

it('replaces the socket when the session changes', async () => {
  const { app, socket } = await renderConnectedApp();

  await act(() => signIn(app, 'sibling'));

  const [authentication] = (await acceptSocket(app, 1)).sentMessages;
  expect(JSON.parse(authentication).token).toBe('sibling');
  expect(socket.isClosed).toBe(true);
});

it('returns to guest mode when the server ends the session', async () => {
  const { socket } = await renderConnectedApp();

  await act(async () => socket.close(4401));

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
});
