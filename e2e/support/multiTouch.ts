import type { Locator } from '@playwright/test';

interface TwoFingerGesture {
  dx: number;
  dy: number;
  /** The distances between the fingers. */
  startSpan: number;
  endSpan: number;
  /** Clockwise. */
  rotationDegrees: number;
}

const STEP_COUNT = 40;

/** Puts one finger on each side of the centre of element, then drags, pinches and rotates at once. */
export async function performTwoFingerGesture(
  element: Locator,
  { dx, dy, startSpan, endSpan, rotationDegrees }: TwoFingerGesture,
): Promise<void> {
  const { x, y, width, height } = (await element.boundingBox())!;
  const session = await element.page().context().newCDPSession(element.page());

  function getTouchPoints(progress: number) {
    const radius = (startSpan + (endSpan - startSpan) * progress) / 2;
    const angle = (rotationDegrees * progress * Math.PI) / 180;
    return [-1, 1].map((sign, id) => ({
      id,
      x: x + width / 2 + dx * progress + sign * radius * Math.cos(angle),
      y: y + height / 2 + dy * progress + sign * radius * Math.sin(angle),
    }));
  }

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
