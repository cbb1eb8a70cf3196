import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { Haptics } from '../haptics';

const nativeModule = registerNativeModule('ExpoHaptics', {
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
});
const { deviceHaptics } = jest.requireActual<{ deviceHaptics: Haptics }>('./haptics');

it.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['light']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
] as const)('plays %s through %s', (feedback, method, expectedArguments) => {
  deviceHaptics.playFeedback(feedback);

  expect(nativeModule[method]).toHaveBeenLastCalledWith(...expectedArguments);
});
