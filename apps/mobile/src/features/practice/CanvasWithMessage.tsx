import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface Props {
  message: ReactNode;
  /** The canvas. */
  children: ReactNode;
}

/** Keeps the canvas at the top of the free space. A long message shrinks the gaps around it. */
export function CanvasWithMessage({ message, children }: Props): ReactNode {
  return (
    <View style={styles.column}>
      <View style={styles.canvas}>{children}</View>
      <View style={styles.gap} />
      {message}
      <View style={styles.gap} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  canvas: { alignSelf: 'center' },
  gap: { flexShrink: 1, height: spacing.lg },
});
