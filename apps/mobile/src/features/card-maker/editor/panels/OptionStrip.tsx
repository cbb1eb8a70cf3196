import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../../theme';

interface Props {
  rowCount?: number;
  children: ReactNode;
}

/** Options in columns of rowCount that scroll sideways. A few options share the full width. */
export function OptionStrip({ rowCount = 1, children }: Props): ReactNode {
  const options = Children.toArray(children);
  const columns = Array.from({ length: Math.ceil(options.length / rowCount) }, (_, index) =>
    options.slice(index * rowCount, (index + 1) * rowCount),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {columns.map((column, index) => (
        <View key={index} style={styles.column}>
          {column}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md },
  column: { flexGrow: 1 },
});
