import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useLiveFrame, useStageContext } from './stageContext';
import { durations } from '../../../../theme';
import type { LayerViewProps } from '../../renderer/StaticLayer';
import { getLayerActions } from '../layerActions';

const DROP_START_SCALE = 1.4;

/** Places the artwork of a layer at its live frame, and offers its edits to screen readers. */
export function EditableLayer({ layer, cardWidth, children }: LayerViewProps): ReactNode {
  const { t } = useTranslation(['cardMaker', 'stickers']);
  const { editing, letterText } = useStageContext();
  const liveFrame = useLiveFrame(layer);
  const isSelected = editing.selectedId === layer.id;
  // Only a layer that the user has just added is selected when it mounts.
  const dropScale = useSharedValue(isSelected ? DROP_START_SCALE : 1);
  const actions = getLayerActions(layer.id);
  const width = layer.frame.width * cardWidth;
  const height = layer.frame.height * cardWidth;
  const aspectRatio = layer.frame.width / layer.frame.height;

  useEffect(() => dropScale.set(withTiming(1, { duration: durations.short })), [dropScale]);

  const liveStyle = useAnimatedStyle(() => {
    const frame = liveFrame.get();
    return {
      transform: [
        { translateX: frame.x * cardWidth },
        { translateY: frame.y * cardWidth },
        { rotate: `${frame.rotation}deg` },
        { scale: Math.min(frame.width, frame.height * aspectRatio) * dropScale.get() },
      ],
    };
  });

  function getLabel(): string {
    if (layer.stickerId)
      return t('layers.sticker', { name: t(`stickers:names.${layer.stickerId}`) });
    return layer.id === 'photo' ? t('layers.photo') : letterText;
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find((name) => name === nativeEvent.actionName);
    if (action) editing.performAction(layer.id, action);
    else editing.selectLayer(layer.id);
  }

  return (
    <Animated.View
      style={[{ position: 'absolute', left: -width / 2, top: -height / 2 }, liveStyle]}
    >
      <View
        accessible
        role="img"
        aria-label={getLabel()}
        aria-selected={isSelected}
        accessibilityLanguage={layer.id === 'text' ? 'ko' : undefined}
        accessibilityActions={[
          { name: 'activate', label: getLabel() },
          ...actions.map((name) => ({ name, label: t(`actions.${name}`) })),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityTap={() => editing.selectLayer(layer.id)}
        // At rest the two scales cancel. React changes this one together with the artwork's size,
        // so committing a pinch shows no frame at the wrong size.
        style={{ width, height, transform: [{ scale: 1 / layer.frame.width }] }}
      >
        {children}
      </View>
    </Animated.View>
  );
}
