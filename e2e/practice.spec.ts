import { expect } from './support';
import { createPracticeCard, test } from './support/handwriting';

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
