import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { InkGlyph } from './InkGlyph';
import { InkLayer } from './InkLayer';
import { DEFAULT_PEN_WIDTH, INK_BOX_SIZE, type InkStroke } from './inkStroke';
import { PaperSquare } from './PaperSquare';
import {
  STROKE_GESTURE_TEST_ID,
  type StrokeGestureOptions,
  useStrokeGesture,
} from './useStrokeGesture';
import { colors } from '../../theme';

interface Props extends StrokeGestureOptions {
  /** The committed strokes. A stroke that onStrokeEnd does not add to them disappears. */
  strokes: readonly InkStroke[];
  /** As a fraction of size. */
  penWidth?: number;
  accessibilityLabel: string;
  /** Layers under the ink, such as a GuideGlyph without a size. */
  children?: ReactNode;
  /** Layers over the ink. */
  overlay?: ReactNode;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A square drawing surface. Keep it outside scroll views, which compete for its gesture. */
export function InkCanvas({
  strokes,
  penWidth = DEFAULT_PEN_WIDTH,
  accessibilityLabel,
  children,
  overlay,
  ...gestureOptions
}: Props): ReactNode {
  const { size } = gestureOptions;
  const { gesture, livePath } = useStrokeGesture(gestureOptions);
  const livePathProps = useAnimatedProps(() => ({ d: livePath.get() }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        testID={STROKE_GESTURE_TEST_ID}
        collapsable={false}
        style={{ width: size, height: size }}
      >
        <PaperSquare size={size}>
          {children}
          <InkGlyph strokes={strokes} penWidth={penWidth} />
          <InkLayer>
            <AnimatedPath
              animatedProps={livePathProps}
              fill="none"
              stroke={colors.text}
              strokeWidth={penWidth * INK_BOX_SIZE}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </InkLayer>
          {overlay}
        </PaperSquare>
      </View>
    </GestureDetector>
  );
}
