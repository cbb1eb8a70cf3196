import { useEffect, useReducer } from 'react';
import { Gesture, type PanGesture, State } from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createInkStroke, INK_BOX_SIZE, type InkPoint, type InkStroke } from './inkStroke';

export const STROKE_GESTURE_TEST_ID = 'ink-canvas';

export interface StrokeGestureOptions {
  /** The side of the canvas in points. */
  size: number;
  disabled?: boolean;
  onStrokeStart?(): void;
  /** Receives the thinned and rounded stroke. A stroke that the system cancels is dropped. */
  onStrokeEnd(stroke: InkStroke): void;
}

interface StrokeGesture {
  gesture: PanGesture;
  /** SVG path data, in INK_BOX_SIZE units, of the ink that React has not rendered yet. */
  livePath: DerivedValue<string>;
}

/** Gesture events carry no timestamp, and the Clock service cannot run on the UI thread. */
function getTouchTimeMs(): number {
  'worklet';
  return Date.now();
}

/** Records strokes on the UI thread. React renders once per stroke, at pen-up. */
export function useStrokeGesture({
  size,
  disabled = false,
  onStrokeStart,
  onStrokeEnd,
}: StrokeGestureOptions): StrokeGesture {
  const points = useSharedValue<InkPoint[]>([]);
  const startTimeMs = useSharedValue(0);
  const activePath = useSharedValue('');
  const endedPath = useSharedValue('');
  // The initial move keeps the path data non-empty, so clearing it is always a native update.
  const livePath = useDerivedValue(() => `M0 0${endedPath.get()}${activePath.get()}`);
  const [strokeCount, incrementStrokeCount] = useReducer((count: number) => count + 1, 0);

  // An ended stroke stays in the live path until the render that shows it has been committed.
  useEffect(() => endedPath.set(''), [endedPath, strokeCount]);

  function commitStroke(strokePoints: InkPoint[]): void {
    incrementStrokeCount();
    onStrokeEnd(createInkStroke(strokePoints));
  }

  function addPoint(touch: { x: number; y: number }): void {
    'worklet';
    const x = Math.min(1, Math.max(0, touch.x / size));
    const y = Math.min(1, Math.max(0, touch.y / size));
    const position = `${Math.round(x * INK_BOX_SIZE)} ${Math.round(y * INK_BOX_SIZE)}`;
    // The short first segment makes the round cap visible as a dot at pen-down.
    activePath.set((path) => (path === '' ? `M${position}h0.1` : `${path}L${position}`));
    points.set([...points.get(), [x, y, getTouchTimeMs() - startTimeMs.get()]]);
  }

  const gesture = Gesture.Pan()
    .withTestId(STROKE_GESTURE_TEST_ID)
    .enabled(!disabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      startTimeMs.set(getTouchTimeMs());
      addPoint(touch);
      if (onStrokeStart) scheduleOnRN(onStrokeStart);
    })
    .onStart((touch) => addPoint(touch))
    .onUpdate((touch) => addPoint(touch))
    .onFinalize(({ state }) => {
      // A tap never activates the pan, so it ends in the FAILED state.
      if (state !== State.CANCELLED && points.get().length > 0) {
        endedPath.set(endedPath.get() + activePath.get());
        scheduleOnRN(commitStroke, points.get());
      }
      activePath.set('');
      points.set([]);
    });

  return { gesture, livePath };
}
