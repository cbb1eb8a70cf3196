import { act, screen } from '@testing-library/react-native';

import { createTestApp, renderApp, restartApp } from '../../test/renderApp';

afterEach(() => jest.useRealTimers());

async function turnConsentOn() {
  const app = await createTestApp();
  const { user } = await renderApp(app);
  await user.press(screen.getByRole('button', { name: 'Consent settings' }));
  app.services.clock.setNow(new Date(2026, 4, 1, 15, 30));
  await user.press(screen.getByRole('switch', { name: 'Share usage analytics', checked: false }));
  return app;
}

it('saves a change at once', async () => {
  const app = await turnConsentOn();

  await renderApp(await restartApp(app), 'Consent');

  expect(screen.getByRole('switch', { name: 'Share usage analytics' })).toBeChecked();
});

it('shows the date of the last change', async () => {
  await turnConsentOn();

  expect(screen.getByText(/Last changed May 1, 2026.*3:30/)).toBeOnTheScreen();
});

it('reports the next launch within 30 seconds once consent is on', async () => {
  const app = await restartApp(await turnConsentOn());
  jest.useFakeTimers();
  await renderApp(app);

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  const [{ body }] = app.services.apiTransport.getRequests('POST /events');
  expect(body).toMatchObject({ events: [{ name: 'app_opened' }] });
});
