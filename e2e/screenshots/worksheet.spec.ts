import { getSampleMessage } from '../../apps/mobile/src/features/worksheet/testing/samples';
import { createCard, expect, type SeedCard, test as baseTest } from '../support';

const LONG_PRESS_MS = 1000;
const KOREAN_TEXT =
  '생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 항상 감사해요.\n늘 건강하세요.';

type OpenScreen = (
  screen: 'options' | 'copy' | 'print',
  fields?: Partial<SeedCard>,
) => Promise<void>;

const test = baseTest.extend<{ openScreen: OpenScreen }>({
  openScreen: ({ app, page, t }, provide) =>
    provide(async (screen, fields) => {
      const card = createCard({
        recipient: '하늘',
        senderName: 'Mia',
        koreanText: KOREAN_TEXT,
        ...fields,
      });
      await app.open({ cards: [card] });
      await page.getByRole('button', { name: '하늘' }).click({ delay: LONG_PRESS_MS });
      if (screen === 'options') return;
      await page.getByRole('button', { name: t(`worksheet:${screen}.summary`) }).click();
    }),
});

test('paper options', async ({ openScreen, page, t, captureScreenshot }) => {
  await openScreen('options');
  await expect(page.getByText(t('worksheet:copy.summary'))).toBeVisible();
  await captureScreenshot('paper-options');
});

test('copy mode', async ({ openScreen, page, t, captureScreenshot }) => {
  await openScreen('copy');
  await expect(page.getByText(t('worksheet:copy.hints.start'))).toBeVisible();
  await captureScreenshot('copy-first-word');

  await page.getByRole('tab', { name: '축하드려요!' }).click();
  await captureScreenshot('copy-word');

  await page
    .getByRole('button', { name: t('worksheet:copy.playStrokes', { character: '축' }) })
    .click();
  await captureScreenshot('copy-playing');

  await page.getByRole('tab', { name: '늘', exact: true }).click();
  await page.getByRole('button', { name: t('worksheet:copy.moveNext.right') }).click();
  await captureScreenshot('copy-next-on-right');

  await page.getByRole('tab', { name: '드림' }).click();
  await page.getByRole('button', { name: t('worksheet:copy.finish'), exact: true }).click();
  await expect(page.getByText(t('worksheet:copy.finishedTitle'))).toBeVisible();
  await captureScreenshot('copy-finished');
});

test('copy mode with long words', async ({ openScreen, page, t, captureScreenshot }) => {
  await openScreen('copy', {
    koreanText: '언제나좋은노래들려주셔서정말감사해요',
    senderName: 'Maximiliane-Alexandra',
  });
  await page.getByRole('tab', { name: '감사해요' }).click();
  await expect(page.getByText(t('worksheet:copy.hints.none'))).toBeVisible();
  await captureScreenshot('copy-long-word');

  await page.getByRole('tab', { name: 'Maximiliane' }).click();
  await captureScreenshot('copy-latin-name');
});

test('print', async ({ openScreen, page, t, captureScreenshot }) => {
  await openScreen('print');
  const firstPage = page.getByRole('img', { name: t('worksheet:print.pagePreview', { page: 1 }) });
  for (const sheetType of ['practice', 'tracing', 'card']) {
    await page
      .getByRole('tab', { name: t(`worksheet:sheets.${sheetType}.tab`), exact: true })
      .click();
    await expect(firstPage).toBeVisible();
    await captureScreenshot(`print-${sheetType}`);
  }
});

test('print of the longest message on US Letter', async ({
  openScreen,
  page,
  t,
  captureScreenshot,
}) => {
  await openScreen('print', { occasion: 'concert', koreanText: getSampleMessage(300) });
  await page.getByRole('tab', { name: t('worksheet:sheets.tracing.tab'), exact: true }).click();
  await page.getByRole('button', { name: t('worksheet:paper.names.a4') }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreenshot('print-paper-size');

  await page.getByRole('radio', { name: t('worksheet:paper.names.letter') }).click();
  await captureScreenshot('print-longest');
});

test('print failures', async ({ openScreen, app, page, t, captureScreenshot }) => {
  await openScreen('print');
  await app.setDevOptions({ isCaptureFailing: true });
  await page.getByRole('tab', { name: t('worksheet:sheets.card.tab'), exact: true }).click();
  await expect(page.getByText(t('worksheet:print.cardFailureTitle'))).toBeVisible();
  await captureScreenshot('print-card-error');

  await app.setDevOptions({ isCaptureFailing: false });
  await page.getByRole('tab', { name: t('worksheet:sheets.tracing.tab'), exact: true }).click();
  // The preview's createPdf fails without an object URL.
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated failure: URL.createObjectURL');
    };
  });
  await page.getByRole('button', { name: t('worksheet:print.sharePdf') }).click();
  await expect(page.getByText(t('worksheet:print.failures.share'))).toBeVisible();
  await captureScreenshot('print-error');
});

test('print without a syllable', async ({ openScreen, page, t, captureScreenshot }) => {
  await openScreen('print', { title: '하늘', recipient: '', senderName: '', koreanText: 'Hello!' });
  await expect(page.getByText(t('worksheet:noKorean.title'))).toBeVisible();
  await captureScreenshot('print-empty');
});
