import { getRandomValues } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import { v4 } from 'uuid';

import type { System } from '../system';
import { skipRepeatedValues } from './skipRepeatedValues';

/** Hermes has no global crypto, so uuid takes its random bytes from expo-crypto. */
function createUuid(): string {
  return v4({ rng: () => getRandomValues(new Uint8Array(16)) });
}

export const deviceSystem: System = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),

  getRegionCode: () => getLocales()[0].regionCode,

  createUuid,

  openSettings: () => Linking.openSettings(),

  subscribeToForeground(listener) {
    // 'inactive' counts as background: iOS can kill the app from the app switcher in that state.
    const notifyListener = skipRepeatedValues(listener);
    const subscription = AppState.addEventListener('change', (state) =>
      notifyListener(state === 'active'),
    );
    return () => subscription.remove();
  },

  acquireWakeLock() {
    const tag = createUuid();
    const activation = activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
    };
  },

  hideSplashScreen: () => hide(),
};
