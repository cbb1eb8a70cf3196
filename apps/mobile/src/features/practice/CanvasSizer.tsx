import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../../components/useLayoutSize';
import { sizes, spacing } from '../../theme';

interface Props {
  /** The height of what children renders beside the canvas and its message. */
  controlsHeight: number;
  children(canvasSize: number): ReactNode;
}

/** Three lines of a MascotMessage, whose text grows by at most MAX_MESSAGE_FONT_SCALE. */
const MESSAGE_HEIGHT = 72;
const MAX_MESSAGE_FONT_SCALE = 1.3;
/** The gap above children takes only the height that the canvas cannot use. */
const MAX_TOP_GAP = spacing.md;

/**
 * Fills the free space and computes the largest canvas that fits in it. The size does not depend on
 * the content, so no message or button label can resize the canvas.
 */
export function CanvasSizer({ controlsHeight, children }: Props): ReactNode {
  const window = useWindowDimensions();
  const [{ width, height }, handleLayout] = useLayoutSize({
    width: Math.min(window.width, sizes.maxContentWidth) - spacing.lg * 2,
    height: window.height,
  });
  const messageHeight = MESSAGE_HEIGHT * Math.min(window.fontScale, MAX_MESSAGE_FONT_SCALE);
  const freeHeight = height - controlsHeight - messageHeight;
  const canvasSize = Math.floor(Math.min(width, freeHeight));
  const topGap = Math.min(MAX_TOP_GAP, freeHeight - canvasSize);

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={{ height: topGap }} />
      {children(canvasSize)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
