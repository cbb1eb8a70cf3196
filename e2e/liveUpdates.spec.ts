import { consumeTranslations, createCard, createEmailAddress, expect, test } from './support';
import { openSignedIn, pressButton } from './support/signIn';

test('updates the translations left without a reload', async ({ app, page }) => {
  await consumeTranslations(app.installId, 1);
  await app.open();
  await expect(page.getByText('4 of 5 left')).toBeVisible();

  await consumeTranslations(app.installId, 2);

  await expect(page.getByText('2 of 5 left')).toBeVisible();
});

test('shows a new card on the other open phone', async ({ app, page, t, createInstall }) => {
  const email = createEmailAddress();
  const second = await createInstall();
  await openSignedIn(second, t, email);
  await openSignedIn(app, t, email);

  await pressButton(page, 'New card');
  await page.getByRole('textbox').first().fill('Haneul');

  await expect(second.page.getByText('Birthday card for Haneul')).toBeVisible();
});

test('returns the other phone to guest mode, with its cards, when the account is deleted', async ({
  app,
  page,
  t,
  createInstall,
  allowFailedRequest,
}) => {
  allowFailedRequest('401');
  const email = createEmailAddress();
  const second = await createInstall();
  await openSignedIn(second, t, email, [createCard({ title: 'For Haneul' })]);
  await openSignedIn(app, t, email);

  await pressButton(page, 'Account');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await expect(second.page.getByText(t('account:expired.message'))).toBeVisible();
  await expect(second.page.getByText('For Haneul')).toBeVisible();
});
