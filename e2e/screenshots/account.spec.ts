import type { Page } from '@playwright/test';

import { API_URL, createCard, createEmailAddress, expect, test as baseTest } from '../support';
import { enterCode, pressButton, requestCode, signIn } from '../support/signIn';

const test = baseTest.extend<{ captureState: (name: string, textKey: string) => Promise<void> }>({
  /** Waits for the text of textKey, then writes the screenshot. */
  captureState: ({ page, t, captureScreenshot }, provide) =>
    provide(async (name, textKey) => {
      await expect(page.getByText(t(textKey), { exact: true })).toBeVisible();
      await captureScreenshot(name);
    }),
});

function createCards() {
  return ['하늘', '도윤', '새봄'].map((recipient) => createCard({ recipient }));
}

async function failRequests(page: Page, path: string, status: number, error: object) {
  await page.route(API_URL + path, (route) => route.fulfill({ status, json: error }));
}

test('e-mail step', async ({
  app,
  page,
  t,
  captureState,
  captureScreenshot,
  allowFailedRequest,
}) => {
  allowFailedRequest('/auth/code');
  await app.open();
  await pressButton(page, t('settings:account'));
  await captureState('account-guest', 'account:email.title');

  await requestCode(page, t, 'mia@example');
  await captureState('account-email-invalid', 'account:errors.invalidEmail');

  await failRequests(page, '/auth/code', 429, { code: 'rate_limited', retryAfterSeconds: 7200 });
  await Promise.all([
    page.waitForResponse('**/auth/code'),
    requestCode(page, t, 'mia@example.com'),
  ]);
  await captureScreenshot('account-email-limit');

  await app.setOnline(false);
  await requestCode(page, t, 'mia@example.com');
  await captureState('account-email-offline', 'account:errors.offline');

  await app.setOnline(true);
  await page.route(`${API_URL}/auth/code`, () => {});
  await requestCode(page, t, 'mia@example.com');
  await captureScreenshot('account-email-sending');
});

test('code step', async ({ app, page, t, captureState, allowFailedRequest }) => {
  allowFailedRequest('/auth/verify');
  await app.open();
  await pressButton(page, t('settings:account'));
  await requestCode(page, t, createEmailAddress());
  await enterCode(page, t, '482');
  await captureState('account-code', 'account:code.title');

  await failRequests(page, '/auth/verify', 400, { code: 'invalid_code' });
  await enterCode(page, t, '482913');
  await captureState('account-code-invalid', 'account:errors.invalidCode');

  await failRequests(page, '/auth/verify', 503, { code: 'service_unavailable' });
  await enterCode(page, t, '482913');
  await captureState('account-code-error', 'account:errors.unavailable');
});

test('signed in', async ({ app, page, t, captureState }) => {
  await app.open({ cards: createCards() });
  await signIn(page, t, createEmailAddress());
  await captureState('account-backup-complete', 'backup:states.complete.message');

  await pressButton(page, t('account:signOut.label'));
  await captureState('account-sign-out', 'account:signOut.message');
  await pressButton(page, t('common:cancel'));

  await app.setOnline(false);
  await page.getByText(t('account:signedInAs')).scrollIntoViewIfNeeded();
  await captureState('account-backup-offline', 'backup:states.offline.message');

  await pressButton(page, t('account:deletion.label'));
  await captureState('account-delete', 'account:deletion.subscription');

  await pressButton(page, t('common:delete'));
  await captureState('account-delete-offline', 'account:errors.offline');
});

test('deleted account', async ({ app, page, t, captureState, allowFailedRequest }) => {
  allowFailedRequest('401');
  const email = createEmailAddress();
  await app.open({ cards: createCards() });
  await signIn(page, t, email);
  await expect(page.getByText(t('backup:states.complete.message'))).toBeVisible();
  await pressButton(page, t('account:deletion.label'));
  await pressButton(page, t('common:delete'));
  await captureState('account-deleted', 'account:deletion.done');

  await app.restart();
  await signIn(page, t, email);
  await captureState('account-backup-foreign', 'backup:states.empty.message');

  await app.setDevOptions({ isStorageFull: true });
  await pressButton(page, t('backup:foreign.include'));
  await captureState('account-backup-storage-full', 'backup:states.storageFull.message');
});

test('no cards and a long address', async ({ app, page, t, captureState }) => {
  await app.open();
  await signIn(page, t, `maria.fernanda.de.los.angeles.${createEmailAddress()}`);
  await captureState('account-backup-empty', 'backup:states.empty.message');
});

test('backup problems', async ({ app, page, t, captureState, allowFailedRequest }) => {
  allowFailedRequest('/cards/');
  const cards = createCards();
  const path = `/cards/${cards[0].id}`;
  await app.open({ cards });
  await failRequests(page, path, 503, { code: 'service_unavailable' });
  await signIn(page, t, createEmailAddress());
  await captureState('account-backup-error', 'backup:states.unavailable.message');

  await failRequests(page, path, 413, { code: 'size_limit_exceeded' });
  await pressButton(page, t('common:retry'));
  await captureState('account-backup-limit', 'backup:states.incomplete.message');
});

test('backup in progress', async ({ app, page, t, captureState }) => {
  const oldestCard = createCard({ updatedAt: new Date(0).toISOString() });
  await app.open({ cards: [oldestCard, ...createCards()] });
  await page.route(`${API_URL}/cards/${oldestCard.id}`, () => {});
  await signIn(page, t, createEmailAddress());
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '3');
  await captureState('account-backup-syncing', 'backup:states.syncing.message');
});

test('expired session', async ({ app, captureState }) => {
  await app.open({ cards: createCards(), records: { sessionExpired: true } });
  await captureState('home-session-expired', 'account:expired.message');
});
