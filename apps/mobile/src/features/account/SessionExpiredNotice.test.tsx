import { screen } from '@testing-library/react-native';

import { createSignedInApp } from '../../../test/accounts';
import { createErrorResponse } from '../../../test/InMemoryBackupServer';
import { addCard, renderApp, restartApp } from '../../../test/renderApp';

const NOTICE = /You’ve been signed out/;

async function renderExpiredSession() {
  const app = await createSignedInApp();
  addCard(app, { title: 'For Haneul' });
  app.services.apiTransport.setHandler('GET /cards', () => createErrorResponse('invalid_session'));
  return { app, ...(await renderApp(app)) };
}

it('shows a notice when the session has expired', async () => {
  await renderExpiredSession();

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

it('keeps the cards when the session has expired', async () => {
  await renderExpiredSession();

  expect(screen.getByText('For Haneul')).toBeOnTheScreen();
});

it('leads to the sign-in form', async () => {
  const { user } = await renderExpiredSession();

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

it('keeps the notice across a restart', async () => {
  const { app } = await renderExpiredSession();

  await renderApp(await restartApp(app));

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

it('does not show a dismissed notice again', async () => {
  const { app, user } = await renderExpiredSession();

  await user.press(screen.getByRole('button', { name: 'Not now' }));
  await renderApp(await restartApp(app));

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});
