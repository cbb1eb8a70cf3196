import type { Locator } from '@playwright/test';

import type { Point } from '../../apps/mobile/src/hangul/geometry';

/** Keeps a stroke of few points from moving further per event than a finger does. */
const MIN_MOVE_EVENT_COUNT = 12;

/** Draws each stroke with the pointer. (0, 0) is the top left of canvas, and (1, 1) its bottom right. */
export async function drawStrokes(
  canvas: Locator,
  strokes: readonly (readonly Point[])[],
): Promise<void> {
  // hover waits until the canvas is visible, has stopped moving and is not covered.
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error(`drawStrokes requires a visible element: canvas=${canvas}`);
  const { mouse } = canvas.page();
  const movePointer = ({ x, y }: Point, steps = 1): Promise<void> =>
    mouse.move(box.x + x * box.width, box.y + y * box.height, { steps });

  for (const [startPoint, ...otherPoints] of strokes) {
    await movePointer(startPoint);
    await mouse.down();
    for (const point of otherPoints) {
      await movePointer(point, Math.ceil(MIN_MOVE_EVENT_COUNT / otherPoints.length));
    }
    await mouse.up();
  }
}
