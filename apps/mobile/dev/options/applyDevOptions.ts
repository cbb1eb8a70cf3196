import type { StoreApi } from 'zustand';

import type { DevOptions } from './devOptions';
import type { ApiTransport } from '../../src/services/apiTransport';
import type { Billing } from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import type { PhotoPicker } from '../../src/services/photoPicker';
import type { Services } from '../../src/services/services';
import type { System } from '../../src/services/system';
import { FakeBilling } from '../fakes/FakeBilling';

type OptionsStore = StoreApi<DevOptions>;

const HOUR_MS = 60 * 60 * 1000;

/** Returns services with the fake Billing, and with the faults that store selects at call time. */
export function applyDevOptions(services: Services, store: OptionsStore): Services {
  const { fileStorage, keyValueStorage, photoLibrary, speech, viewCapture } = services;
  const clock: Clock = {
    getNow: () =>
      new Date(services.clock.getNow().getTime() + store.getState().clockOffsetHours * HOUR_MS),
  };

  function addFailure<Parameters extends unknown[], Result>(
    optionName: 'isStorageFull' | 'isCaptureFailing',
    operation: (...parameters: Parameters) => Promise<Result>,
  ): typeof operation {
    return async (...parameters) => {
      if (store.getState()[optionName]) throw new Error(`Simulated failure: ${optionName}=true`);
      return operation(...parameters);
    };
  }

  return {
    ...services,
    apiTransport: wrapApiTransport(services.apiTransport, store),
    billing: createBilling({ ...services, clock }, store),
    clock,
    fileStorage: {
      ...fileStorage,
      writeText: addFailure('isStorageFull', fileStorage.writeText),
      writeBytes: addFailure('isStorageFull', fileStorage.writeBytes),
      importFile: addFailure('isStorageFull', fileStorage.importFile),
    },
    keyValueStorage: {
      ...keyValueStorage,
      setItem: addFailure('isStorageFull', keyValueStorage.setItem),
    },
    photoLibrary: {
      saveImage: async (uri) =>
        store.getState().savePermission === 'denied' ? 'denied' : photoLibrary.saveImage(uri),
    },
    photoPicker: wrapPhotoPicker(services.photoPicker, store),
    speech: {
      speakKorean: async (text) =>
        store.getState().isKoreanVoiceMissing ? 'voiceMissing' : speech.speakKorean(text),
    },
    system: wrapSystem(services.system, store),
    viewCapture: { capturePng: addFailure('isCaptureFailing', viewCapture.capturePng) },
  };
}

/** Configures the dev server's fake translator for this install before each translation. */
function wrapApiTransport(transport: ApiTransport, store: OptionsStore): ApiTransport {
  return {
    ...transport,
    async fetch(request) {
      if (request.url === `${transport.baseUrl}/translate`) {
        const { translatorFailure, translatorDelayMs } = store.getState();
        await transport.fetch(
          new Request(`${transport.baseUrl}/dev/translator`, {
            method: 'PUT',
            headers: request.headers,
            body: JSON.stringify({ failure: translatorFailure, delayMs: translatorDelayMs }),
            signal: request.signal,
          }),
        );
      }
      return transport.fetch(request);
    },
  };
}

function createBilling(services: Services, store: OptionsStore): Billing {
  const billing = new FakeBilling(services);
  const configureBilling = ({ billingFailure, isPurchaseLapsed }: DevOptions): void => {
    billing.setFailure(billingFailure === 'none' ? null : billingFailure);
    billing.setLapsed(isPurchaseLapsed);
  };
  configureBilling(store.getState());
  store.subscribe(configureBilling);
  return {
    ...billing,
    async purchase(offerId) {
      const entitlement = await billing.purchase(offerId);
      store.setState({ isPurchaseLapsed: false });
      return entitlement;
    },
  };
}

function wrapPhotoPicker(photoPicker: PhotoPicker, store: OptionsStore): PhotoPicker {
  return {
    ...photoPicker,
    async getPermission() {
      const { photoPermission } = store.getState();
      return photoPermission === 'system' ? photoPicker.getPermission() : photoPermission;
    },
    async requestPermission() {
      const { photoPermission } = store.getState();
      if (photoPermission === 'system') return photoPicker.requestPermission();
      if (photoPermission === 'denied') return 'denied';
      store.setState({ photoPermission: 'granted' });
      return 'granted';
    },
  };
}

/** Reports a change of photoPermission as a return from the system settings. */
function wrapSystem(system: System, store: OptionsStore): System {
  return {
    ...system,
    subscribeToForeground(listener) {
      const unsubscribeFromSystem = system.subscribeToForeground(listener);
      const unsubscribeFromStore = store.subscribe((options, previousOptions) => {
        if (options.photoPermission !== previousOptions.photoPermission) listener(true);
      });
      return () => {
        unsubscribeFromSystem();
        unsubscribeFromStore();
      };
    },
  };
}
