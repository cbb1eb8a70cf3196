import { fireEvent, screen } from '@testing-library/react-native';

import { FakeTranslationApi } from '../../test/FakeTranslationApi';
import { completeLesson, installFakeTimers, pressControl } from '../../test/handwriting';
import { addCard, createTestApp, flushPromises, renderApp } from '../../test/renderApp';
import { captureStorage, restoreStorage } from '../../test/storageSnapshot';
import { CARD_DOCUMENT_NAMES, getDocumentPath } from '../features/cards/cardDocument';

const SOURCE_TEXT = 'Happy birthday';
const STEP_LABEL = /^(Write|Translate|Practise|Decorate)$/;

beforeEach(installFakeTimers);
afterEach(jest.useRealTimers);

/** Takes a new card through the four steps, and returns the storage after each write. */
async function recordCardFlow() {
  const app = await createTestApp();
  const { keyValueStorage, fileStorage } = app.services;
  const snapshots = [];
  const addRecording =
    (write) =>
    async (...parameters) => {
      await write(...parameters);
      const snapshot = captureStorage(app.services);
      if (Object.keys(snapshot.records).some((key) => key.startsWith('card:')))
        snapshots.push(snapshot);
    };
  keyValueStorage.setItem = addRecording(keyValueStorage.setItem);
  keyValueStorage.removeItem = addRecording(keyValueStorage.removeItem);
  fileStorage.writeText = addRecording(fileStorage.writeText);
  new FakeTranslationApi(app.services);

  await renderApp(app);
  await pressControl('New card');
  fireEvent.changeText(screen.getByLabelText('Your message'), SOURCE_TEXT);
  await flushPromises();
  await pressControl('Translate');
  await screen.findByText('Polite fan-letter tone');
  await pressControl('Practise handwriting');
  await pressControl(/Whole message/, 'radio');
  await pressControl('Start practising');
  await completeLesson('생');
  await pressControl('Skip');
  await pressControl('Strawberry');
  screen.unmount();
  return snapshots;
}

/** Launches the app from snapshot and opens its card. */
async function reopenCard(snapshot) {
  const app = await createTestApp(await restoreStorage(snapshot));
  await renderApp(app);
  await pressControl('Birthday card');
  return app.cards.getCard(app.cards.listStore.getState().cardIds[0]);
}

it('reopens the card after a kill that follows any write of the four steps', async () => {
  const reachedSteps = new Set();

  for (const snapshot of await recordCardFlow()) {
    const card = await reopenCard(snapshot);

    expect(card.sourceText).toBe(SOURCE_TEXT);
    expect(screen.getByRole('tab', { name: STEP_LABEL, selected: true })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
    reachedSteps.add(card.reachedStep);
    screen.unmount();
  }

  expect([...reachedSteps]).toEqual(['write', 'translate', 'practise', 'decorate']);
});

it.each(CARD_DOCUMENT_NAMES)(
  'opens every step of a card whose %s file is corrupt',
  async (name) => {
    const app = await createTestApp();
    const cardId = addCard(app, {
      sourceText: SOURCE_TEXT,
      koreanText: '축하해요.',
      status: 'translated',
      reachedStep: 'decorate',
    });
    await app.services.fileStorage.writeText(getDocumentPath(cardId, name), '{"');
    await renderApp(app, 'Write', { cardId });

    await pressControl('Translate', 'tab');
    await pressControl('Practise handwriting');
    await pressControl('Skip');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  },
);

it('keeps the message and offers Retry when the server returns HTML', async () => {
  const app = await createTestApp();
  const createHtmlResponse = () => new Response('<html>Sign in to Wi-Fi</html>');
  app.services.apiTransport.setHandler('GET /quota', createHtmlResponse);
  app.services.apiTransport.setHandler('POST /translate', createHtmlResponse);
  const cardId = addCard(app, { sourceText: SOURCE_TEXT });
  await renderApp(app, 'Write', { cardId });

  await pressControl('Translate');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(app.cards.getCard(cardId)).toMatchObject({ sourceText: SOURCE_TEXT, koreanText: '' });
});

it.each(['1970-01-02T00:00:00Z', '2099-01-01T00:00:00Z'])(
  'keeps an edit made after the clock changed to %s',
  async (now) => {
    const app = await createTestApp();
    const cardId = addCard(app);
    await renderApp(app, 'Write', { cardId });

    app.services.clock.setNow(now);
    fireEvent.changeText(screen.getByLabelText('Your message'), SOURCE_TEXT);
    await flushPromises();
    screen.unmount();
    await reopenCard(captureStorage(app.services));

    expect(screen.getByDisplayValue(SOURCE_TEXT)).toBeOnTheScreen();
  },
);
