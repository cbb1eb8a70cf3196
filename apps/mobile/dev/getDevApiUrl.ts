import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_API_PORT = 8080;

/** Returns the preview's apiUrl parameter, else EXPO_PUBLIC_API_URL, else the API beside Metro. */
export function getDevApiUrl(): string {
  const metroUrl = new URL(
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  return (
    metroUrl.searchParams.get('apiUrl') ||
    process.env.EXPO_PUBLIC_API_URL ||
    `http://${metroUrl.hostname}:${DEV_API_PORT}`
  );
}
