import { createCard, test } from '../support';
import { swipeRow } from '../support/swipe';

const DAY_MS = 24 * 60 * 60 * 1000;

function createSampleCards() {
  const getPastTime = (dayCount) => new Date(Date.now() - dayCount * DAY_MS).toISOString();
  return [
    createCard({
      recipient: '하늘',
      senderName: 'Mia',
      koreanText: '생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 항상 감사해요.\n늘 건강하세요.',
      status: 'finished',
      reachedStep: 'decorate',
    }),
    createCard({
      occasion: 'concert',
      recipient: '도윤',
      koreanText: '오늘 무대 정말 최고였어요!\n또 만나요.',
      status: 'practised',
      reachedStep: 'practise',
      updatedAt: getPastTime(3),
    }),
    createCard({
      occasion: 'comeback',
      recipient: '새봄',
      koreanText: '컴백 축하드려요!\n많이 기다렸어요.',
      status: 'translated',
      reachedStep: 'translate',
      updatedAt: getPastTime(7),
    }),
    createCard({ occasion: 'thanks', sourceText: 'Thank you', updatedAt: getPastTime(400) }),
  ];
}

test('onboarding', async ({ app, page, t, captureScreenshot }) => {
  await app.openFresh();
  await captureScreenshot('onboarding-language');

  await page.getByLabel(t('settings:searchLanguages')).fill('zzz');
  await captureScreenshot('onboarding-language-no-match');

  await page.getByRole('button', { name: t('common:continue') }).click();
  await captureScreenshot('onboarding-consent');
});

test('home without cards, and settings', async ({ app, page, t, captureScreenshot }) => {
  await app.open();
  await captureScreenshot('home-empty');

  await page.getByRole('button', { name: t('settings:title'), exact: true }).click();
  await captureScreenshot('settings');

  await page.getByRole('button', { name: t('settings:appLanguage') }).click();
  await captureScreenshot('settings-language');
});

test('home with cards', async ({ app, page, t, language, captureScreenshot }) => {
  await app.open({ cards: createSampleCards() });
  const row = page.getByRole('button', {
    name: t('cards:titlesWithRecipient.birthday', { recipient: '하늘' }),
  });
  await captureScreenshot('home');

  await swipeRow(row, language);
  await page.getByText(t('home:deleteTitle')).waitFor();
  await captureScreenshot('home-delete');

  await page.getByRole('button', { name: t('common:cancel') }).click();
  await row.click({ delay: 800 });
  await captureScreenshot('home-card-options');

  await page.getByRole('button', { name: t('common:delete') }).click();
  await captureScreenshot('home-card-options-delete');
});

test('home with the longest title and storage faults', async ({
  app,
  page,
  t,
  captureScreenshot,
}) => {
  const recipient = 'Wolfeschlegelsteinhausenbergerdorff 하늘하늘';
  await app.open({
    cards: [createCard({ recipient })],
    records: { 'card:corrupt': '{' },
    devOptions: { isStorageFull: true },
  });
  await page.getByText(t('common:saveFailed')).waitFor();
  await captureScreenshot('home-storage-faults');
});

test('a launch with unreadable storage', async ({ app, page, t, captureScreenshot }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('card:')) throw new Error(`Simulated read failure: key=${key}`);
      return getItem.call(this, key);
    };
  });
  await app.open({ cards: [createCard()] });
  await page.getByText(t('common:crash.title')).waitFor();
  await captureScreenshot('crash');
});
