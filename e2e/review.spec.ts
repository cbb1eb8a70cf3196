import { expect } from './support';
import { createReviewRecords, test } from './support/handwriting';

test('grades a letter written offline and keeps its schedule after a restart', async ({
  app,
  page,
  handwriting,
}) => {
  await app.open({
    records: createReviewRecords('ㅎ', { reps: 2, intervalDays: 6 }),
    isOnline: false,
  });
  await handwriting.openReview();

  await handwriting.writeStrokes('ㅎ');
  await handwriting.expectMessage('review:results.easy', { count: 15 });
  await app.restart();
  await handwriting.openReview();

  await expect(page.getByText(/^Nothing due\. Next review at .+\.$/)).toBeVisible();
});

test('reviews a letter that was learned from the alphabet', async ({ app, page, handwriting }) => {
  await app.open();
  await handwriting.openReview();
  await handwriting.pressButton('review:alphabet.open');
  await page.getByRole('button', { name: 'ieung: New' }).click();

  await handwriting.writeStrokes('ㅇ');
  await handwriting.writeFromMemory('ㅇ');
  await handwriting.pressButton('common:back');
  await expect(page.getByRole('button', { name: 'ieung: Learning' })).toBeVisible();
  await handwriting.pressButton('common:back');

  await expect(page.getByRole('heading', { name: 'ieung' })).toBeVisible();
});
