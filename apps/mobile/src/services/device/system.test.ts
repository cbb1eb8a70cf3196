import { AppState, Linking } from 'react-native';

import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { System } from '../system';

const wakeLockTags = new Set<string>();
registerNativeModule('ExpoKeepAwake', {
  activate: async (tag: string) => wakeLockTags.add(tag),
  deactivate: async (tag: string) => wakeLockTags.delete(tag),
});
// jest-expo builds these native modules from the mocks that their libraries ship.
jest
  .spyOn(jest.requireActual('expo-crypto/mocks/ExpoCrypto'), 'getRandomValues')
  .mockImplementation((bytes) => crypto.getRandomValues(bytes as Uint8Array));
jest
  .spyOn(jest.requireActual('expo-localization/mocks/ExpoLocalization'), 'getLocales')
  .mockReturnValue([{ languageTag: 'pt-BR', regionCode: 'CA' }, { languageTag: 'en-US' }]);
const { deviceSystem } = jest.requireActual<{ deviceSystem: System }>('./system');

it('returns the language tags in order of preference', () => {
  expect(deviceSystem.getLanguageTags()).toEqual(['pt-BR', 'en-US']);
});

it("returns the device's region, not the region of its language", () => {
  expect(deviceSystem.getRegionCode()).toBe('CA');
});

it('creates a version 4 UUID', () => {
  expect(deviceSystem.createUuid()).toMatch(/^\w{8}-\w{4}-4\w{3}-[89ab]\w{3}-\w{12}$/);
});

it('opens the system settings', async () => {
  await deviceSystem.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('reports inactive followed by background as one transition', () => {
  const listener = jest.fn();
  deviceSystem.subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  for (const state of ['inactive', 'background', 'active'] as const) emitState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('keeps one wake lock when another is released', async () => {
  const releaseFirstLock = deviceSystem.acquireWakeLock();
  deviceSystem.acquireWakeLock();

  releaseFirstLock();
  await new Promise((resolve) => setTimeout(resolve));

  expect(wakeLockTags.size).toBe(1);
});
