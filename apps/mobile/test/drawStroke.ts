import { act, screen } from '@testing-library/react-native';
import { type PanGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { STROKE_GESTURE_TEST_ID } from '../src/components/ink/useStrokeGesture';
import { getGuideStrokes, type Stroke } from '../src/hangul';

/** Draws one stroke through unit-box points on the InkCanvas on screen. One point is a tap. */
export async function drawStroke(points: Stroke) {
  const size = screen.getByTestId(STROKE_GESTURE_TEST_ID).props.style.width;
  const touches = points.map(({ x, y }) => ({ x: x * size, y: y * size }));
  const moves = touches.length > 1 ? touches.slice(1) : touches;

  await act(async () => {
    fireGestureHandler<PanGesture>(getByGestureTestId(STROKE_GESTURE_TEST_ID), [
      { ...touches[0], state: State.BEGAN },
      ...moves.map((touch) => ({ ...touch, state: State.ACTIVE })),
      { ...touches[touches.length - 1], state: State.END },
    ]);
  });
}

/** Draws every guide stroke of character in the taught order. */
export async function drawCharacter(character: string) {
  for (const { points } of getGuideStrokes(character)) await drawStroke(points);
}
