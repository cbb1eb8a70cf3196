import type { BrowserContext } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type AppInstall, createCard, expect, type SeedCard, test } from './support';
import { OUTPUT_DIRECTORY } from './support/environment';
import { createSampleSheetHtml, VECTOR_SHEET_TYPES } from './support/sampleSheets';
import { getDefaultDesign } from '../apps/mobile/src/features/card-maker/design/templates';
import { PAPER_IDS } from '../apps/mobile/src/features/worksheet/sheets/paper';
import { getSampleMessage } from '../apps/mobile/src/features/worksheet/testing/samples';

const LONG_PRESS_MS = 1000;

function createLetterCard(fields: Partial<SeedCard> = {}) {
  return createCard({
    recipient: '하늘',
    senderName: 'Mia',
    koreanText: getSampleMessage(20),
    ...fields,
  });
}

async function openPaperOption({ page }: AppInstall, name: string) {
  await page.getByRole('button', { name: 'card for 하늘' }).click({ delay: LONG_PRESS_MS });
  await page.getByRole('button', { name }).click();
}

/** Returns the HTML that a phone would convert to a PDF. */
async function shareSheet(app: AppInstall, tabName: string) {
  await app.page.getByRole('tab', { name: tabName }).click();
  const download = await app.downloadFile(app.page.getByRole('button', { name: 'Share PDF' }));
  return readFile(await download.path(), 'utf8');
}

async function openHtml(context: BrowserContext, html: string) {
  const page = await context.newPage();
  await page.setContent(html);
  return page;
}

/** Writes output/sheets/<name>.pdf and returns its page count. */
async function writePdf(context: BrowserContext, html: string, name: string) {
  const page = await openHtml(context, html);
  const pdfPath = path.join(OUTPUT_DIRECTORY, 'sheets', `${name.toLowerCase()}.pdf`);
  const pdf = await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('resumes copy mode at the same word after a restart', async ({ app, page }) => {
  await app.open({ cards: [createLetterCard()], isOnline: false });
  await openPaperOption(app, 'Copy by hand');
  await page.getByRole('button', { name: 'Next', exact: true }).click();

  await app.restart();
  await openPaperOption(app, 'Copy by hand');

  await expect(page.getByRole('tab', { selected: true })).toHaveText('님께');
});

test('scrolls the strip of a long message to the saved word', async ({ app, page }) => {
  const files = { 'copy-position.json': JSON.stringify({ stepIndex: 70, text: '응원할게요.' }) };
  await app.open({ cards: [createLetterCard({ koreanText: getSampleMessage(300), files })] });

  await openPaperOption(app, 'Copy by hand');

  await expect(page.getByRole('tab', { name: '응원할게요.' })).toBeInViewport({ ratio: 0.9 });
});

test('plays the strokes of a syllable and then numbers them again', async ({ app, page }) => {
  await app.open({ cards: [createLetterCard()] });
  await openPaperOption(app, 'Copy by hand');
  const syllable = page.getByRole('button', { name: 'Play the strokes of 하' });

  await syllable.click();

  await expect(syllable.locator('canvas')).toBeVisible();
  await expect(syllable).toHaveText('12345');
});

test('moves Next to the right of Previous', async ({ app, page }) => {
  await app.open({ cards: [createLetterCard()] });
  await openPaperOption(app, 'Copy by hand');

  await page.getByRole('button', { name: 'Move the Next button to the right' }).click();

  const nextBox = await page.getByRole('button', { name: 'Next', exact: true }).boundingBox();
  const previousBox = await page.getByRole('button', { name: 'Previous' }).boundingBox();
  expect(nextBox!.x).toBeGreaterThan(previousBox!.x);
});

test('renders only the preview pages near the visible one', async ({ app, page }) => {
  await app.open({ cards: [createLetterCard({ koreanText: getSampleMessage(300) })] });
  await openPaperOption(app, 'Print');

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByRole('img', { name: 'Preview of page 2' })).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('img', { name: 'Preview of page 6' })).toHaveCount(0);
});

test('previews and prints a name with markup as typed', async ({ app, page, context }) => {
  const senderName = '<b>A&B</b>';
  await app.open({ cards: [createLetterCard({ senderName })] });
  await openPaperOption(app, 'Print');

  const printedPage = await openHtml(context, await shareSheet(app, 'Letter'));

  await expect(page.getByRole('img', { name: 'Preview of page 1' })).toContainText(senderName);
  await expect(printedPage.getByText(senderName)).toBeVisible();
});

test('prints a photocard at 55 × 85 mm', async ({ app, context }) => {
  const design = { ...getDefaultDesign('birthday'), format: 'photocard' };
  await app.open({ cards: [createLetterCard({ documents: { design } })] });
  await openPaperOption(app, 'Print');

  const html = await shareSheet(app, 'Card');
  await writePdf(context, html, 'photocard');

  const box = await (await openHtml(context, html)).locator('image').boundingBox();
  const millimetersPerPixel = 25.4 / 96;
  expect(box!.width * millimetersPerPixel).toBeCloseTo(55, 1);
  expect(box!.height * millimetersPerPixel).toBeCloseTo(85, 1);
});

for (const paperId of PAPER_IDS) {
  for (const characterCount of [20, 300]) {
    test(`prints one ${paperId} page per SVG for ${characterCount} characters, offline`, async ({
      app,
      context,
    }) => {
      const card = createLetterCard({ koreanText: getSampleMessage(characterCount) });
      await app.open({
        cards: [card],
        records: { paperId: JSON.stringify(paperId) },
        isOnline: false,
      });
      await openPaperOption(app, 'Print');

      for (const tabName of ['Practice', 'Letter', 'Card']) {
        const html = await shareSheet(app, tabName);
        const pageCount = await writePdf(context, html, `${paperId}-${characterCount}-${tabName}`);

        expect(pageCount, tabName).toBe(html.split('<svg').length - 1);
      }
    });
  }
}

for (const sheetType of VECTOR_SHEET_TYPES) {
  test(`grows the ${sheetType} PDF at most linearly`, async ({ page }) => {
    async function measurePdfSize(characterCount: number) {
      await page.setContent(createSampleSheetHtml(sheetType, characterCount));
      return (await page.pdf({ preferCSSPageSize: true })).length;
    }

    const baseSize = await measurePdfSize(30);

    expect(await measurePdfSize(150)).toBeLessThanOrEqual(5 * baseSize);
    expect(await measurePdfSize(300)).toBeLessThanOrEqual(10 * baseSize);
  });
}
