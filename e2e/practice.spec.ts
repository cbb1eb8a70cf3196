import { drawStrokes, expect } from './support';
import { createPracticeCard, test } from './support/handwriting';
import { distortStrokes } from '../apps/mobile/src/hangul/testing/distortion';
import { traceGuide } from '../apps/mobile/src/hangul/testing/strokes';

const FINGER_JITTER = [
  { x: 0.008, y: -0.006 },
  { x: 0.01, y: 0.007 },
  { x: -0.002, y: 0.01 },
  { x: -0.01, y: 0.002 },
  { x: -0.006, y: -0.009 },
];

test('writes 한 offline with the pointer, from watching to the review queue', async ({
  app,
  page,
  handwriting,
}) => {
  await app.open({ cards: [createPracticeCard({ koreanText: '한' })], isOnline: false });
  await handwriting.openCard();
  await handwriting.pressButton('practice:overview.start');

  await handwriting.writeStrokes('한');
  await handwriting.writeFromMemory('한');
  await handwriting.pressButton('practice:actions.next');
  await handwriting.expectMessage('practice:summary.completed.title');
  await app.restart();

  await expect(page.getByText('Practised', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review: 3 due' })).toBeVisible();
});

test('accepts small, slanted and unsteady writing from memory', async ({ app, handwriting }) => {
  await app.open({ cards: [createPracticeCard({ koreanText: '랑' })] });
  await handwriting.openCard();
  await handwriting.pressButton('practice:overview.start');
  await handwriting.selectBlankStage();
  const strokes = distortStrokes(traceGuide('랑'), {
    scaleX: 0.6,
    scaleY: 0.75,
    shiftX: -0.1,
    shiftY: 0.08,
    rotationDegrees: -8,
    jitter: FINGER_JITTER,
  });

  await drawStrokes(handwriting.canvas, strokes);

  await handwriting.expectMessage('practice:prompts.blankRepeat');
});

test('shows the ink of a stroke before the pen lifts', async ({ app, page, handwriting }) => {
  await app.open({ cards: [createPracticeCard({ koreanText: '한' })] });
  await handwriting.openCard();
  await handwriting.pressButton('practice:overview.start');
  await handwriting.selectBlankStage();

  await handwriting.canvas.hover({ position: { x: 50, y: 100 } });
  await page.mouse.down();
  await handwriting.canvas.hover({ position: { x: 250, y: 100 } });

  await expect(handwriting.canvas.locator('path').last()).toHaveAttribute(
    'd',
    /M140 279.*L698 279$/,
  );
});

test.describe('on a 320 × 568 screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ app, handwriting }) => {
    await app.open({ cards: [createPracticeCard({ koreanText: '한' })] });
    await handwriting.openCard();
    await handwriting.pressButton('practice:overview.start');
    await handwriting.pressButton('practice:actions.trace');
  });

  test('fits the canvas and the buttons without scrolling', async ({ page, handwriting }) => {
    await expect(page.getByRole('button', { name: 'Clear' })).toBeInViewport({ ratio: 1 });
    expect((await handwriting.canvas.boundingBox())?.width).toBeGreaterThanOrEqual(224);
  });

  test('keeps the canvas in place when the message changes', async ({ handwriting }) => {
    const expectedBox = await handwriting.canvas.boundingBox();

    await handwriting.writeReversedStroke('한');
    await handwriting.expectMessage('practice:failures.direction', { stroke: 1 });

    expect(await handwriting.canvas.boundingBox()).toEqual(expectedBox);
  });
});
