import { createCard, expect, test } from '../support';

const SOURCE_TEXT =
  'Happy birthday! Thank you for always sharing your wonderful music. Stay healthy.';

test('write: a new card and its sheets', async ({ app, page, t, captureScreenshot }) => {
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open();
  await clickButton(t('home:newCard'));
  await captureScreenshot('write-empty');

  await page.getByLabel(t('write:recipient'), { exact: true }).fill('하늘');
  await clickButton(t('write:addressTermLabel', { term: t('write:addressTerms.nim.name') }));
  await captureScreenshot('write-address-terms');
  await clickButton(t('common:close'));

  await clickButton(t('write:phraseIdeas'));
  await captureScreenshot('write-phrase-ideas');
  await clickButton(t('phrases:birthday-wishes'));
  await expect(page.getByRole('button', { name: t('write:usePhraseKorean') })).toBeVisible();
  await captureScreenshot('write-phrases-only');

  await page.getByLabel(t('write:message'), { exact: true }).fill(SOURCE_TEXT);
  await captureScreenshot('write-filled');

  await clickButton(t('write:ownKorean'));
  await captureScreenshot('write-own-korean');
  await page.getByLabel(t('translation:editor.label'), { exact: true }).fill('saranghaeyo');
  await clickButton(t('common:save'));
  await clickButton(t('common:close'));
  await captureScreenshot('write-own-korean-discard');
});

test('write: text over the limits', async ({ app, page, t, captureScreenshot }) => {
  const card = createCard({
    title: 'Sample',
    recipient: 'Haneul '.repeat(7),
    sourceText: `${SOURCE_TEXT} `.repeat(7),
  });
  await app.open({ cards: [card] });
  await page.getByText('Sample').click();
  await expect(page.getByText(t('common:tooLong', { count: 8 }))).toBeVisible();
  await captureScreenshot('write-long-name');

  await page.getByLabel(t('write:signature'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreenshot('write-long-message');
});

test('write: a right-to-left message', async ({ app, page, t, captureScreenshot }) => {
  await app.open({ cards: [createCard({ title: 'Sample', sourceLang: 'ar', recipient: '하늘' })] });
  await page.getByText('Sample').click();
  await page.getByRole('button', { name: t('write:phraseIdeas'), exact: true }).click();
  await captureScreenshot('write-rtl-phrase-ideas');

  await page.getByLabel('생일 진심으로 축하드려요!').click();
  await page.getByRole('button', { name: t('write:usePhraseKorean') }).click();
  await expect(page.getByText(t('translation:tone.polite'))).toBeVisible();
  await captureScreenshot('translation-rtl-gloss');

  await page.getByRole('button', { name: t('common:back'), exact: true }).click();
  await page
    .getByLabel(t('write:message'), { exact: true })
    .fill('عيد ميلاد سعيد! شكرًا على موسيقاك.');
  await page.getByText(t('write:messageChanged')).scrollIntoViewIfNeeded();
  await captureScreenshot('write-rtl-changed-message');
});
