import { FakeApiTransport } from './FakeApiTransport';
import { FakeBilling } from './FakeBilling';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeNetwork } from './FakeNetwork';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePrinting } from './FakePrinting';
import { FakeSharing } from './FakeSharing';
import { FakeSpeech } from './FakeSpeech';
import { FakeSystem } from './FakeSystem';
import { FakeViewCapture } from './FakeViewCapture';
import type { Services } from '../../src/services/services';

export interface FakeServices extends Services {
  apiTransport: FakeApiTransport;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  fileStorage: FakeFileStorage;
  haptics: FakeHaptics;
  keyValueStorage: FakeKeyValueStorage;
  network: FakeNetwork;
  photoLibrary: FakePhotoLibrary;
  photoPicker: FakePhotoPicker;
  printing: FakePrinting;
  secureStorage: FakeKeyValueStorage;
  sharing: FakeSharing;
  speech: FakeSpeech;
  system: FakeSystem;
  viewCapture: FakeViewCapture;
}

/** Returns the in-memory services of a fresh install that is online and has every permission. */
export function createFakeServices(): FakeServices {
  const clock = new FakeClock();
  const keyValueStorage = new FakeKeyValueStorage();
  const network = new FakeNetwork();
  const system = new FakeSystem();
  return {
    apiTransport: new FakeApiTransport(network),
    billing: new FakeBilling({ clock, keyValueStorage, system }),
    clipboard: new FakeClipboard(),
    clock,
    fileStorage: new FakeFileStorage(),
    haptics: new FakeHaptics(),
    keyValueStorage,
    network,
    photoLibrary: new FakePhotoLibrary(),
    photoPicker: new FakePhotoPicker(),
    printing: new FakePrinting(),
    secureStorage: new FakeKeyValueStorage(),
    sharing: new FakeSharing(),
    speech: new FakeSpeech(),
    system,
    viewCapture: new FakeViewCapture(),
  };
}
