import LottieView from 'lottie-react-native';
import { type ReactNode, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { GuideGlyph } from './GuideGlyph';
import { createLottieSource } from './lottieSource';
import { getGuideStrokes, getPenWidth } from '../../hangul';
import { type ColorName, colors } from '../../theme';

interface Props {
  /** One syllable or jamo: hasGuide(character) must hold. */
  character: string;
  /** Plays only the guide stroke at this index. */
  strokeIndex?: number;
  /** The side in points. Without it, the animation covers its square parent. */
  size?: number;
  color?: ColorName;
  /** Not called when motion is reduced. */
  onFinish?(): void;
}

const FULL_SIZE = { width: '100%', height: '100%' } as const;

/**
 * Writes character once and holds the last frame. Change its key to play it again. When motion is
 * reduced, it shows the numbered strokes instead, or nothing for a single stroke.
 */
export function StrokeAnimation({
  character,
  strokeIndex,
  size,
  color = 'text',
  onFinish,
}: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  // iOS recycles the native player, and restarts it only for a source that differs from its last.
  const animationName = useId();
  const source = useMemo(() => {
    const strokes = getGuideStrokes(character);
    const pen = { width: getPenWidth(character), color: colors[color] };
    const playedStrokes = strokeIndex === undefined ? strokes : [strokes[strokeIndex]];
    return { ...createLottieSource(playedStrokes, pen), nm: animationName };
  }, [animationName, character, strokeIndex, color]);

  if (isMotionReduced) {
    if (strokeIndex !== undefined) return null;
    return <GuideGlyph character={character} size={size} color={color} isNumbered />;
  }

  return (
    <View
      aria-hidden
      testID="stroke-animation"
      style={size === undefined ? StyleSheet.absoluteFill : { width: size, height: size }}
    >
      {/* A changed source blanks the native player, so each source gets its own view. */}
      <LottieView
        key={`${character}-${strokeIndex}-${color}`}
        source={source}
        autoPlay
        loop={false}
        onAnimationFinish={(isCancelled) => !isCancelled && onFinish?.()}
        style={FULL_SIZE}
        webStyle={FULL_SIZE}
      />
    </View>
  );
}
