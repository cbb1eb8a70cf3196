import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { colors, spacing } from '../theme';

type ScrollProps = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle'
>;

interface Props {
  /** Without a footer, the content ends at the screen's edge and needs no bottom divider. */
  hasFooter: boolean;
  /** Renders a ScrollView or a list with scrollProps. */
  children(scrollProps: ScrollProps): ReactNode;
}

/** Hidden content of at most this height is only padding. */
const BOTTOM_PADDING = spacing.md;

/** Draws a line at each edge of a scroll view beyond which its content continues. */
export function ScrollDividers({ hasFooter, children }: Props): ReactNode {
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const topStyle = useAnimatedStyle(() => ({ opacity: scrollOffset.get() > 0 ? 1 : 0 }));
  const bottomStyle = useAnimatedStyle(() => {
    const hiddenHeight = contentHeight.get() - viewportHeight.get() - scrollOffset.get();
    return { opacity: hiddenHeight > BOTTOM_PADDING ? 1 : 0 };
  });

  return (
    <>
      <Animated.View style={[styles.divider, styles.top, topStyle]} />
      {children({
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y),
        onLayout: ({ nativeEvent }) => viewportHeight.set(nativeEvent.layout.height),
        onContentSizeChange: (_width, height) => contentHeight.set(height),
      })}
      {hasFooter && <Animated.View style={[styles.divider, styles.bottom, bottomStyle]} />}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, zIndex: 1, backgroundColor: colors.outlineMuted },
  top: { marginBottom: -1 },
  bottom: { marginTop: -1 },
});
