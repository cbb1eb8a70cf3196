import { API_URL, type AppInstall, consumeTranslations, expect, test } from './support';

async function translateMessage({ page }: AppInstall) {
  await page.getByRole('button', { name: 'New card' }).click();
  await page.getByLabel('Your message').fill('Happy birthday, thank you for your music');
  await page.getByRole('button', { name: 'Translate', exact: true }).click();
}

test('translates into polite Korean with a gloss (acceptance check 5)', async ({ app, page }) => {
  await app.open();

  await translateMessage(app);

  await expect(page.getByLabel('생일 진심으로 축하드려요!', { exact: true })).toBeVisible();
  await expect(page.getByText('Polite fan-letter tone')).toBeVisible();
  await expect(page.getByText('Happy birthday, from the bottom of my heart!')).toBeVisible();
  await expect(page.getByText('A retry uses one · 4 of 5 left today')).toBeVisible();
});

test('counts nothing for a timeout and offers Retry (acceptance check 3)', async ({
  app,
  page,
  allowFailedRequest,
}) => {
  allowFailedRequest('/translate');
  await consumeTranslations(app.installId, 4);
  await app.open({ devOptions: { translatorFailure: 'timeout' } });

  await translateMessage(app);

  await expect(page.getByRole('heading', { name: 'That took too long' })).toBeVisible();
  await expect(page.getByText('1 of 5 left today').filter({ visible: true })).toBeVisible();
  await app.setDevOptions({ translatorFailure: 'none' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Polite fan-letter tone')).toBeVisible();
});

test('replays a lost response after a restart at 0 left', async ({
  app,
  page,
  allowFailedRequest,
}) => {
  allowFailedRequest('/translate');
  await consumeTranslations(app.installId, 4);
  await app.open();
  await page.route(
    `${API_URL}/translate`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await translateMessage(app);
  await expect(page.getByRole('heading', { name: 'No answer came back' })).toBeVisible();

  await app.restart();
  await expect(page.getByText('0 of 5 left')).toBeVisible();
  await page.getByRole('button', { name: /Birthday card/ }).click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Polite fan-letter tone')).toBeVisible();
});
