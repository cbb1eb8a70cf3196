import type { Page } from '@playwright/test';

import { expect, test } from './support';

/** Shows each candidate as an input method does, with an autosave after it, and commits the last. */
async function composeText(page: Page, candidates: string[]) {
  const session = await page.context().newCDPSession(page);
  for (const text of candidates) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await page.waitForFunction(
      (savedText) => Object.values(localStorage).some((record) => record.includes(savedText)),
      text,
    );
  }
  await session.send('Input.insertText', { text: candidates[candidates.length - 1] });
}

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

// An interrupted composition leaves its earlier candidates in the field.
for (const { label, candidates, expectedText } of [
  { label: 'To', candidates: ['ㅎ', '하', '한'], expectedText: '한' },
  { label: 'Your message', candidates: ['s', 'す', 'すk', 'すき', '好き'], expectedText: '好き' },
  { label: 'From (optional)', candidates: ['xiao', "xiao'mei", '小美'], expectedText: '小美' },
]) {
  test(`autosave does not interrupt a composition in "${label}"`, async ({ app, page }) => {
    await app.open();
    await page.getByRole('button', { name: 'New card' }).click();
    const field = page.getByLabel(label, { exact: true });
    await field.focus();

    await composeText(page, candidates);

    await expect(field).toHaveValue(expectedText);
  });
}

test('the counter does not interrupt a composition that crosses the limit', async ({
  app,
  page,
}) => {
  const typedText = 'あ'.repeat(498);
  await app.open();
  await page.getByRole('button', { name: 'New card' }).click();
  await page.getByLabel('Your message').fill(typedText);

  await composeText(page, ['おん', 'おんが', 'おんがく', '音楽']);

  await expect(page.getByLabel('Your message')).toHaveValue(`${typedText}音楽`);
  await expect(page.getByText('500 / 500')).toBeVisible();
});
