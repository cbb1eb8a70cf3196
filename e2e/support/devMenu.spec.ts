import { expect, test } from '.';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.goto(`${page.url()}&devMenu`);
});

test('adds the sample cards to Home', async ({ page }) => {
  await page.getByRole('button', { name: 'Add sample cards' }).click();

  await expect(page.getByText('Bom').first()).toBeVisible();
});

test('keeps an option after a reload', async ({ page }) => {
  const option = page
    .getByRole('radiogroup', { name: 'Billing failure' })
    .getByRole('radio', { name: 'refused' });
  await option.click();

  await page.reload();

  await expect(option).toBeChecked();
});
