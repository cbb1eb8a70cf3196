import { Children, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../../../components/useLayoutSize';
import { spacing } from '../../../../theme';

interface Props {
  rowCount?: number;
  /** The option to scroll into view when the strip mounts. */
  initialIndex?: number;
  children: ReactNode;
}

/** Options in columns of rowCount that scroll sideways. A few options share the full width. */
export function OptionStrip({ rowCount = 1, initialIndex = 0, children }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const [initialColumnIndex] = useState(Math.floor(initialIndex / rowCount));
  const [initialCenterX, setInitialCenterX] = useState<number | null>(null);
  const options = Children.toArray(children);
  const columns = Array.from({ length: Math.ceil(options.length / rowCount) }, (_, index) =>
    options.slice(index * rowCount, (index + 1) * rowCount),
  );

  useEffect(() => {
    if (initialColumnIndex === 0 || initialCenterX === null || width === 0) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, initialCenterX - width / 2), animated: false });
  }, [initialColumnIndex, initialCenterX, width]);

  function handleInitialColumnLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setInitialCenterX(layout.x + layout.width / 2);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onLayout={handleLayout}
    >
      {columns.map((column, index) => (
        <View
          key={index}
          style={styles.column}
          onLayout={index === initialColumnIndex ? handleInitialColumnLayout : undefined}
        >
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
