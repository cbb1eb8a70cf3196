import { expect, test } from '../support';
import { pressButton } from '../support/signIn';

test('consent settings and privacy', async ({ app, page, t, captureScreenshot }) => {
  await app.open();
  await pressButton(page, t('settings:consent'));
  await expect(page.getByText(t('privacy:consent.off'))).toBeVisible();
  await captureScreenshot('consent-off');

  await page.getByRole('switch').click();
  await expect(page.getByText(t('privacy:consent.on'))).toBeVisible();
  await captureScreenshot('consent-on');

  await pressButton(page, t('settings:privacy'));
  await expect(page.getByText(t('privacy:message'))).toBeVisible();
  await captureScreenshot('privacy');

  await page.getByText(t('privacy:topics.analytics.text')).scrollIntoViewIfNeeded();
  await captureScreenshot('privacy-end');
});
