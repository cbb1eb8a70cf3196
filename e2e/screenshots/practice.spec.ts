import { expect } from '../support';
import { createPracticeCard, createReviewRecords, test } from '../support/handwriting';

const LETTER = {
  recipient: '하늘',
  koreanText: '생일 진심으로 축하드려요!\n좋은 음악 들려주셔서 항상 감사해요.',
  senderName: 'Mia',
};

test('mode choice, watch and trace', async ({ app, page, t, handwriting, captureScreenshot }) => {
  await app.open({ cards: [createPracticeCard(LETTER)] });
  await handwriting.openCard();
  await handwriting.expectMessage('practice:overview.title');
  await captureScreenshot('practice-modes');

  await page.getByRole('radio', { name: t('practice:modes.whole') }).click();
  await handwriting.pressButton('practice:overview.start');
  await expect(handwriting.canvas).toBeVisible();
  await expect(page.getByTestId('stroke-animation')).toBeHidden();
  await captureScreenshot('practice-watch');

  await handwriting.selectBlankStage();
  await captureScreenshot('practice-blank');
  await handwriting.writeFromMemory('하');
  await captureScreenshot('practice-syllable-completed');

  await handwriting.pressButton('practice:actions.next');
  await handwriting.pressButton('practice:actions.trace');
  await handwriting.writeStrokes('늘', 0, 2);
  await captureScreenshot('practice-trace');

  await handwriting.writeReversedStroke('늘', 2);
  await captureScreenshot('practice-trace-failed');

  await handwriting.pressButton('practice:progress', { completed: 1, total: 28 });
  await captureScreenshot('practice-syllables');
});

test('hint and partial summary', async ({ app, handwriting, captureScreenshot }) => {
  await app.open({ cards: [createPracticeCard({ koreanText: '꽃길' })] });
  await handwriting.openCard();
  await handwriting.pressButton('practice:overview.start');
  await handwriting.selectBlankStage();
  for (let missCount = 0; missCount < 2; missCount += 1) {
    await handwriting.writeReversedStroke('꽃');
    await handwriting.pressButton('practice:actions.retry');
  }
  await handwriting.writeStrokes('꽃', 0, 3);
  await handwriting.writeReversedStroke('꽃', 3);
  await captureScreenshot('practice-third-miss');

  await handwriting.pressButton('practice:actions.hint');
  await handwriting.writeStrokes('꽃', 0, 3);
  await captureScreenshot('practice-hint');

  await handwriting.pressButton('practice:actions.defer');
  await handwriting.selectBlankStage();
  await handwriting.writeFromMemory('길');
  await handwriting.pressButton('practice:actions.next');
  await captureScreenshot('practice-summary-partial');
});

test('known letters and completion', async ({ app, handwriting, captureScreenshot }) => {
  await app.open({
    cards: [createPracticeCard({ koreanText: '고마워!' })],
    records: createReviewRecords('ㄱㅗㅁㅏㅇㅝ'),
    devOptions: { isKoreanVoiceMissing: true },
  });
  await handwriting.openCard();
  await handwriting.expectMessage('practice:overview.allLettersKnown');
  await captureScreenshot('practice-modes-all-known');

  await handwriting.pressButton('practice:overview.start');
  await handwriting.pressButton('common:listen', { text: '고' });
  await captureScreenshot('practice-voice-missing');
  for (const syllable of '고마워') {
    await handwriting.selectBlankStage();
    await handwriting.writeFromMemory(syllable);
    await handwriting.pressButton('practice:actions.next');
  }
  await captureScreenshot('practice-summary-completed');
});

test('dense syllable in a long word', async ({ app, page, t, handwriting, captureScreenshot }) => {
  await app.open({
    cards: [createPracticeCard({ koreanText: 'Superstar뷁생일진심으로축하드려요!' })],
  });
  await handwriting.openCard();
  await page.getByRole('radio', { name: t('practice:modes.whole') }).click();
  await handwriting.pressButton('practice:overview.start');
  await captureScreenshot('practice-dense-animation');
  await expect(page.getByTestId('stroke-animation')).toBeHidden();
  await captureScreenshot('practice-dense-watch');
});

test('message without Hangul', async ({ app, handwriting, captureScreenshot }) => {
  await app.open({ cards: [createPracticeCard({ koreanText: 'I love you!' })] });
  await handwriting.openCard();
  await handwriting.expectMessage('practice:summary.empty.title');
  await captureScreenshot('practice-empty');
});
