import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_API_PORT = 8080;

function getMetroHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing. Set EXPO_PUBLIC_API_URL.');
  return new URL(`http://${hostUri}`).hostname;
}

/** Returns the preview's apiUrl parameter, else EXPO_PUBLIC_API_URL, else the API beside Metro. */
export function getDevApiUrl(): string {
  return (
    (Platform.OS === 'web' && new URLSearchParams(window.location.search).get('apiUrl')) ||
    process.env.EXPO_PUBLIC_API_URL ||
    `http://${getMetroHostname()}:${DEV_API_PORT}`
  );
}
