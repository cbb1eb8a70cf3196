import type { InitialState } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { BackgroundTasks } from './BackgroundTasks';
import type { Stores } from './stores';
import { StoresProvider } from './StoresProvider';
import { DialogProvider } from '../components/DialogProvider';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { ToastProvider } from '../components/ToastProvider';
import { createI18n } from '../locales/i18n';
import { getTextDirection } from '../locales/languages';
import { AppNavigator } from '../navigation/AppNavigator';

interface Props {
  stores: Stores;
  initialNavigationState?: InitialState;
}

/** The providers and the navigator, once the stores have loaded. */
export function AppShell({ stores, initialNavigationState }: Props): ReactNode {
  const language = useStore(stores.settingsStore, (state) => state.settings.uiLang);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    // I18nManager.forceRTL applies only after a restart, so the direction is a style.
    <GestureHandlerRootView style={[styles.root, { direction: getTextDirection(language) }]}>
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary>
          <StoresProvider stores={stores}>
            <DialogProvider>
              <ToastProvider>
                <AppNavigator initialState={initialNavigationState} />
                <BackgroundTasks />
              </ToastProvider>
            </DialogProvider>
          </StoresProvider>
        </ErrorBoundary>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
