import { consumeTranslations, createCard, expect, test } from './support';

test('a pass bought at the daily limit allows the next translation', async ({ app, page }) => {
  await consumeTranslations(app.installId, 5);
  await app.open({ cards: [createCard({ sourceText: 'Thank you' })] });
  await expect(page.getByText('0 of 5 left')).toBeVisible();
  await page.getByRole('button', { name: /Birthday card/ }).click();
  const translateButton = page.getByRole('button', { name: 'Translate', exact: true });

  await translateButton.click();
  await page.getByRole('button', { name: 'Get the 7-day pass' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await translateButton.click();

  await expect(page.getByText('A retry uses one · 24 of 30 left today')).toBeVisible();
});

test('the limit returns to 5 when the store reports a lapsed subscription', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: /Open Premium/ }).click();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await page.getByRole('button', { name: 'Subscribe monthly' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('30 of 30 left')).toBeVisible();

  await app.setDevOptions({ isPurchaseLapsed: true });
  await app.restart();

  await expect(page.getByText('5 of 5 left')).toBeVisible();
});
