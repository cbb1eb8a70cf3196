import type { Page, Request } from '@playwright/test';

import { API_URL, type AppInstall, expect, test } from './support';
import { pressButton } from './support/signIn';

const EARLIER_DATE = '2020-05-01T12:00:00.000Z';

function collectEventRequests(page: Page): Request[] {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (request.url() === `${API_URL}/events`) requests.push(request);
  });
  return requests;
}

async function startCard(page: Page): Promise<void> {
  await pressButton(page, 'New card');
  await pressButton(page, 'Back');
}

async function toggleConsent(page: Page): Promise<void> {
  await pressButton(page, 'Consent settings');
  await page.getByRole('switch', { name: 'Share usage analytics' }).click();
}

/** The app uploads its queue as it enters the background, and refetches the quota as it returns. */
async function triggerUpload(app: AppInstall): Promise<void> {
  await app.setForeground(false);
  await Promise.all([app.page.waitForResponse('**/quota?*'), app.setForeground(true)]);
}

test('check 10: sends no analytics request while consent is false', async ({ app, page }) => {
  const requests = collectEventRequests(page);
  await app.open();

  await startCard(page);
  await page.getByRole('button', { name: /Open Premium/ }).click();
  await app.restart();
  await triggerUpload(app);

  expect(requests).toEqual([]);
  expect(await app.readRecord('analyticsQueue')).toBeNull();
});

test('check 10: turning consent on updates changedAt', async ({ app, page }) => {
  const startMs = Date.now();
  await app.open({ records: { consent: { analytics: false, changedAt: EARLIER_DATE } } });

  await toggleConsent(page);

  await expect(page.getByText(/Last changed/)).toContainText(String(new Date().getFullYear()));
  const { changedAt } = (await app.readRecord('consent')) as { changedAt: string };
  expect(Date.parse(changedAt)).toBeGreaterThanOrEqual(startMs);
});

test('sends only the events that follow consent', async ({ app, page }) => {
  const requests = collectEventRequests(page);
  await app.open();
  await startCard(page);
  await toggleConsent(page);
  await pressButton(page, 'Back');

  await startCard(page);
  await triggerUpload(app);

  expect(requests.map((request) => request.postDataJSON())).toEqual([
    { events: [{ name: 'card_created', occurredAt: expect.any(String) }] },
  ]);
  expect((await requests[0].response())?.status()).toBe(204);
});
