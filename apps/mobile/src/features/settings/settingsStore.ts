import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { type Language, LANGUAGES, selectLanguage } from '../../locales/languages';
import { createStoreContext } from '../../services/context';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';

const SETTINGS_KEY = 'settings';
const CONSENT_KEY = 'consent';

const settingsSchema = z.object({
  uiLang: z.enum(LANGUAGES),
  installId: z.guid(),
  /** The signature of the next new card. */
  senderName: z.string(),
});

const consentSchema = z.object({
  /** Null until the user has chosen in onboarding. */
  analytics: z.boolean().nullable(),
  changedAt: z.iso.datetime(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Consent = z.infer<typeof consentSchema>;

export interface SettingsState {
  settings: Settings;
  consent: Consent;
  setUiLanguage(uiLang: Language): void;
  setSenderName(senderName: string): void;
  setAnalyticsConsent(analytics: boolean): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Dependencies {
  services: Services;
  persistence: Persistence;
}

export async function loadSettingsStore({
  services,
  persistence,
}: Dependencies): Promise<SettingsStore> {
  const { clock, system } = services;
  const [storedSettings, storedConsent] = await Promise.all([
    persistence.loadRecord(SETTINGS_KEY, settingsSchema),
    persistence.loadRecord(CONSENT_KEY, consentSchema),
  ]);
  const initialSettings = storedSettings ?? {
    uiLang: selectLanguage(system.getLanguageTags()),
    installId: system.createUuid(),
    senderName: '',
  };
  if (!storedSettings) persistence.saveRecord(SETTINGS_KEY, initialSettings);

  return createStore<SettingsState>((set, get) => {
    function updateSettings(changes: Partial<Settings>): void {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      persistence.saveRecord(SETTINGS_KEY, settings);
    }

    return {
      settings: initialSettings,
      consent: storedConsent ?? { analytics: null, changedAt: clock.getNow().toISOString() },
      setUiLanguage: (uiLang) => updateSettings({ uiLang }),
      setSenderName: (senderName) => updateSettings({ senderName }),
      setAnalyticsConsent(analytics) {
        const consent = { analytics, changedAt: clock.getNow().toISOString() };
        set({ consent });
        persistence.saveRecord(CONSENT_KEY, consent);
      },
    };
  });
}

export const [SettingsContext, useSettingsStore] =
  createStoreContext<SettingsState>('SettingsContext');
