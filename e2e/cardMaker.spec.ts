import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';

import {
  type AppInstall,
  countPixels,
  createCard,
  createSolidPng,
  decodePng,
  drawStrokes,
  expect,
  getPixelColor,
  type Seed,
  type SeedCard,
  test,
} from './support';
import { SOLID_COLORS } from '../apps/mobile/src/features/card-maker/backgrounds/backgroundPalette';
import { getTextColor } from '../apps/mobile/src/features/card-maker/design/cardPalette';
import { TEMPLATES } from '../apps/mobile/src/features/card-maker/design/templates';
import { getGuideStrokes } from '../apps/mobile/src/hangul';
import { colors, pastels } from '../apps/mobile/src/theme/colors';
import { createBodyCard, LONG_CARD, SHORT_CARD } from '../apps/mobile/test/cardMakerFixtures';

const PHOTO_COLOR = '#00C853';
const TEXT_COLOR = getTextColor('blue', colors.surface);
/** Without stickers, each colour in the PNG has one source. */
const BARE_DESIGN = { ...TEMPLATES.cake, stickers: [], textColorId: 'blue' };

async function openCardMaker(app: AppInstall, fields: Partial<SeedCard> = {}, seed: Seed = {}) {
  const card = createCard({ ...SHORT_CARD, documents: { design: BARE_DESIGN }, ...fields });
  await app.open({ ...seed, cards: [card], isOnline: false });
  await app.page.getByText(card.title).click();
}

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function savePng(app: AppInstall) {
  return decodePng(await app.downloadFile(getButton(app.page, 'Save')));
}

async function dragElement(element: Locator, dx: number, dy: number) {
  const { width, height } = (await element.boundingBox())!;
  await drawStrokes(element, [
    [
      { x: 0.5, y: 0.5 },
      { x: 0.5 + dx / width, y: 0.5 + dy / height },
    ],
  ]);
}

function cropToTextBox(image: PNG) {
  const { x, y, w, h } = BARE_DESIGN.textBox;
  const box = new PNG({ width: Math.round(w * image.width), height: Math.round(h * image.height) });
  PNG.bitblt(
    image,
    box,
    (x - w / 2) * image.width,
    (y - h / 2) * image.height,
    box.width,
    box.height,
  );
  return box;
}

test('acceptance check 8: the saved PNG holds the background, sticker, photo and text', async ({
  app,
  page,
}) => {
  await openCardMaker(app);
  await page.getByRole('tab', { name: 'Background' }).click();
  await page.getByRole('radio', { name: 'Colours' }).click();
  await page.getByRole('radio', { name: 'Lilac' }).click();
  await page.getByRole('tab', { name: 'Photo' }).click();
  await app.pickPhoto(getButton(page, 'Choose a photo'), createSolidPng(400, 300, PHOTO_COLOR));
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Stickers' }).click();
  await getButton(page, 'Heart').click();

  const image = await savePng(app);

  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(getPixelColor(image, 1079, 1349), 'background').toBe(SOLID_COLORS.lilac);
  expect(getPixelColor(image, 540, 675), 'sticker').toBe(pastels.coral);
  expect(countPixels(image, PHOTO_COLOR), 'photo').toBeGreaterThan(80_000);
  expect(countPixels(image, TEXT_COLOR), 'text').toBeGreaterThan(5_000);
});

test('acceptance check 9: the Photo tab explains a denied permission', async ({ app, page, t }) => {
  await openCardMaker(app, {}, { devOptions: { photoPermission: 'denied' } });

  await page.getByRole('tab', { name: 'Photo' }).click();

  await expect(page.getByText(t('cardMaker:photo.denied'))).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('saves no selection handle', async ({ app, page }) => {
  await openCardMaker(app);
  await page.getByRole('tab', { name: 'Text' }).click();
  await expect(getButton(page, 'Resize')).toBeVisible();

  expect(countPixels(await savePng(app), colors.primary)).toBe(0);
});

for (const textAlignment of ['left', 'right']) {
  test(`keeps the longest ${textAlignment}-aligned letter on its paper`, async ({ app }) => {
    const design = { ...BARE_DESIGN, format: 'square', textAlignment };
    await openCardMaker(app, { ...LONG_CARD, documents: { design } });

    const image = await savePng(app);

    expect(countPixels(image, TEXT_COLOR)).toBeGreaterThan(5_000);
    expect(countPixels(cropToTextBox(image), TEXT_COLOR)).toBe(countPixels(image, TEXT_COLOR));
  });
}

test('saves a dragged sticker at its new position', async ({ app, page }) => {
  await openCardMaker(app);
  await getButton(page, 'Heart').click();

  await dragElement(page.getByRole('img', { name: 'Sticker: Heart' }), 0, -150);

  expect(getPixelColor(await savePng(app), 540, 210)).toBe(pastels.coral);
});

test('enlarges a sticker with its handle', async ({ app, page }) => {
  await openCardMaker(app);
  await getButton(page, 'Heart').click();
  const sticker = page.getByRole('img', { name: 'Sticker: Heart' });

  await dragElement(getButton(page, 'Resize'), 50, 50);

  await expect.poll(async () => (await sticker.boundingBox())?.width).toBeGreaterThan(160);
});

test("saves the user's own handwriting after a restart", async ({ app, page }) => {
  await openCardMaker(app, createBodyCard('이이'));
  await page.getByRole('tab', { name: 'Text' }).click();
  await page.getByRole('radio', { name: 'My writing' }).click();
  const strokes = getGuideStrokes('이').map(({ points }) => points);
  await drawStrokes(page.getByRole('img', { name: 'Writing area for 이' }), strokes);
  await getButton(page, 'Finish').click();

  await app.restart();
  await page.getByText(SHORT_CARD.title).click();

  expect(countPixels(await savePng(app), TEXT_COLOR)).toBeGreaterThan(500);
  await expect(page.getByText('이')).toHaveCount(0);
});
