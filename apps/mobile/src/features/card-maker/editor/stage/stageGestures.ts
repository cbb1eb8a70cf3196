import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  dragCorner,
  findLayersAt,
  getDragTarget,
  getHandlePosition,
  getTapTargetId,
  type Stage,
  toCardPoint,
} from './stageGeometry';
import type { LayerDrag } from './useLayerDrag';
import type { Point } from '../../../../hangul';
import { scaleFrame } from '../../design/frameRules';
import type { LayerEditing } from '../useLayerEditing';

export const RESIZE_CORNER: Point = { x: 1, y: 1 };

/** In points. A touch that moves less is a tap. */
const MIN_DRAG_DISTANCE = 4;

/** Tap selects. Pan, pinch and rotation act on one layer at the same time. */
export function createStageGesture(
  stage: Stage,
  { liveLayers, joinDrag, updateDrag, finishDrag, leaveDrag }: LayerDrag,
  { selectedId, selectLayer }: LayerEditing,
  touchStart: SharedValue<Point>,
): ComposedGesture {
  function joinDragAt(point: Point, pointerCount: number): void {
    'worklet';
    const layers = liveLayers.get();
    const selectedLayer = layers.find(({ id }) => id === selectedId);
    joinDrag(getDragTarget(findLayersAt(layers, point, stage), selectedLayer, pointerCount));
  }

  const tap = Gesture.Tap()
    .withTestId('card-tap')
    .onEnd(({ x, y }, isSuccess) => {
      const touchedLayers = findLayersAt(liveLayers.get(), { x, y }, stage);
      if (isSuccess) scheduleOnRN(selectLayer, getTapTargetId(touchedLayers, selectedId));
    });

  const pan = Gesture.Pan()
    .withTestId('card-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      // A handle that unmounts during its gesture never leaves its drag.
      finishDrag();
      touchStart.set({ x, y });
    })
    .onStart(({ x, y, numberOfPointers }) =>
      joinDragAt(numberOfPointers > 1 ? { x, y } : touchStart.get(), numberOfPointers),
    )
    .onChange(({ changeX, changeY }) =>
      updateDrag(({ unsnappedFrame: frame }) => ({
        ...frame,
        x: frame.x + changeX / stage.card.width,
        y: frame.y + changeY / stage.card.width,
      })),
    )
    .onEnd(() => leaveDrag());

  const pinch = Gesture.Pinch()
    .withTestId('card-pinch')
    .onStart(({ focalX, focalY }) => joinDragAt({ x: focalX, y: focalY }, 2))
    .onChange(({ scaleChange }) =>
      updateDrag(({ unsnappedFrame }) => scaleFrame(unsnappedFrame, scaleChange)),
    )
    .onEnd(() => leaveDrag());

  const rotation = Gesture.Rotation()
    .withTestId('card-rotation')
    .onStart(({ anchorX, anchorY }) => joinDragAt({ x: anchorX, y: anchorY }, 2))
    .onChange(({ rotationChange }) =>
      updateDrag(({ unsnappedFrame: frame }) => ({
        ...frame,
        rotation: frame.rotation + (rotationChange * 180) / Math.PI,
      })),
    )
    .onEnd(() => leaveDrag());

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}

/** Resizes and rotates the selected layer with one finger. */
export function createHandleGesture(
  stage: Stage,
  { liveLayers, joinDrag, updateDrag, leaveDrag }: LayerDrag,
  { selectedId }: LayerEditing,
): PanGesture {
  return Gesture.Pan()
    .withTestId('card-handle')
    .minDistance(0)
    .onStart(() => joinDrag(liveLayers.get().find(({ id }) => id === selectedId)))
    .onUpdate(({ translationX, translationY }) =>
      updateDrag(({ startLayer }) => {
        const from = getHandlePosition(startLayer.frame, RESIZE_CORNER, stage);
        const to = { x: from.x + translationX, y: from.y + translationY };
        return dragCorner(startLayer, toCardPoint(from, stage), toCardPoint(to, stage));
      }),
    )
    .onEnd(() => leaveDrag());
}
