import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from './App';
import { createFakeServices } from './dev/fakes/createFakeServices';
import { flushPromises } from './test/renderApp';

async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await flushPromises();
  return { services, user: userEvent.setup() };
}

it("preselects the phone's language on first launch", async () => {
  const services = createFakeServices();
  services.system.setLanguageTags(['ko-KR', 'pt-PT']);

  await launchApp(services);

  expect(screen.getByRole('radio', { name: 'Português (Brasil)' })).toBeChecked();
});

it('filters the languages by the search text', async () => {
  const { user } = await launchApp();

  await user.type(screen.getByLabelText('Search languages'), 'thai');

  expect(screen.getByRole('radio')).toHaveAccessibleName('ไทย');
});

it.each([
  ['Allow', true],
  ['Don’t allow', false],
])('stores the consent choice %s', async (label, expected) => {
  const { services, user } = await launchApp();

  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await user.press(screen.getByRole('button', { name: label }));

  expect(JSON.parse(services.keyValueStorage.items.get('consent')).analytics).toBe(expected);
});

it('skips onboarding on the second launch', async () => {
  const { services, user } = await launchApp();
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await user.press(screen.getByRole('button', { name: 'Don’t allow' }));
  screen.unmount();

  await launchApp(services);

  expect(screen.getByRole('button', { name: 'New card' })).toBeOnTheScreen();
});

it('hides the splash screen after loading', async () => {
  const { services } = await launchApp();

  expect(services.system.isSplashScreenHidden).toBe(true);
});

it('starts on Retry after storage failed to open', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.keyValueStorage, 'getItemsByPrefix')
    .mockRejectedValueOnce(new Error('Database is locked'));
  const { user } = await launchApp(services);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Which language do you write in?')).toBeOnTheScreen();
});
