import type { ApiTransport } from './apiTransport';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import { createRequiredContext } from './context';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Network } from './network';
import type { PhotoLibrary } from './photoLibrary';
import type { PhotoPicker } from './photoPicker';
import type { Printing } from './printing';
import type { SecureStorage } from './secureStorage';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { System } from './system';
import type { ViewCapture } from './viewCapture';

/** Every capability outside the app's own code. The entry point chooses the implementations. */
export interface Services {
  apiTransport: ApiTransport;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  fileStorage: FileStorage;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  network: Network;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  printing: Printing;
  secureStorage: SecureStorage;
  sharing: Sharing;
  speech: Speech;
  system: System;
  viewCapture: ViewCapture;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
