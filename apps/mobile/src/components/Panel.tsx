import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { panelStyle, spacing } from '../theme';

export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: { ...panelStyle, padding: spacing.lg, gap: spacing.md },
});
