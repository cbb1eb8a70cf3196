import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeTranslationApi } from './FakeTranslationApi';
import { addCard, createTestApp, renderApp, type TestApp } from './renderApp';
import type { CardChanges } from '../src/features/cards/card';

const SOURCE_TEXT = 'Happy birthday, thank you for your music';

/** Loads an app that has one card with SOURCE_TEXT and knows that usedCount translations are used. */
export async function createTranslationApp({
  usedCount = 0,
  ...cardFields
}: CardChanges & { usedCount?: number } = {}) {
  const app = await createTestApp();
  const server = new FakeTranslationApi(app.services);
  server.usedCount = usedCount;
  await app.quotaStore.getState().refreshQuota();
  const cardId = addCard(app, { sourceText: SOURCE_TEXT, ...cardFields });
  return { app, server, cardId };
}

export async function renderWriteScreen(options?: Parameters<typeof createTranslationApp>[0]) {
  const context = await createTranslationApp(options);
  await renderApp(context.app, 'Write', { cardId: context.cardId });
  return context;
}

/** Runs action, then lets the requests and writes that it started settle. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

/** Sets the clock to now and brings the app to the foreground. */
export function resumeAppAt({ services }: TestApp, now: Date) {
  services.clock.setNow(now);
  return runAndSettle(() => services.system.setForeground(true));
}
