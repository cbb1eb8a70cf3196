import { expect, test } from './support';

test('saves a draft on a fresh install with no network (acceptance check 1)', async ({
  app,
  page,
}) => {
  await app.openFresh({ isOnline: false });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: /Don.t allow/ }).click();
  await expect(page.getByText('No cards yet. Start your first message.')).toBeVisible();

  await page.getByRole('button', { name: 'New card' }).click();
  await page.getByLabel('Your message').pressSequentially('Happy birthday');
  await app.restart();
  await page.getByRole('button', { name: /Birthday card.*Draft/ }).click();

  await expect(page.getByLabel('Your message')).toHaveValue('Happy birthday');
});

test('inserts successive phrases at the cursor', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'New card' }).click();
  await page.getByRole('radio', { name: 'Concert' }).click();
  await page.getByLabel('Your message').fill('Hello!\nGoodbye.');
  await page.keyboard.press('ArrowUp');

  for (const name of ['This is my first concert!', 'You truly shine on stage.']) {
    await page.getByRole('button', { name: 'Phrase ideas' }).click();
    await page.getByRole('button', { name }).click();
  }

  await expect(page.getByLabel('Your message')).toHaveValue(
    'Hello! This is my first concert! You truly shine on stage.\nGoodbye.',
  );
});

test('gives the Korean of phrase ideas with no network', async ({ app, page }) => {
  await app.open({ isOnline: false });
  await page.getByRole('button', { name: 'New card' }).click();

  await page.getByRole('button', { name: 'Phrase ideas' }).click();
  await page.getByRole('button', { name: 'Eat lots of delicious food!' }).click();
  await page.getByRole('button', { name: 'Use the ready Korean (free)' }).click();

  await expect(page.getByLabel('맛있는 음식 많이 드세요!', { exact: true })).toBeVisible();
});
