import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { DEFAULT_DEV_OPTIONS, DEV_OPTIONS_KEY } from './devOptions';
import { deviceKeyValueStorage } from '../../src/services/device/keyValueStorage';

export const devOptionsStore = createStore(
  persist(() => DEFAULT_DEV_OPTIONS, {
    name: DEV_OPTIONS_KEY,
    storage: createJSONStorage(() => deviceKeyValueStorage),
    skipHydration: true,
  }),
);
