import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

export const deviceKeyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),

  async getItemsByPrefix(keyPrefix) {
    const keys = await AsyncStorage.getAllKeys();
    const items = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
    // A key that was removed between the two calls has the value null.
    return items.filter((item): item is [string, string] => item[1] !== null);
  },

  setItem: (key, value) => AsyncStorage.setItem(key, value),

  removeItem: (key) => AsyncStorage.removeItem(key),
};
