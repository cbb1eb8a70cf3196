import { EDIT_DEBOUNCE_MS, MIN_RETRY_DELAY_MS } from './syncScheduler';
import { createSignedInApp, signIn } from '../../../test/accounts';
import { addCard } from '../../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startApp() {
  const app = await createSignedInApp();
  const stopBackgroundSync = app.backupStore.getState().startBackgroundSync();
  await jest.advanceTimersByTimeAsync(0);
  app.services.apiTransport.requests.length = 0;
  const countRequests = (route) => app.services.apiTransport.getRequests(route).length;
  return { app, stopBackgroundSync, countRequests };
}

it('uploads a series of edits once, after it pauses', async () => {
  const { app, countRequests } = await startApp();
  const cardId = addCard(app);

  for (const sourceText of ['H', 'Hi', 'Hi!']) {
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
    app.cards.updateCard(cardId, { sourceText });
  }
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

  expect([countRequests('GET /cards'), countRequests('PUT /cards/:id')]).toEqual([1, 1]);
});

it('does not let a live update shorten the debounce', async () => {
  const { app, countRequests } = await startApp();
  addCard(app);

  await app.backupStore.getState().syncCards();

  expect(countRequests('GET /cards')).toBe(0);
});

it.each([
  ['goes to the background', (app) => app.services.system.setForeground(false)],
  ['comes back online', (app) => app.services.network.setOnline(true)],
  ['gets a new session', (app) => signIn(app)],
])('uploads at once when the app %s', async (_event, triggerEvent) => {
  const { app, countRequests } = await startApp();
  addCard(app);

  await triggerEvent(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('PUT /cards/:id')).toBe(1);
});

it('merges simultaneous requests into one sync', async () => {
  const { app, countRequests } = await startApp();
  const { syncCards } = app.backupStore.getState();

  void Promise.all([syncCards(), syncCards(), syncCards()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(countRequests('GET /cards')).toBe(1);
});

it('doubles the retry delay after each failure', async () => {
  const { app } = await startApp();
  const startMs = Date.now();
  const attemptTimes = [];
  app.services.apiTransport.setHandler('GET /cards', () => {
    attemptTimes.push((Date.now() - startMs) / MIN_RETRY_DELAY_MS);
    throw new TypeError('Network request failed');
  });

  void app.backupStore.getState().syncCards();
  await jest.advanceTimersByTimeAsync(10 * MIN_RETRY_DELAY_MS);

  expect(attemptTimes).toEqual([0, 1, 3, 7]);
});

it('leaves no timer when it is stopped during a failing sync', async () => {
  const { app, stopBackgroundSync } = await startApp();
  app.services.apiTransport.removeHandler('GET /cards');
  void app.backupStore.getState().syncCards();
  addCard(app);

  stopBackgroundSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
