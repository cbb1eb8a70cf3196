import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { DEFAULT_LANGUAGE, getTextDirection } from '../../src/locales/languages';

export const previewLanguageStore = createStore(() => ({ language: DEFAULT_LANGUAGE }));

/** react-native-web resolves start and end styles from the dir prop, not from the direction style. */
export function PreviewLocale({ children }: { children: ReactNode }): ReactNode {
  const { language } = useStore(previewLanguageStore);
  if (Platform.OS !== 'web') return children;
  const webProps = { lang: language, dir: getTextDirection(language) };
  return (
    <View {...webProps} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
