import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the API address and rebuild the app.');
}

// App hides the splash screen through services.system when its first screen is ready.
void preventAutoHideAsync();

const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
