import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStorage as storage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => AsyncStorage.clear());

it('returns only the items whose key has the prefix', async () => {
  await storage.setItem('card:1', 'first');
  await storage.setItem('settings', 'other');

  expect(await storage.getItemsByPrefix('card:')).toEqual([['card:1', 'first']]);
});

it('omits a key that is removed during the read', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockResolvedValueOnce(['card:1']);

  expect(await storage.getItemsByPrefix('card:')).toEqual([]);
});

it('returns null for a removed item', async () => {
  await storage.setItem('card:1', 'first');

  await storage.removeItem('card:1');

  expect(await storage.getItem('card:1')).toBeNull();
});
