import { useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../../../services/services';
import { constrainFrame, snapFrame } from '../../design/frameRules';
import type { Frame, Layer } from '../../design/layers';
import type { LayerEditing } from '../useLayerEditing';

interface Drag {
  startLayer: Layer;
  /** Follows the fingers. Without it, a slow drag could never leave a centre line. */
  unsnappedFrame: Frame;
  frame: Frame;
}

/** The functions are worklets. Several gestures can take part in one drag. */
export interface LayerDrag {
  /** The layers as they appear, including a drag that is not committed yet. */
  liveLayers: SharedValue<Layer[]>;
  activeDrag: SharedValue<Drag | null>;
  /** layer is ignored if a drag is already active. */
  joinDrag(layer: Layer | undefined): void;
  updateDrag(getFrame: (drag: Drag) => Frame): void;
  /** Commits the frame of the active drag, if there is one. */
  finishDrag(): void;
  /** The last gesture to leave finishes the drag. */
  leaveDrag(): void;
}

/** Moves a layer on the UI thread. React renders when a drag starts and when it ends. */
export function useLayerDrag(
  layers: Layer[],
  cardHeight: number,
  { selectLayer, commitFrame }: LayerEditing,
): LayerDrag {
  const { haptics } = useServices();
  const liveLayers = useSharedValue(layers);
  const activeDrag = useSharedValue<Drag | null>(null);
  const gestureCount = useSharedValue(0);
  const playSnapFeedback = (): void => haptics.playFeedback('selection');

  useLayoutEffect(() => liveLayers.set(layers), [liveLayers, layers]);

  function joinDrag(layer: Layer | undefined): void {
    'worklet';
    gestureCount.set(gestureCount.get() + 1);
    if (activeDrag.get() || !layer) return;
    activeDrag.set({ startLayer: layer, unsnappedFrame: layer.frame, frame: layer.frame });
    scheduleOnRN(selectLayer, layer.id);
  }

  function updateDrag(getFrame: (drag: Drag) => Frame): void {
    'worklet';
    const drag = activeDrag.get();
    if (!drag) return;
    const { id } = drag.startLayer;
    const unsnappedFrame = constrainFrame(id, getFrame(drag), cardHeight);
    const frame = snapFrame(unsnappedFrame, cardHeight);
    // Two touches at one point report a scale of 0 or NaN.
    if (Object.values(frame).some((value) => !Number.isFinite(value))) return;
    const hasReachedCenterLine =
      (frame.x === 0.5 && drag.frame.x !== frame.x) ||
      (frame.y === cardHeight / 2 && drag.frame.y !== frame.y);
    if (hasReachedCenterLine) scheduleOnRN(playSnapFeedback);
    activeDrag.set({ ...drag, unsnappedFrame, frame });
    liveLayers.set(
      liveLayers.get().map((layer) => (layer.id === id ? { ...layer, frame } : layer)),
    );
  }

  function finishDrag(): void {
    'worklet';
    const drag = activeDrag.get();
    gestureCount.set(0);
    activeDrag.set(null);
    if (drag) scheduleOnRN(commitFrame, drag.startLayer.id, drag.frame);
  }

  function leaveDrag(): void {
    'worklet';
    gestureCount.set(gestureCount.get() - 1);
    if (gestureCount.get() <= 0) finishDrag();
  }

  return { liveLayers, activeDrag, joinDrag, updateDrag, finishDrag, leaveDrag };
}
