import { createApiTransport } from './apiTransport';

// React Native defines this global, and Node 20 does not.
Object.assign(globalThis, { WebSocket: jest.fn() });

it('removes the trailing slash of the address', () => {
  expect(createApiTransport('https://example.com/api/').baseUrl).toBe('https://example.com/api');
});
