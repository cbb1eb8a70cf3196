import { registerNativeModule } from '../../../dev/fakes/registerNativeModule';
import type { SecureStorage } from '../secureStorage';

const keychain = new Map<string, string>();
registerNativeModule('ExpoSecureStore', {
  getValueWithKeyAsync: async (key: string) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => keychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
});
const { deviceSecureStorage } = jest.requireActual<{ deviceSecureStorage: SecureStorage }>(
  './secureStorage',
);

it('returns a stored item', async () => {
  await deviceSecureStorage.setItem('session', 'token');

  expect(await deviceSecureStorage.getItem('session')).toBe('token');
});

it('returns null for a removed item', async () => {
  await deviceSecureStorage.setItem('session', 'token');

  await deviceSecureStorage.removeItem('session');

  expect(await deviceSecureStorage.getItem('session')).toBeNull();
});
