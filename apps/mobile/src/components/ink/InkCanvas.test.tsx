import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { InkCanvas } from './InkCanvas';
import { getStrokePositions } from './inkStroke';
import { STROKE_GESTURE_TEST_ID } from './useStrokeGesture';
import { drawStroke } from '../../../test/drawStroke';

const LINE = [
  { x: 0.1, y: 0.2 },
  { x: 0.9, y: 0.2 },
];

function renderCanvas(props = {}) {
  const endedStrokes = [];
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <Profiler id="canvas" onRender={onRender}>
        <InkCanvas
          size={200}
          strokes={[]}
          accessibilityLabel="Writing area"
          onStrokeEnd={(stroke) => endedStrokes.push(getStrokePositions(stroke))}
          {...props}
        />
      </Profiler>
    </GestureHandlerRootView>,
  );
  return { endedStrokes, onRender };
}

/** fireGestureHandler sends a whole gesture in one batch, so single events go to the callbacks. */
async function sendEvent(callbackName, event) {
  await act(async () => getByGestureTestId(STROKE_GESTURE_TEST_ID).handlers[callbackName](event));
}

it('does not render during touch moves', async () => {
  const { onRender } = renderCanvas();
  await sendEvent('onBegin', { x: 0, y: 0 });
  onRender.mockClear();

  for (let x = 1; x <= 100; x += 1) await sendEvent('onUpdate', { x, y: 0 });

  expect(onRender).not.toHaveBeenCalled();
});

it('renders once per stroke', async () => {
  const { onRender } = renderCanvas();
  onRender.mockClear();

  await drawStroke(LINE);

  expect(onRender).toHaveBeenCalledTimes(1);
});

it('keeps the touch point from before the gesture activates', async () => {
  const { endedStrokes } = renderCanvas();

  await drawStroke(LINE);

  expect(endedStrokes).toEqual([LINE]);
});

it('clamps a point outside the canvas to its edge', async () => {
  const { endedStrokes } = renderCanvas();

  await drawStroke([LINE[0], { x: 1.4, y: -0.3 }]);

  expect(endedStrokes).toEqual([[LINE[0], { x: 1, y: 0 }]]);
});

it('reports a tap as a stroke of one point', async () => {
  const { endedStrokes } = renderCanvas();

  await sendEvent('onBegin', { x: 100, y: 50 });
  await sendEvent('onFinalize', { state: State.FAILED });

  expect(endedStrokes).toEqual([[{ x: 0.5, y: 0.25 }]]);
});

it('drops a stroke that the system cancels', async () => {
  const { endedStrokes } = renderCanvas();

  await sendEvent('onBegin', { x: 100, y: 50 });
  await sendEvent('onFinalize', { state: State.CANCELLED });
  await drawStroke(LINE);

  expect(endedStrokes).toEqual([LINE]);
});

it('takes no stroke while disabled', async () => {
  const { endedStrokes } = renderCanvas({ disabled: true });

  await drawStroke(LINE);

  expect(endedStrokes).toEqual([]);
});
