import { startLiveUpdates } from './liveUpdates';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

const FIRST_RECONNECTION_TIMEOUT_MS = 5000;
const NodeMessageEvent = MessageEvent;

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  globalThis.MessageEvent = NodeMessageEvent;
});

async function connectSocket(token = 'token') {
  const services = createFakeServices();
  const listeners = { onInvalidate: jest.fn(), onInvalidSession: jest.fn() };
  const credentials = { installId: 'install', token };
  const stopLiveUpdates = startLiveUpdates({ services, credentials, ...listeners });
  await jest.advanceTimersByTimeAsync(0);
  const { sockets } = services.apiTransport;
  sockets[0].acceptConnection();
  return { services, sockets, socket: sockets[0], stopLiveUpdates, ...listeners };
}

it('keeps credentials out of the URL', async () => {
  const { socket } = await connectSocket();

  expect(socket.url).toBe('wss://api.ttobak.test/ws');
});

it.each([
  ['token', { type: 'authenticate', installId: 'install', token: 'token' }],
  [null, { type: 'authenticate', installId: 'install' }],
])('authenticates in its first message with token=%s', async (token, expected) => {
  const { socket } = await connectSocket(token);

  expect(socket.sentMessages).toEqual([JSON.stringify(expected)]);
});

it.each([
  [{ type: 'ready' }, ['quota', 'backup']],
  [{ type: 'invalidate', topic: 'entitlement' }, ['entitlement']],
  [{ type: 'invalidate', topic: 'unknown' }, []],
  [undefined, []],
])('maps the message %j to the topics %j', async (message, expected) => {
  const { socket, onInvalidate } = await connectSocket();

  socket.receiveMessage(message);

  expect(onInvalidate.mock.calls.flat()).toEqual(expected);
});

it('defines MessageEvent when the runtime has none, as on a phone', async () => {
  delete globalThis.MessageEvent;
  const { socket, onInvalidate } = await connectSocket();

  socket.receiveMessage({ type: 'invalidate', topic: 'quota' });

  expect(onInvalidate).toHaveBeenCalledWith('quota');
});

it('authenticates again after a dropped connection', async () => {
  const { socket, sockets } = await connectSocket();

  socket.dropConnection();
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECTION_TIMEOUT_MS);
  sockets[1].acceptConnection();

  expect(sockets[1].sentMessages).toEqual(socket.sentMessages);
});

it('reports a refused token and does not reconnect with it', async () => {
  const { socket, sockets, onInvalidSession } = await connectSocket();

  socket.close(4401);
  await jest.advanceTimersByTimeAsync(FIRST_RECONNECTION_TIMEOUT_MS);

  expect(onInvalidSession).toHaveBeenCalledWith('token');
  expect(sockets).toHaveLength(1);
});

describe.each([
  ['in the background', (services, value) => services.system.setForeground(value)],
  ['offline', (services, value) => services.network.setOnline(value)],
])('%s', (_condition, setAvailable) => {
  it('keeps the socket closed', async () => {
    const { services, sockets } = await connectSocket();

    setAvailable(services, false);
    await jest.advanceTimersByTimeAsync(FIRST_RECONNECTION_TIMEOUT_MS);

    expect(sockets.map((socket) => socket.isClosed)).toEqual([true]);
  });

  it('reconnects at once afterwards', async () => {
    const { services, sockets } = await connectSocket();
    setAvailable(services, false);

    setAvailable(services, true);
    await jest.advanceTimersByTimeAsync(0);

    expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
  });
});

it('leaves no socket or timer once stopped', async () => {
  const { services, socket, stopLiveUpdates } = await connectSocket();

  stopLiveUpdates();
  services.system.setForeground(true);

  expect(socket.isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
