import { countPixels, cropImage, decodePng, expect } from './support';
import { test } from './support/handwriting';
import { colors, pastels } from '../apps/mobile/src/theme/colors';

const MESSAGES = [
  ['en', 'Happy birthday, thank you for your music'],
  ['ar', 'عيد ميلاد سعيد، شكرًا على موسيقاك'],
  ['ja', 'お誕生日おめでとう、素敵な音楽をありがとう'],
] as const;

/** In the saved PNG, this area holds text and no sticker. */
const SALUTATION_AREA = { x: 150, y: 480, width: 220, height: 200 };

for (const [language, message] of MESSAGES) {
  test.describe(language, () => {
    test.use({ language });

    test('a fan makes a first card', async ({ app, page, t, handwriting }) => {
      await test.step('onboarding', async () => {
        await app.openFresh();
        await handwriting.pressButton('common:continue');
        await handwriting.pressButton('onboarding:deny');
      });

      await test.step('write and translate', async () => {
        await handwriting.pressButton('home:newCard');
        await page.getByRole('textbox', { name: t('write:recipient'), exact: true }).fill('하늘');
        await page.getByRole('textbox', { name: t('write:message'), exact: true }).fill(message);
        await handwriting.pressButton('translation:translate');
        await handwriting.expectMessage('translation:tone.polite');
        await handwriting.expectMessage('translation:retry.cost', { count: 4, limit: 5 });
      });

      await test.step('write a syllable', async () => {
        await handwriting.pressButton('translation:practise');
        await page.getByRole('radio', { name: t('practice:modes.whole') }).click();
        await handwriting.pressButton('practice:overview.start');
        await handwriting.writeStrokes('하');
        await handwriting.writeFromMemory('하');
        await handwriting.pressButton('practice:skip');
      });

      await test.step('add a sticker and save', async () => {
        await page.getByRole('tab', { name: t('cardMaker:tabs.stickers') }).click();
        await page
          .getByRole('button', { name: t('stickers:names.heart'), exact: true })
          .last()
          .click();
        const saveButton = page.getByRole('button', { name: t('common:save'), exact: true });
        const image = await decodePng(await app.downloadFile(saveButton));

        expect([image.width, image.height]).toEqual([1080, 1350]);
        expect(countPixels(image, pastels.coral), 'sticker').toBeGreaterThan(15_000);
        expect(countPixels(cropImage(image, SALUTATION_AREA), colors.text), 'text').toBeGreaterThan(
          500,
        );
      });

      await test.step('restart', async () => {
        await app.restart();
        const title = t('cards:titlesWithRecipient.birthday', { recipient: '하늘' });

        await expect(page.getByRole('button', { name: title })).toContainText(
          t('cards:statuses.finished'),
        );
        await handwriting.expectMessage('premium:remaining', { count: 4, limit: 5 });
      });
    });
  });
}
