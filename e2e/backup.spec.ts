import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createCard, createEmailAddress, expect, type SeedCard, test } from './support';
import { openSignedIn } from './support/signIn';
import { getDefaultDesign } from '../apps/mobile/src/features/card-maker/design/templates';
import { getCardKey } from '../apps/mobile/src/features/cards/cardDocument';
import { getPhotoFileName } from '../apps/mobile/src/features/cards/cardPhoto';

const PHOTO_SIDE = 200;

function createPhotoCard(photo: Buffer): SeedCard {
  const photoUri = getPhotoFileName(randomUUID());
  const design = {
    ...getDefaultDesign('birthday'),
    photoUri,
    photoSize: { width: PHOTO_SIDE, height: PHOTO_SIDE },
    photoCrop: { x: 0, y: 0, w: PHOTO_SIDE, h: PHOTO_SIDE },
  };
  return createCard({
    title: 'For Haneul',
    koreanText: '생일 축하드려요!',
    status: 'finished',
    reachedStep: 'decorate',
    documents: { design },
    files: { [photoUri]: photo },
  });
}

async function readThumbnailPhoto(page: Page): Promise<Buffer> {
  const bytes = await page
    .locator('img[src^="blob:"]')
    .evaluate(async (image: HTMLImageElement) => {
      const response = await fetch(image.src);
      return Array.from(new Uint8Array(await response.arrayBuffer()));
    });
  return Buffer.from(bytes);
}

test('restores a card with its design and photo on a second install', async ({
  app,
  page,
  t,
  createInstall,
}) => {
  const email = createEmailAddress();
  const clip = { x: 0, y: 0, width: PHOTO_SIDE, height: PHOTO_SIDE };
  const photo = await page.screenshot({ type: 'jpeg', scale: 'css', clip });
  const card = createPhotoCard(photo);
  await openSignedIn(app, t, email, [card]);

  const second = await createInstall();
  await openSignedIn(second, t, email);
  await second.setOnline(false);
  await second.restart();

  const cardKey = getCardKey(card.id);
  expect(await second.readRecord(cardKey)).toEqual(await app.readRecord(cardKey));
  expect(await readThumbnailPhoto(second.page)).toEqual(photo);
});

test('keeps both versions of a card that two phones edited offline', async ({
  app,
  t,
  createInstall,
  allowFailedRequest,
}) => {
  allowFailedRequest('412');
  const email = createEmailAddress();
  const second = await createInstall();
  await openSignedIn(app, t, email, [createCard({ recipient: 'Haneul' })]);
  await openSignedIn(second, t, email);

  for (const [install, recipient] of [
    [app, 'Doyun'],
    [second, 'Saebom'],
  ] as const) {
    await install.setOnline(false);
    await install.page.getByText('Birthday card for Haneul').click();
    await install.page.getByRole('textbox').first().fill(recipient);
    await install.restart();
  }
  await app.setOnline(true);
  await second.setOnline(true);

  for (const { page } of [app, second]) {
    await expect(page.getByText('(other version)')).toBeVisible();
    await expect(page.getByRole('button', { name: /Doyun/ }).first()).toBeVisible();
    await expect(page.getByRole('button', { name: /Saebom/ }).first()).toBeVisible();
  }
});
