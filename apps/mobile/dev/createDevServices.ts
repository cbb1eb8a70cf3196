import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import { getDevApiUrl } from './getDevApiUrl';
import { applyDevOptions } from './options/applyDevOptions';
import { devOptionsStore } from './options/devOptionsStore';
import type { Services } from '../src/services/services';

/** Imports are dynamic because each platform's adapters throw at import on the other platform. */
async function createPlatformServices(apiUrl: string): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createPreviewServices } = await import('./preview/createPreviewServices');
    return createPreviewServices(apiUrl);
  }
  const { createDeviceServices } = await import('../src/services/device/createDeviceServices');
  return createDeviceServices(apiUrl);
}

export async function createDevServices(): Promise<Services> {
  await preventAutoHideAsync();
  await devOptionsStore.persist.rehydrate();
  return applyDevOptions(await createPlatformServices(getDevApiUrl()), devOptionsStore);
}
