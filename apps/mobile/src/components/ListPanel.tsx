import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from './Panel';
import { colors } from '../theme';

/** A panel with a divider between its children. */
export function ListPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel style={styles.panel}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
});
