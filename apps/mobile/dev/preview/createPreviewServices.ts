import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { speak, stop } from 'expo-speech';

import { previewPhotoLibrary, previewSharing } from './downloads';
import { previewFileStorage, waitForFileWrites } from './fileStorage';
import { previewKeyValueStorage } from './keyValueStorage';
import { previewPrinting } from './printing';
import { previewViewCapture } from './viewCapture';
import { createApiTransport } from '../../src/services/device/apiTransport';
import { unavailableBilling } from '../../src/services/device/billing';
import { deviceClipboard } from '../../src/services/device/clipboard';
import { deviceClock } from '../../src/services/device/clock';
import { deviceKeyValueStorage } from '../../src/services/device/keyValueStorage';
import { deviceNetwork } from '../../src/services/device/network';
import { devicePhotoPicker } from '../../src/services/device/photoPicker';
import { deviceSystem } from '../../src/services/device/system';
import type { SecureStorage } from '../../src/services/secureStorage';
import type { Services } from '../../src/services/services';
import type { Speech } from '../../src/services/speech';
import type { System } from '../../src/services/system';
import { devOptionsStore } from '../options/devOptionsStore';

const SECURE_KEY_PREFIX = 'dev:secure:';

const previewSecureStorage: SecureStorage = {
  getItem: (key) => deviceKeyValueStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: (key, value) => deviceKeyValueStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: (key) => deviceKeyValueStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** Skips the voice check, because expo-speech waits forever for the list in a browser with no voice. */
const previewSpeech: Speech = {
  async speakKorean(koreanText) {
    await stop();
    speak(koreanText, { language: 'ko-KR' });
    return 'started';
  },
};

const previewSystem: System = {
  ...deviceSystem,
  openSettings: async () => console.info('Change permissions in the dev menu: open /?devMenu'),
  acquireWakeLock: () => () => {},
};

/** Returns the device adapters that work in a browser, and preview adapters for the others. */
export function createPreviewServices(apiUrl: string): Services {
  // The Lottie player's default is to download its WebAssembly module from a CDN.
  setWasmUrl(lottieWasmUrl);
  window.setDevOptions = (options) => devOptionsStore.setState(options);
  window.waitForFileWrites = waitForFileWrites;
  return {
    apiTransport: createApiTransport(apiUrl),
    billing: unavailableBilling,
    clipboard: deviceClipboard,
    clock: deviceClock,
    fileStorage: previewFileStorage,
    haptics: { playFeedback: () => {} },
    keyValueStorage: previewKeyValueStorage,
    network: deviceNetwork,
    photoLibrary: previewPhotoLibrary,
    photoPicker: devicePhotoPicker,
    printing: previewPrinting,
    secureStorage: previewSecureStorage,
    sharing: previewSharing,
    speech: previewSpeech,
    system: previewSystem,
    viewCapture: previewViewCapture,
  };
}
