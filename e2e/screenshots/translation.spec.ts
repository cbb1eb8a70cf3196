import {
  API_URL,
  type AppInstall,
  consumeTranslations,
  createCard,
  expect,
  type SeedCard,
  test,
} from '../support';

const clickButton = ({ page }: AppInstall, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

async function openCard(app: AppInstall, fields: Partial<SeedCard> = {}) {
  const sourceText = 'Happy birthday! Thank you for your music. Stay healthy.';
  await app.open({ cards: [createCard({ title: 'Sample', sourceText, ...fields })] });
  await app.page.getByText('Sample').click();
}

test('translation: a result and its sheets', async ({ app, page, t, captureScreenshot }) => {
  await openCard(app, { recipient: 'Haneul' });
  await clickButton(app, t('translation:translate'));
  await expect(page.getByText(t('translation:tone.polite'))).toBeVisible();
  await captureScreenshot('translation-name-suggestion');
  await clickButton(app, t('translation:useName'));
  await captureScreenshot('translation-result');

  await clickButton(app, t('translation:editor.title'));
  await page
    .getByLabel(t('translation:editor.label'), { exact: true })
    .fill('생일 축하해!\n좋은 음악 들려주셔서 항상 감사해요.\n화이팅!\n늘 건강하세요.');
  await captureScreenshot('translation-editor');
  await clickButton(app, t('common:save'));
  await page.getByText(t('translation:tone.casual')).scrollIntoViewIfNeeded();
  await captureScreenshot('translation-edited');

  await clickButton(app, t('common:retry'));
  await page.getByText(t('translation:retry.adjustments.shorter.name'), { exact: true }).click();
  await captureScreenshot('translation-retry');
  await clickButton(app, t('translation:retry.confirm'));
  await clickButton(app, t('translation:versions.open', { total: 2 }));
  await captureScreenshot('translation-versions');
  await clickButton(app, t('common:close'));

  await clickButton(app, t('common:back'));
  await page.getByLabel(t('write:message'), { exact: true }).fill('See you soon');
  await page.getByLabel(t('write:signature'), { exact: true }).fill('Mia');
  await page.getByRole('tab', { name: t('cards:steps.translate') }).click();
  await captureScreenshot('translation-message-changed');
});

test('translation: failures', async ({ app, page, t, captureScreenshot, allowFailedRequest }) => {
  async function captureFailure(name: string) {
    await clickButton(app, t('translation:translate'));
    await expect(page.getByText(t(`translation:failures.${name}.message`))).toBeVisible();
    await captureScreenshot(`translation-failure-${name}`);
    await clickButton(app, t('common:back'));
  }

  allowFailedRequest('/translate');
  await openCard(app);
  await app.setOnline(false);
  await captureFailure('offline');
  await app.setOnline(true);

  const json = { code: 'rate_limited', message: 'Too many attempts', retryAfterSeconds: 300 };
  await page.route(`${API_URL}/translate`, (route) => route.fulfill({ status: 429, json }), {
    times: 1,
  });
  await captureFailure('rateLimited');
  await page.route(`${API_URL}/translate`, (route) => route.abort(), { times: 1 });
  await captureFailure('noResponse');

  await app.setDevOptions({ translatorFailure: 'too_long' });
  await captureFailure('tooLong');
  await app.setDevOptions({ translatorFailure: 'refusal' });
  await captureFailure('refused');
  await app.setDevOptions({ translatorFailure: 'timeout' });
  await captureFailure('timeout');

  await clickButton(app, t('translation:translate'));
  await clickButton(app, t('translation:useLiteral'));
  await expect(page.getByText(t('translation:tone.literal'))).toBeVisible();
  await captureScreenshot('translation-literal');
});

test('translation: failures of a card that has Korean', async ({
  app,
  page,
  t,
  captureScreenshot,
  allowFailedRequest,
}) => {
  const failures = [
    { name: 'engineFailed', code: 'engine_failed', status: 502 },
    { name: 'inProgress', code: 'duplicate_in_flight', status: 409 },
    { name: 'invalidText', code: 'invalid_text', status: 400 },
    { name: 'wrongDate', code: 'invalid_local_date', status: 400 },
    { name: 'signedOut', code: 'invalid_session', status: 401 },
    { name: 'serverError', code: 'internal_error', status: 500 },
  ];
  allowFailedRequest('/translate');
  await openCard(app, { koreanText: '늘 건강하세요.' });

  for (const { name, code, status } of failures) {
    const json = { code, message: code };
    await page.route(`${API_URL}/translate`, (route) => route.fulfill({ status, json }));
    await clickButton(app, t('translation:translate'));
    await expect(page.getByText(t(`translation:failures.${name}.message`))).toBeVisible();
    await captureScreenshot(`translation-failure-${name}`);
    await clickButton(app, t('common:back'));
  }
});

test('translation: empty and loading', async ({ app, page, t, captureScreenshot }) => {
  await openCard(app, { reachedStep: 'translate' });
  await captureScreenshot('translation-empty');

  await page.route(`${API_URL}/translate`, () => {});
  await clickButton(app, t('translation:translate'));
  await expect(page.getByText(t('translation:loading.message'))).toBeVisible();
  await captureScreenshot('translation-loading');
});

test('translation: daily limit', async ({ app, page, t, captureScreenshot }) => {
  await consumeTranslations(app.installId, 5);
  await openCard(app, { reachedStep: 'translate' });
  await expect(page.getByText(t('translation:limit.message'))).toBeVisible();
  await captureScreenshot('translation-limit');
});
