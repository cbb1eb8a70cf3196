import { API_URL, consumeTranslations, expect, test } from '../support';

test('premium: store failures', async ({ app, page, t, captureScreenshot }) => {
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const openPremium = () => clickButton(t('premium:tileLabel', { count: 3, limit: 5 }));
  async function captureOutcome(outcome: string) {
    await expect(page.getByText(t(`premium:outcomes.${outcome}`))).toBeVisible();
    await captureScreenshot(`premium-${outcome}`);
  }

  await consumeTranslations(app.installId, 2);
  await app.open();
  await expect(page.getByText(t('premium:remaining', { count: 3, limit: 5 }))).toBeVisible();
  await captureScreenshot('premium-tile-free');
  await openPremium();
  await captureScreenshot('premium-offers');

  await clickButton(t('premium:restore'));
  await captureOutcome('nothingToRestore');
  for (const billingFailure of ['cancelled', 'refused'] as const) {
    await app.setDevOptions({ billingFailure });
    await clickButton(t('premium:offers.pass7.buy'));
    await captureOutcome(billingFailure);
  }
  for (const billingFailure of ['offline', 'unavailable'] as const) {
    await clickButton(t('common:close'));
    await app.setDevOptions({ billingFailure });
    await openPremium();
    await captureOutcome(billingFailure);
  }
});

test('premium: a purchase', async ({ app, page, t, captureScreenshot, allowFailedRequest }) => {
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  allowFailedRequest('/entitlement');
  await consumeTranslations(app.installId, 4);
  await app.open();
  await clickButton(t('premium:tileLabel', { count: 1, limit: 5 }));

  await page.route(
    `${API_URL}/entitlement`,
    async (route) => {
      await captureScreenshot('premium-purchasing');
      await route.abort();
    },
    { times: 1 },
  );
  await clickButton(t('premium:offers.pass7.buy'));
  await expect(page.getByText(t('premium:receipt.unsent'))).toBeVisible();
  await captureScreenshot('premium-receipt-unsent');

  await clickButton(t('common:retry'));
  await expect(page.getByRole('heading', { name: t('premium:hero.active.title') })).toBeVisible();
  await captureScreenshot('premium-active');
  await page.getByRole('radio').first().click();
  await captureScreenshot('premium-blocked');
  await clickButton(t('common:close'));
  await captureScreenshot('premium-tile-premium');

  await consumeTranslations(app.installId, 26);
  await app.setForeground(false);
  await app.setForeground(true);
  await clickButton(t('premium:tileLabel', { count: 0, limit: 30 }));
  await captureScreenshot('premium-all-used');
});

test('premium: a refused receipt', async ({
  app,
  page,
  t,
  captureScreenshot,
  allowFailedRequest,
}) => {
  allowFailedRequest('/entitlement');
  await app.open();
  await page.route(`${API_URL}/entitlement`, (route) =>
    route.continue({ postData: { receipt: 'unknown' } }),
  );

  await page.getByRole('button', { name: t('premium:tileLabel', { count: 5, limit: 5 }) }).click();
  await page.getByRole('button', { name: t('premium:offers.pass7.buy') }).click();
  await expect(page.getByText(t('premium:receipt.refused'))).toBeVisible();
  await captureScreenshot('premium-receipt-refused');
});
