import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStageContext } from './stageContext';
import { colors } from '../../../../theme';

/** Shows a centre line of the card while the dragged layer is on it. cardHeight is in card units. */
export function SnapGuides({ cardHeight }: { cardHeight: number }): ReactNode {
  const { activeDrag } = useStageContext().drag;
  const verticalStyle = useAnimatedStyle(() => ({
    opacity: activeDrag.get()?.frame.x === 0.5 ? 1 : 0,
  }));
  const horizontalStyle = useAnimatedStyle(() => ({
    opacity: activeDrag.get()?.frame.y === cardHeight / 2 ? 1 : 0,
  }));

  return (
    <>
      <Animated.View style={[styles.guide, styles.vertical, verticalStyle]} />
      <Animated.View style={[styles.guide, styles.horizontal, horizontalStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', backgroundColor: colors.primary, pointerEvents: 'none' },
  vertical: { top: 0, bottom: 0, left: '50%', width: 1 },
  horizontal: { left: 0, right: 0, top: '50%', height: 1 },
});
