import type { Locator, Page } from '@playwright/test';
import type { PNG } from 'pngjs';

import {
  type AppInstall,
  countPixels,
  createSolidPng,
  cropImage,
  decodePng,
  drawStrokes,
  expect,
  getPixelColor,
  test,
} from './support';
import { openCardMaker } from './support/cardMaker';
import { createRotatedJpeg } from './support/jpeg';
import { performTwoFingerGesture } from './support/multiTouch';
import { SOLID_COLORS } from '../apps/mobile/src/features/card-maker/backgrounds/backgroundPalette';
import { getTextColor } from '../apps/mobile/src/features/card-maker/design/cardPalette';
import { TEMPLATES } from '../apps/mobile/src/features/card-maker/design/templates';
import { getGuideStrokes } from '../apps/mobile/src/hangul';
import { colors, pastels } from '../apps/mobile/src/theme/colors';
import {
  createBodyCard,
  createStickerDesign,
  LONG_CARD,
  SHORT_CARD,
} from '../apps/mobile/test/cardMakerFixtures';

const PHOTO_COLOR = '#00C853';
const SECOND_PHOTO_COLOR = '#FF00FF';
const JPEG_COLOR_TOLERANCE = 12;
/** In a browser, gesture-handler activates a pinch once the span has changed by this much. */
const PINCH_SLOP = 45;
const TEXT_COLOR = getTextColor('blue', colors.surface);
/** Without stickers, each colour in the PNG has one source. */
const BARE_DESIGN = { ...TEMPLATES.cake, stickers: [], textColorId: 'blue' };
const BARE_CARD = { documents: { design: BARE_DESIGN } };
/** Has one heart, at the centre of the card. */
const HEART_CARD = { documents: { design: createStickerDesign(1) } };

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getHeart = (page: Page) => page.getByRole('img', { name: 'Sticker: Heart' });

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

/** Returns the centre, scale and rotation of a sticker as it is drawn on the screen. */
function measureSticker(sticker: Locator) {
  return sticker.locator('svg').evaluate((svg: SVGSVGElement) => {
    const { x, y, width, height } = svg.getBoundingClientRect();
    const { a, b } = svg.getScreenCTM()!;
    const rotationDegrees = (Math.atan2(b, a) * 180) / Math.PI;
    return { x: x + width / 2, y: y + height / 2, scale: Math.hypot(a, b), rotationDegrees };
  });
}

function cropToTextBox(image: PNG) {
  const { x, y, w, h } = BARE_DESIGN.textBox;
  return cropImage(image, {
    x: (x - w / 2) * image.width,
    y: (y - h / 2) * image.height,
    width: w * image.width,
    height: h * image.height,
  });
}

test('acceptance check 8: the saved PNG holds the background, sticker, photo and text', async ({
  app,
  page,
}) => {
  await openCardMaker(app, BARE_CARD);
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
  expect(countPixels(image, pastels.coral), 'sticker').toBeGreaterThan(10_000);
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
  await openCardMaker(app, BARE_CARD);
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
  await openCardMaker(app, HEART_CARD);

  await dragElement(getHeart(page), 0, -150);

  expect(getPixelColor(await savePng(app), 540, 210)).toBe(pastels.coral);
});

test('enlarges a sticker with its handle', async ({ app, page }) => {
  await openCardMaker(app, BARE_CARD);
  await getButton(page, 'Heart').click();

  await dragElement(getButton(page, 'Resize'), 50, 50);

  await expect.poll(async () => (await getHeart(page).boundingBox())?.width).toBeGreaterThan(120);
});

test('drags, pinches and rotates a sticker with two fingers at once', async ({ app, page }) => {
  await openCardMaker(app, HEART_CARD);
  await getHeart(page).tap();
  const before = await measureSticker(getHeart(page));

  await performTwoFingerGesture(getHeart(page), {
    dx: 50,
    dy: -90,
    startSpan: 80,
    endSpan: 2 * (80 + PINCH_SLOP),
    rotationDegrees: 60,
  });

  // Each gesture ignores the movement that activates it, hence the tolerances.
  const after = await measureSticker(getHeart(page));
  expect(Math.hypot(after.x - before.x - 50, after.y - before.y + 90), 'offset error').toBeLessThan(
    12,
  );
  expect(Math.abs(after.scale / before.scale - 2), 'scale error').toBeLessThan(0.15);
  expect(Math.abs(after.rotationDegrees - 60), 'rotation error').toBeLessThan(8);
});

test('saves a rotated 48-megapixel photo upright', async ({ app, page }) => {
  const photoPlacement = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
  const design = { ...BARE_DESIGN, photoFrameId: 'none', photoPlacement };
  await openCardMaker(app, { documents: { design } });
  const buffer = await createRotatedJpeg(page, {
    width: 8000,
    height: 6000,
    leftColor: PHOTO_COLOR,
    rightColor: SECOND_PHOTO_COLOR,
  });
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await page.getByRole('tab', { name: 'Photo' }).click();
  await getButton(page, 'Choose a photo').click();
  await getButton(page, 'Done').click({ timeout: 60_000 });

  const image = await savePng(app);

  const countRowPixels = (y: number, color: string) =>
    countPixels(
      cropImage(image, { x: 40, y, width: 1000, height: 1 }),
      color,
      JPEG_COLOR_TOLERANCE,
    );
  expect(countRowPixels(650, PHOTO_COLOR), 'above the centre').toBe(1000);
  expect(countRowPixels(700, SECOND_PHOTO_COLOR), 'below the centre').toBe(1000);
});

test("saves the user's own handwriting after a restart", async ({ app, page }) => {
  await openCardMaker(app, { ...createBodyCard('이이'), ...BARE_CARD });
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
