import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useStageContext } from './stageContext';
import { getHandlePosition } from './stageGeometry';
import { Icon } from '../../../../components/Icon';
import type { Point } from '../../../../hangul';
import { colors, pressedStyle, sizes } from '../../../../theme';
import type { Frame } from '../../design/layers';

interface Props {
  frame: DerivedValue<Frame>;
  corner: Point;
  icon: LucideIcon;
  label: string;
  /** Makes the handle draggable. onPress then runs only for a screen reader's activation. */
  gesture?: PanGesture;
  onPress(): void;
}

const DISC_SIZE = 28;

export function CornerHandle({ frame, corner, icon, label, gesture, onPress }: Props): ReactNode {
  const { stage, drag } = useStageContext();
  const { activeDrag } = drag;
  const liveStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePosition(frame.get(), corner, stage);
    return {
      opacity: activeDrag.get() ? 0.3 : 1,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });
  const disc = (
    <View style={[styles.disc, gesture && styles.draggableDisc]}>
      <Icon icon={icon} size={15} color={gesture ? 'onPrimary' : 'text'} />
    </View>
  );

  return (
    <Animated.View style={[styles.anchor, liveStyle]}>
      {gesture ? (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="button"
            aria-label={label}
            accessibilityActions={[{ name: 'activate', label }]}
            onAccessibilityAction={() => onPress()}
            // TalkBack sends the activate action for a double tap, and VoiceOver this event.
            onAccessibilityTap={() => onPress()}
            style={styles.target}
          >
            {disc}
          </View>
        </GestureDetector>
      ) : (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.target, pressed && pressedStyle]}
        >
          {disc}
        </Pressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: -sizes.touchTarget / 2, top: -sizes.touchTarget / 2 },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: (sizes.touchTarget - DISC_SIZE) / 2,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: colors.surface,
  },
  draggableDisc: { backgroundColor: colors.primary },
});
