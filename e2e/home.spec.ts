import { createCard, expect, test } from './support';
import { swipeRow } from './support/swipe';

for (const language of ['en', 'ar'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a swipe deletes a card after confirmation', async ({ app, page, t }) => {
      await app.open({ cards: [createCard({ title: 'Fan sign' })] });

      await swipeRow(page.getByRole('button', { name: 'Fan sign' }), language);
      await page.getByRole('button', { name: t('common:delete') }).click();
      await app.restart();

      await expect(page.getByText(t('home:empty'))).toBeVisible();
    });
  });
}

test('Settings changes the language at once', async ({ app, page }) => {
  await app.open();

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'App language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('the options sheet deletes a card after confirmation', async ({ app, page }) => {
  await app.open({ cards: [createCard({ title: 'Fan sign' })] });

  await page.getByRole('button', { name: 'Card options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('heading', { name: 'Delete this card?' }).waitFor();
  await page.getByRole('button', { name: 'Delete' }).click();
  await app.restart();

  await expect(page.getByText('No cards yet. Start your first message.')).toBeVisible();
});
