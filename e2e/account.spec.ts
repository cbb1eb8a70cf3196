import {
  API_URL,
  consumeTranslations,
  createCard,
  createEmailAddress,
  expect,
  fetchSignInCode,
  test,
} from './support';
import { enterCode, openSignedIn, pressButton, requestCode, signIn } from './support/signIn';

test('check 11: deleting the account signs out, keeps the cards and frees the address', async ({
  app,
  page,
  t,
  allowFailedRequest,
}) => {
  allowFailedRequest('401');
  const email = createEmailAddress();
  await app.open({ cards: [createCard({ title: 'For Haneul' })] });
  const deletedSession = await signIn(page, t, email);
  await expect(page.getByText('1 of 1 card backed up')).toBeVisible();

  await pressButton(page, 'Delete account');
  await expect(page.getByText(/Purchase records/)).toBeVisible();
  await pressButton(page, 'Delete');

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
  const headers = {
    'X-Install-Id': app.installId,
    Authorization: `Bearer ${deletedSession.token}`,
  };
  expect((await fetch(`${API_URL}/cards`, { headers })).status).toBe(401);
  await pressButton(page, 'Back');
  await expect(page.getByText('For Haneul')).toBeVisible();
  await expect(page.getByText(t('account:expired.message'))).toBeHidden();
  const newSession = await signIn(page, t, email);
  expect(newSession.user.id).not.toBe(deletedSession.user.id);
  await expect(page.getByText('Back up 1 card from another account?')).toBeVisible();
});

test('signs in with a padded address and a code in Arabic-Indic digits', async ({
  app,
  page,
  t,
}) => {
  const email = createEmailAddress();
  await app.open();
  await pressButton(page, 'Account');

  await requestCode(page, t, ` ${email.toUpperCase()} `);
  const digits = [...(await fetchSignInCode(email))].map((digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);
  await enterCode(page, t, digits.join(' '));

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('refuses a wrong code', async ({ app, page, t, allowFailedRequest }) => {
  allowFailedRequest('/auth/verify');
  const email = createEmailAddress();
  await app.open();
  await pressButton(page, 'Account');
  await requestCode(page, t, email);

  await enterCode(page, t, (await fetchSignInCode(email)) === '000000' ? '111111' : '000000');

  await expect(page.getByText('Code not valid')).toBeVisible();
});

test("counts the guest's usage once across a sign-out and a second sign-in", async ({
  app,
  page,
  t,
  allowFailedRequest,
}) => {
  allowFailedRequest('401');
  const email = createEmailAddress();
  await consumeTranslations(app.installId, 2);
  await app.open();
  await signIn(page, t, email);

  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await pressButton(page, 'Back');
  await signIn(page, t, email);
  await pressButton(page, 'Back');

  await expect(page.getByText('3 of 5 left')).toBeVisible();
});

test('Premium follows the account to a second phone', async ({ app, page, t, createInstall }) => {
  const email = createEmailAddress();
  await app.open();
  await page.getByRole('button', { name: /Open Premium/ }).click();
  await pressButton(page, t('premium:offers.pass7.buy'));
  await expect(page.getByText(t('premium:hero.active.title'))).toBeVisible();
  await pressButton(page, 'Close');
  await signIn(page, t, email);

  const second = await createInstall();
  await openSignedIn(second, t, email);

  await expect(second.page.getByText('30 of 30 left')).toBeVisible();
});
