import type { Services } from '../services';
import { createApiTransport } from './apiTransport';
import { unavailableBilling } from './billing';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { deviceFileStorage } from './fileStorage';
import { deviceHaptics } from './haptics';
import { deviceKeyValueStorage } from './keyValueStorage';
import { deviceNetwork } from './network';
import { devicePhotoLibrary } from './photoLibrary';
import { devicePhotoPicker } from './photoPicker';
import { devicePrinting } from './printing';
import { deviceSecureStorage } from './secureStorage';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';
import { deviceSystem } from './system';
import { deviceViewCapture } from './viewCapture';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiTransport: createApiTransport(apiUrl),
    billing: unavailableBilling,
    clipboard: deviceClipboard,
    clock: deviceClock,
    fileStorage: deviceFileStorage,
    haptics: deviceHaptics,
    keyValueStorage: deviceKeyValueStorage,
    network: deviceNetwork,
    photoLibrary: devicePhotoLibrary,
    photoPicker: devicePhotoPicker,
    printing: devicePrinting,
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    speech: deviceSpeech,
    system: deviceSystem,
    viewCapture: deviceViewCapture,
  };
}
