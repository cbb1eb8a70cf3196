import { previewLanguageStore } from './PreviewLocale';
import type { Settings } from '../../src/features/settings/settingsStore';
import { deviceKeyValueStorage } from '../../src/services/device/keyValueStorage';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';

function observeUiLanguage(key: string, value: string | null): void {
  // A pattern, unlike JSON.parse, leaves an unreadable record for the app to handle.
  const language = key === 'settings' && value?.match(/"uiLang":"([\w-]+)"/)?.[1];
  if (language) previewLanguageStore.setState({ language: language as Settings['uiLang'] });
}

/** The device adapter, which uses localStorage in a browser. It reports the UI language it stores. */
export const previewKeyValueStorage: KeyValueStorage = {
  ...deviceKeyValueStorage,

  async getItem(key) {
    const value = await deviceKeyValueStorage.getItem(key);
    observeUiLanguage(key, value);
    return value;
  },

  setItem(key, value) {
    observeUiLanguage(key, value);
    return deviceKeyValueStorage.setItem(key, value);
  },
};
