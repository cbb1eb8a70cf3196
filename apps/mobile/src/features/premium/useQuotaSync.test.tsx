import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { createTranslationApp, runAndSettle } from '../../../test/translationApp';

const SESSION = { token: 'token', user: { id: 'user-1', email: 'fan@example.com' } };

it.each([
  ['foreground', (app) => app.services.system.setForeground(true)],
  ['reconnection', (app) => app.services.network.setOnline(true)],
  ['sign-in', (app) => app.sessionStore.getState().setSession(SESSION)],
])('refetches the quota on %s', async (_name, triggerEvent) => {
  const { app, server } = await createTranslationApp();
  await renderApp(app);
  await runAndSettle(() => {});
  server.usedCount = 2;

  await runAndSettle(() => triggerEvent(app));

  expect(await screen.findByText('3 of 5 left')).toBeOnTheScreen();
});
