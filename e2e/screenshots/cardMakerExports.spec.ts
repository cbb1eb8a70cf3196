import path from 'node:path';

import { CARD_FORMATS } from '../../apps/mobile/src/features/card-maker/design/formats';
import { TEMPLATES } from '../../apps/mobile/src/features/card-maker/design/templates';
import {
  createCardWithCells,
  createInk,
  LONG_CARD,
  PHOTO_DESIGN,
  PHOTO_FILE_NAME,
  SHORT_CARD,
} from '../../apps/mobile/test/cardMakerFixtures';
import { createConcertPhoto } from '../../apps/mobile/test/createConcertPhoto';
import { type AppInstall, createCard, expect, type SeedCard, test } from '../support';
import { OUTPUT_DIRECTORY } from '../support/environment';

test.beforeEach(() => {
  test.skip(test.info().project.name !== 'phone', 'An export does not depend on the screen size');
  test.slow();
});

async function openLayoutTab(app: AppInstall, fields: Partial<SeedCard>) {
  await app.open({ cards: [createCard(fields)] });
  await app.page.getByText(SHORT_CARD.title).click();
  await app.page.getByRole('tab', { name: 'Layout' }).click();
}

/** Writes output/cards/<name>.png. */
async function exportCard(app: AppInstall, name: string) {
  const download = await app.downloadFile(app.page.getByRole('button', { name: 'Share' }));
  await download.saveAs(path.join(OUTPUT_DIRECTORY, 'cards', `${name}.png`));
}

for (const textMode of ['font', 'ink']) {
  test(`card exports: every template in ${textMode} mode`, async ({ app, page, t }) => {
    const documents = { design: { ...TEMPLATES.cake, textMode }, ink: createInk(SHORT_CARD) };
    await openLayoutTab(app, { ...SHORT_CARD, documents });

    for (const templateId of Object.keys(TEMPLATES)) {
      await page.getByRole('button', { name: t(`cardMaker:templates.${templateId}`) }).click();
      await exportCard(app, `template-${textMode}-${templateId}`);
    }
  });

  test(`card exports: the longest letter in every format in ${textMode} mode`, async ({
    app,
    page,
    t,
  }) => {
    const card = { ...LONG_CARD, senderName: 'نور الهدى 💜' };
    const documents = { design: { ...PHOTO_DESIGN, textMode }, ink: createInk(card) };
    const files = { [PHOTO_FILE_NAME]: createConcertPhoto() };
    await openLayoutTab(app, { ...card, documents, files });

    for (const format of CARD_FORMATS) {
      await page.getByRole('radio', { name: t(`cardMaker:formats.${format}`) }).click();
      await exportCard(app, `longest-${textMode}-${format}`);
    }
  });
}

test('card exports: 300 ink cells take at most 10 times as long as 30', async ({
  createInstall,
}) => {
  async function measureExport(cellCount: number) {
    const app = await createInstall();
    const card = createCardWithCells(cellCount);
    const documents = { design: { ...TEMPLATES.cake, textMode: 'ink' }, ink: createInk(card) };
    await openLayoutTab(app, { ...card, documents });
    const durationsMs = [];
    for (let run = 0; run < 5; run += 1) {
      const startMs = performance.now();
      await exportCard(app, `cells-${cellCount}`);
      durationsMs.push(performance.now() - startMs);
    }
    return Math.round(Math.min(...durationsMs));
  }

  const shortMs = await measureExport(30);
  const longMs = await measureExport(300);

  console.log(`Fastest of 5 exports: 30 cells ${shortMs} ms, 300 cells ${longMs} ms`);
  expect(longMs).toBeLessThanOrEqual(10 * shortMs);
});
