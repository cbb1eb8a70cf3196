import { expect, type Locator, type Page } from '@playwright/test';

import { test as baseTest, type Translate } from './fixtures';
import { createCard, type SeedCard } from './seed';
import { drawStrokes } from './strokes';
import {
  createReviewItem,
  getReviewKey,
  type ReviewItem,
} from '../../apps/mobile/src/features/review/reviewItem';
import { getGuideStrokes } from '../../apps/mobile/src/hangul/guide';

const PRACTICE_CARD_TITLE = 'Haneul';

/** Returns a translated card that opens at Practice. */
export function createPracticeCard(fields: Partial<SeedCard>): SeedCard {
  return createCard({
    title: PRACTICE_CARD_TITLE,
    status: 'translated',
    reachedStep: 'practise',
    ...fields,
  });
}

/** Returns the records of one review item per jamo of jamoText. They are due unless fields says otherwise. */
export function createReviewRecords(jamoText: string, fields: Partial<ReviewItem> = {}) {
  return Object.fromEntries(
    [...jamoText].map((jamo, index) => [
      getReviewKey(jamo),
      { ...createReviewItem(jamo, new Date(index)), ...fields },
    ]),
  );
}

/** Writes on the canvas of Practice or Review with the pointer. */
class HandwritingPage {
  readonly canvas: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {
    this.canvas = page.getByRole('img', { name: t('practice:canvas') });
  }

  async pressButton(key: string, values?: Record<string, unknown>) {
    await this.page.getByRole('button', { name: this.t(key, values), exact: true }).click();
  }

  async expectMessage(key: string, values?: Record<string, unknown>) {
    await expect(this.page.getByText(this.t(key, values), { exact: true })).toBeVisible();
  }

  async openCard() {
    await this.page.getByRole('button', { name: PRACTICE_CARD_TITLE }).first().click();
  }

  async openReview() {
    await this.page.getByRole('button', { name: this.t('review:title') }).click();
  }

  async selectBlankStage() {
    const name = this.t('practice:stages.blank', { passed: 0, required: 2 });
    await this.page.getByRole('tab', { name }).click();
  }

  /** Writes the guide strokes of character from startIndex up to, but not including, endIndex. */
  async writeStrokes(character: string, startIndex = 0, endIndex?: number) {
    const strokes = getGuideStrokes(character).slice(startIndex, endIndex);
    await drawStrokes(
      this.canvas,
      strokes.map(({ points }) => points),
    );
  }

  async writeReversedStroke(character: string, strokeIndex = 0) {
    await drawStrokes(this.canvas, [getGuideStrokes(character)[strokeIndex].points.toReversed()]);
  }

  /** Writes character twice on the blank canvas. */
  async writeFromMemory(character: string) {
    await this.expectMessage('practice:prompts.blankStart');
    await this.writeStrokes(character);
    await this.expectMessage('practice:prompts.blankRepeat');
    await this.writeStrokes(character);
    await this.expectMessage('practice:prompts.completed');
  }
}

export const test = baseTest.extend<{ handwriting: HandwritingPage }>({
  handwriting: ({ page, t }, provide) => provide(new HandwritingPage(page, t)),
});
