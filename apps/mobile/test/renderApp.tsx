import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { AppShell } from '../src/bootstrap/AppShell';
import { loadStores, type Stores } from '../src/bootstrap/stores';
import type { CardChanges } from '../src/features/cards/card';
import type { RootStackParameters } from '../src/navigation/types';

export type TestApp = Stores & { services: FakeServices };

/** Loads the stores of an onboarded install. Pass the services of an earlier app to restart it. */
export async function createTestApp(services = createFakeServices()): Promise<TestApp> {
  const stores = await loadStores(services);
  const { consent, setAnalyticsConsent } = stores.settingsStore.getState();
  if (consent.analytics === null) setAnalyticsConsent(false);
  await stores.persistence.flushWrites();
  return { ...stores, services };
}

/** Stores a card with the given fields and returns its id. */
export function addCard(app: TestApp, fields: CardChanges = {}) {
  const cardId = app.cards.createDraft({ sourceLang: 'en', senderName: '' });
  app.cards.updateCard(cardId, fields);
  return cardId;
}

/** Lets pending promises, such as storage reads and fake requests, settle. */
export async function flushPromises() {
  await act(async () => {});
}

/** Renders the whole app on Home, or on routeName with Home under it. */
export async function renderApp(
  app: TestApp,
  routeName?: keyof RootStackParameters,
  params?: object,
) {
  const routes = routeName ? [{ name: 'Home' }, { name: routeName, params }] : [{ name: 'Home' }];
  render(<AppShell stores={app} initialNavigationState={{ routes }} />);
  await flushPromises();
  return { user: userEvent.setup() };
}

/** Unmounts app and loads a new one from its storage. */
export async function restartApp(app: TestApp) {
  await flushPromises();
  screen.unmount();
  return createTestApp(app.services);
}
