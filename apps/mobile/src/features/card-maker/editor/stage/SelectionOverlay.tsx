import BringToFront from 'lucide-react-native/icons/bring-to-front';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CornerHandle } from './CornerHandle';
import { useLiveFrame, useStageContext } from './stageContext';
import { getSelectionFrame } from './stageGeometry';
import { createHandleGesture, RESIZE_CORNER } from './stageGestures';
import { colors } from '../../../../theme';
import type { Layer } from '../../design/layers';
import { getLayerActions } from '../layerActions';

const ACTION_HANDLES = [
  { action: 'remove', icon: X, corner: { x: -1, y: -1 } },
  { action: 'duplicate', icon: CopyPlus, corner: { x: 1, y: -1 } },
  { action: 'bringToFront', icon: BringToFront, corner: { x: -1, y: 1 } },
] as const;

const OUTLINE_WIDTH = 1;

/** The outline and handles of the selected layer. They are not part of the card's view. */
export function SelectionOverlay({ layer }: { layer: Layer }): ReactNode {
  const { t } = useTranslation('cardMaker');
  const { stage, drag, editing } = useStageContext();
  const frame = useLiveFrame(layer);
  const handles = ACTION_HANDLES.filter(({ action }) => getLayerActions(layer.id).includes(action));

  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, width, height, rotation } = getSelectionFrame(frame.get(), stage);
    return {
      width,
      height,
      transform: [
        { translateX: x - width / 2 },
        { translateY: y - height / 2 },
        { rotate: `${rotation}deg` },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[styles.outline, outlineStyle]}>
        <View style={styles.dashes} />
      </Animated.View>
      {handles.map(({ action, icon, corner }) => (
        <CornerHandle
          key={action}
          frame={frame}
          corner={corner}
          icon={icon}
          label={t(`actions.${action}`)}
          onPress={() => editing.performAction(layer.id, action)}
        />
      ))}
      <CornerHandle
        frame={frame}
        corner={RESIZE_CORNER}
        icon={layer.id === 'text' ? MoveDiagonal2 : RotateCw}
        label={t('actions.resize')}
        gesture={createHandleGesture(stage, drag, editing)}
        onPress={() => editing.performAction(layer.id, 'enlarge')}
      />
    </>
  );
}

// Dark dashes on a light line are visible on every background.
const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.surface,
    pointerEvents: 'none',
  },
  dashes: {
    flex: 1,
    margin: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    borderStyle: 'dashed',
  },
});
