import { TEMPLATES } from '../../apps/mobile/src/features/card-maker/design/templates';
import {
  createBodyCard,
  createInk,
  createStickerDesign,
  LONG_CARD,
  PHOTO_DESIGN,
  SHORT_CARD,
} from '../../apps/mobile/test/cardMakerFixtures';
import { createConcertPhoto } from '../../apps/mobile/test/createConcertPhoto';
import { expect, test as baseTest } from '../support';
import { openCardMaker } from '../support/cardMaker';

const INK_DESIGN = { ...TEMPLATES.cake, textMode: 'ink' };

const test = baseTest.extend<{
  clickControl(role: 'button' | 'radio' | 'tab', key: string): Promise<void>;
}>({
  // In some languages a header control has the same label, such as Back and Previous in German.
  clickControl: ({ page, t }, provide) =>
    provide((role, key) =>
      page
        .getByRole(role, { name: t(key), exact: true })
        .last()
        .click(),
    ),
});

test('card maker: layout, background and stickers', async ({
  app,
  clickControl,
  captureScreenshot,
}) => {
  await openCardMaker(app, { senderName: 'Mia' });
  await clickControl('tab', 'cardMaker:tabs.layout');
  await captureScreenshot('card-maker-layout');

  await clickControl('tab', 'cardMaker:tabs.stickers');
  await clickControl('button', 'stickers:names.bow');
  await captureScreenshot('card-maker-stickers');
  await clickControl('button', 'cardMaker:undo');

  await clickControl('tab', 'cardMaker:tabs.background');
  await clickControl('radio', 'backgrounds:clouds');
  await captureScreenshot('card-maker-patterns');
  await clickControl('radio', 'cardMaker:backgroundSections.colors');
  await clickControl('radio', 'backgrounds:butter');
  await captureScreenshot('card-maker-colors');
  await clickControl('radio', 'cardMaker:backgroundSections.paper');
  await clickControl('radio', 'cardMaker:papers.stitched');
  await captureScreenshot('card-maker-paper');
});

test('card maker: text', async ({ app, clickControl, captureScreenshot }) => {
  await openCardMaker(app, { occasion: 'thanks' });
  await clickControl('tab', 'cardMaker:tabs.text');
  for (const section of ['style', 'color', 'size', 'alignment']) {
    await clickControl('radio', `cardMaker:text.sections.${section}`);
    await captureScreenshot(`card-maker-text-${section}`);
  }
});

test('card maker: longest text on a finished card', async ({
  app,
  clickControl,
  captureScreenshot,
}) => {
  await openCardMaker(app, { ...LONG_CARD, occasion: 'other', status: 'finished' });
  await clickControl('tab', 'cardMaker:tabs.layout');
  await clickControl('radio', 'cardMaker:formats.square');
  await captureScreenshot('card-maker-longest-text');
});

test('card maker: sticker limit', async ({ app, clickControl, captureScreenshot }) => {
  await openCardMaker(app, { documents: { design: createStickerDesign(50) } });
  await clickControl('tab', 'cardMaker:tabs.stickers');
  await captureScreenshot('card-maker-sticker-limit');
});

test('card maker: photo', async ({ app, page, t, clickControl, captureScreenshot }) => {
  await openCardMaker(app);
  await clickControl('tab', 'cardMaker:tabs.photo');
  await captureScreenshot('card-maker-photo-empty');
  await app.pickPhoto(
    page.getByRole('button', { name: t('cardMaker:photo.choose') }),
    createConcertPhoto(),
  );
  await clickControl('button', 'cardMaker:crop.zoomIn');
  await captureScreenshot('card-maker-photo-crop');
  await clickControl('button', 'common:done');
  await captureScreenshot('card-maker-photo-frames');
});

test('card maker: missing photo and denied permission', async ({
  app,
  clickControl,
  captureScreenshot,
}) => {
  await openCardMaker(app, { documents: { design: PHOTO_DESIGN } });
  await clickControl('tab', 'cardMaker:tabs.photo');
  await captureScreenshot('card-maker-photo-missing');
  await app.setDevOptions({ photoPermission: 'denied' });
  await captureScreenshot('card-maker-photo-denied');
});

test('card maker: write it out', async ({ app, clickControl, captureScreenshot }) => {
  await openCardMaker(app, { documents: { design: INK_DESIGN, ink: createInk(SHORT_CARD, 15) } });
  await clickControl('tab', 'cardMaker:tabs.text');
  await captureScreenshot('card-maker-ink');
  await clickControl('button', 'common:save');
  await captureScreenshot('card-maker-ink-unwritten');
  await clickControl('button', 'cardMaker:export.keepEditing');

  await clickControl('button', 'cardMaker:text.writeItOut');
  await captureScreenshot('card-maker-write-punctuation');
  await clickControl('button', 'ink:previous');
  await captureScreenshot('card-maker-write-syllable');
  await clickControl('button', 'ink:fill.open');
  await captureScreenshot('card-maker-write-fill');
});

test('card maker: write it out with the longest text', async ({
  app,
  clickControl,
  captureScreenshot,
}) => {
  await openCardMaker(app, {
    ...LONG_CARD,
    documents: { design: INK_DESIGN, ink: createInk(LONG_CARD, 150) },
  });
  await clickControl('tab', 'cardMaker:tabs.text');
  await clickControl('button', 'cardMaker:text.writeItOut');
  await clickControl('button', 'ink:next');
  await captureScreenshot('card-maker-write-longest-text');
});

test('card maker: write it out without Korean', async ({
  app,
  clickControl,
  captureScreenshot,
}) => {
  await openCardMaker(app, createBodyCard(''));
  await clickControl('tab', 'cardMaker:tabs.text');
  await clickControl('button', 'cardMaker:text.writeItOut');
  await captureScreenshot('card-maker-write-empty');
});

test('card maker: saving', async ({ app, page, t, clickControl, captureScreenshot }) => {
  await openCardMaker(
    app,
    {},
    { devOptions: { isCaptureFailing: true, savePermission: 'denied' } },
  );
  await clickControl('button', 'common:save');
  await expect(page.getByText(t('cardMaker:export.failedTitle'))).toBeVisible();
  await captureScreenshot('card-maker-save-failed');

  await app.setDevOptions({ isCaptureFailing: false });
  await app.downloadFile(page.getByRole('button', { name: t('common:retry') }));
  await captureScreenshot('card-maker-save-denied');

  await expect(page.getByText(t('cardMaker:export.saveDenied'))).toBeHidden();
  await app.setDevOptions({ savePermission: 'system' });
  await clickControl('button', 'common:save');
  await expect(page.getByText(t('cardMaker:saved.title'))).toBeVisible();
  await captureScreenshot('card-maker-saved');
});
