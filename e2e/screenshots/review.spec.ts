import { createReviewRecords, test } from '../support/handwriting';

const TOMORROW = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString();

test('review session', async ({ app, page, t, handwriting, captureScreenshot }) => {
  await app.open({ records: createReviewRecords('ㅎㄹㅏㄴ', { reps: 2, intervalDays: 6 }) });
  await captureScreenshot('review-tile-due');

  await handwriting.openReview();
  await captureScreenshot('review-prompt');
  await handwriting.writeStrokes('ㅎ', 0, 2);
  await captureScreenshot('review-writing');
  await handwriting.writeStrokes('ㅎ', 2);
  await captureScreenshot('review-passed');

  await handwriting.pressButton('review:nextLetter');
  await handwriting.writeReversedStroke('ㄹ');
  await captureScreenshot('review-first-failure');
  await handwriting.pressButton('practice:actions.retry');
  await handwriting.writeReversedStroke('ㄹ');
  await captureScreenshot('review-second-failure');

  await handwriting.pressButton('review:nextLetter');
  await handwriting.pressButton('review:rateMyself');
  await captureScreenshot('review-rating');
  await page.getByRole('button', { name: t('review:ratings.good') }).click();

  await handwriting.writeStrokes('ㄴ');
  await handwriting.pressButton('review:finish');
  await captureScreenshot('review-summary');
});

test('nothing due and the alphabet', async ({ app, page, handwriting, captureScreenshot }) => {
  await app.open({
    records: {
      ...createReviewRecords('ㄱㅅㅗㅎ', { dueAt: TOMORROW, intervalDays: 1 }),
      ...createReviewRecords('ㄴㅁㅣ', { dueAt: TOMORROW, intervalDays: 6 }),
      ...createReviewRecords('ㅇㅏ', { dueAt: TOMORROW, intervalDays: 38 }),
    },
  });
  await captureScreenshot('review-tile-nothing-due');
  await handwriting.openReview();
  await captureScreenshot('review-nothing-due');
  await handwriting.pressButton('review:alphabet.open');
  await captureScreenshot('alphabet');
  await page.getByRole('button', { name: 'ieung' }).click();
  await handwriting.pressButton('practice:actions.trace');
  await captureScreenshot('alphabet-practice');
});

test('empty queue', async ({ app, handwriting, captureScreenshot }) => {
  await app.open();
  await captureScreenshot('review-tile-empty');
  await handwriting.openReview();
  await captureScreenshot('review-empty');
});
