import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { signIn } from '../../../test/accounts';
import { createEmptyResponse, createErrorResponse } from '../../../test/InMemoryBackupServer';
import { createTestApp } from '../../../test/renderApp';
import { loadStores } from '../../bootstrap/stores';

async function createConsentingApp() {
  const app = await createTestApp();
  app.settingsStore.getState().setAnalyticsConsent(true);
  app.services.apiTransport.setHandler('POST /events', createEmptyResponse);
  return { app, ...app.analyticsStore.getState() };
}

function getQueuedNames(app) {
  return app.analyticsStore.getState().queuedEvents.map((event) => event.name);
}

it.each([
  [null, () => loadStores(createFakeServices())],
  [false, () => createTestApp()],
])('queues nothing while consent is %s', async (_consent, createApp) => {
  const app = await createApp();

  app.analyticsStore.getState().trackEvent('card_created');

  expect(getQueuedNames(app)).toEqual([]);
});

it('sends only the name and time of an event, without credentials', async () => {
  const { app, trackEvent, uploadEvents } = await createConsentingApp();
  await signIn(app);
  trackEvent('card_saved');

  await uploadEvents();

  const [{ body, headers }] = app.services.apiTransport.getRequests('POST /events');
  const occurredAt = app.services.clock.getNow().toISOString();
  expect(body).toEqual({ events: [{ name: 'card_saved', occurredAt }] });
  expect([...headers.keys()]).toEqual(['content-type']);
});

it('keeps only the event that was tracked during an upload', async () => {
  const { app, trackEvent, uploadEvents } = await createConsentingApp();
  trackEvent('card_saved');

  const upload = uploadEvents();
  trackEvent('card_shared');
  await upload;

  expect(getQueuedNames(app)).toEqual(['card_shared']);
});

it('sends an event once when two uploads overlap', async () => {
  const { app, trackEvent, uploadEvents } = await createConsentingApp();
  trackEvent('card_saved');

  await Promise.all([uploadEvents(), uploadEvents()]);

  expect(app.services.apiTransport.getRequests('POST /events')).toHaveLength(1);
});

it('keeps undelivered events across a restart', async () => {
  const { app, trackEvent, uploadEvents } = await createConsentingApp();
  app.services.network.setOnline(false);
  trackEvent('card_saved');
  await uploadEvents();
  await app.persistence.flushWrites();

  const restarted = await createTestApp(app.services);

  expect(getQueuedNames(restarted)).toEqual(['card_saved']);
});

it('drops a batch that the server refuses as invalid', async () => {
  const { app, trackEvent, uploadEvents } = await createConsentingApp();
  app.services.apiTransport.setHandler('POST /events', () =>
    createErrorResponse('invalid_request'),
  );
  trackEvent('card_saved');

  await uploadEvents();

  expect(getQueuedNames(app)).toEqual([]);
});

it('clears the queue when consent is turned off', async () => {
  const { app, trackEvent } = await createConsentingApp();
  trackEvent('card_saved');
  await app.persistence.flushWrites();

  app.settingsStore.getState().setAnalyticsConsent(false);
  await app.persistence.flushWrites();

  expect(getQueuedNames(app)).toEqual([]);
  expect(app.services.keyValueStorage.items.has('analyticsQueue')).toBe(false);
});

it('keeps the newest 100 events', async () => {
  const { app, trackEvent } = await createConsentingApp();
  trackEvent('app_opened');

  for (let index = 0; index < 100; index += 1) trackEvent('card_saved');

  expect(getQueuedNames(app)).toEqual(Array(100).fill('card_saved'));
});
