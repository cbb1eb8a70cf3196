import { act, fireEvent, screen } from '@testing-library/react-native';

import { drawCharacter, drawStroke } from './drawStroke';
import { addCard, createTestApp, flushPromises, renderApp, type TestApp } from './renderApp';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { RESULT_PAUSE_MS } from '../src/features/practice/useLesson';
import { createReviewItem, getReviewKey, type ReviewItem } from '../src/features/review/reviewItem';
import { getGuideStrokes } from '../src/hangul';

/** Fakes the timers, except those that deliver gesture callbacks and configuration. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'setImmediate', 'clearImmediate'] });
}

/** Loads an app whose review queue has one item per jamo of jamoText. */
export async function createAppWithQueue(jamoText: string, fields: Partial<ReviewItem> = {}) {
  const services = createFakeServices();
  for (const jamo of jamoText) {
    const item = { ...createReviewItem(jamo, services.clock.getNow()), ...fields };
    await services.keyValueStorage.setItem(getReviewKey(jamo), JSON.stringify(item));
  }
  return createTestApp(services);
}

/** Renders Practice for a new translated card. */
export async function renderPractice(koreanText: string, existingApp?: TestApp) {
  const app = existingApp ?? (await createTestApp());
  const cardId = addCard(app, { koreanText, status: 'translated', reachedStep: 'practise' });
  await renderApp(app, 'Practice', { cardId });
  return { app, cardId };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

export async function drawReversedStroke(character: string) {
  await drawStroke(getGuideStrokes(character)[0].points.toReversed());
}

/** Writes character and waits until its result has been shown. Requires installFakeTimers. */
export async function passAttempt(character: string) {
  await drawCharacter(character);
  await act(async () => jest.advanceTimersByTime(RESULT_PAUSE_MS));
}

/** Jumps to the blank canvas and passes it twice. Requires installFakeTimers. */
export async function completeLesson(character: string) {
  await pressControl(/From memory/, 'tab');
  await passAttempt(character);
  await passAttempt(character);
}
