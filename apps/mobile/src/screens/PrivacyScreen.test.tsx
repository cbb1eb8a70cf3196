import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createTestApp, flushPromises, renderApp } from '../../test/renderApp';

it('says that messages go to a translation service', async () => {
  await renderApp(await createTestApp(), 'Privacy');

  expect(screen.getByText(/go through our server to a translation service/)).toBeOnTheScreen();
});

it('says how long a translation is kept', async () => {
  await renderApp(await createTestApp(), 'Privacy');

  expect(screen.getByText('Kept for 24 hours')).toBeOnTheScreen();
});

it('opens during onboarding, before consent is chosen', async () => {
  const user = userEvent.setup();
  render(<App services={createFakeServices()} />);
  await flushPromises();
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  await user.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(screen.getByRole('heading', { name: 'Usage analytics' })).toBeOnTheScreen();
});
