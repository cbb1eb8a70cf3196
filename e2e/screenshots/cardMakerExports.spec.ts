import path from 'node:path';

import { CARD_FORMATS } from '../../apps/mobile/src/features/card-maker/design/formats';
import { TEMPLATES } from '../../apps/mobile/src/features/card-maker/design/templates';
import {
  createInk,
  LONG_CARD,
  PHOTO_DESIGN,
  PHOTO_FILE_NAME,
  SHORT_CARD,
} from '../../apps/mobile/test/cardMakerFixtures';
import { createConcertPhoto } from '../../apps/mobile/test/createConcertPhoto';
import { type AppInstall, type SeedCard, test } from '../support';
import { openCardMaker } from '../support/cardMaker';
import { OUTPUT_DIRECTORY } from '../support/environment';

test.slow();

async function openLayoutTab(app: AppInstall, fields: Partial<SeedCard>) {
  await openCardMaker(app, fields);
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
    await openLayoutTab(app, { documents });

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
