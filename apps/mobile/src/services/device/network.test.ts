import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { Network } from '../network';

const nativeModule = registerNativeModule('ExpoNetwork', {
  getNetworkStateAsync: jest.fn(),
  addListener: jest.fn(),
});
const { deviceNetwork } = jest.requireActual<{ deviceNetwork: Network }>('./network');

it.each([
  [{ type: 'WIFI', isConnected: true }, true],
  [{ type: 'UNKNOWN', isConnected: false }, true],
  [{ type: 'NONE', isConnected: false }, false],
])('maps the state %j to isOnline=%s', async (state, expected) => {
  nativeModule.getNetworkStateAsync.mockResolvedValue(state);

  expect(await deviceNetwork.isOnline()).toBe(expected);
});

it('notifies a subscriber only when connectivity changes', () => {
  const listener = jest.fn();
  deviceNetwork.subscribe(listener);
  const [, emitState] = nativeModule.addListener.mock.lastCall;

  for (const type of ['WIFI', 'WIFI', 'CELLULAR', 'NONE']) emitState({ type });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
