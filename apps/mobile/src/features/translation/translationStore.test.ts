import { TRANSLATIONS_DOCUMENT } from './translation';
import { POLITE_OUTPUT } from '../../../test/FakeTranslationApi';
import { createTestApp } from '../../../test/renderApp';
import { createTranslationApp } from '../../../test/translationApp';

const OWN_KOREAN = { engine: 'manual', koreanText: '사랑해요', gloss: '' };

const requestTranslation = ({ app, cardId }, options = { mode: 'ai' }) =>
  app.translationStore.getState().requestTranslation(cardId, options);

const applyOwnKorean = ({ app, cardId }) =>
  app.translationStore.getState().applyLocalTranslation(cardId, OWN_KOREAN);

const readStoredRequest = ({ app, cardId }) =>
  app.services.keyValueStorage.getItem(`translationRequest:${cardId}`);

async function loadKoreanTexts({ app, cardId }) {
  const { translations } = await app.cards.loadDocument(cardId, TRANSLATIONS_DOCUMENT);
  return translations.map(({ koreanText }) => koreanText);
}

it('sends the normalized message with its context and the local date', async () => {
  const context = await createTranslationApp({
    sourceText: ' Cafe\u0301\0 \n',
    recipient: ' Haneul ',
    addressTerm: 'oppa',
    occasion: 'concert',
  });

  await requestTranslation(context, { mode: 'ai', toneAdjustment: 'warmer' });

  expect(context.server.getTranslateRequests()[0].body).toEqual({
    sourceLang: 'en',
    sourceText: 'Café',
    recipient: 'Haneul',
    addressTerm: 'oppa',
    occasion: 'concert',
    mode: 'ai',
    toneAdjustment: 'warmer',
    localDate: '2026-03-09',
  });
});

describe('the idempotency key', () => {
  const countKeys = ({ server }) => new Set(server.getIdempotencyKeys()).size;

  it('is stored before the request is sent', async () => {
    const context = await createTranslationApp();
    let storedRequest;
    context.app.services.apiTransport.setHandler('POST /translate', async () => {
      storedRequest = await readStoredRequest(context);
      throw new TypeError('Network request failed');
    });

    await requestTranslation(context);

    expect(storedRequest).toContain(context.server.getIdempotencyKeys()[0]);
  });

  it('is reused after an error, also by the plain engine', async () => {
    const context = await createTranslationApp();
    context.server.aiError = { code: 'engine_failed' };

    await requestTranslation(context);
    await requestTranslation(context, { mode: 'plain' });

    const [firstKey, secondKey] = context.server.getIdempotencyKeys();
    expect(secondKey).toBe(firstKey);
  });

  it('is renewed after a success', async () => {
    const context = await createTranslationApp();

    await requestTranslation(context);
    await requestTranslation(context);

    expect(countKeys(context)).toBe(2);
  });

  it.each([{ sourceText: 'See you soon' }, { recipient: 'Bom' }, { sourceLang: 'de' }])(
    'is renewed after the edit %j',
    async (changes) => {
      const context = await createTranslationApp();
      context.server.aiError = { code: 'engine_failed' };
      await requestTranslation(context);

      context.app.cards.updateCard(context.cardId, changes);
      await requestTranslation(context);

      expect(countKeys(context)).toBe(2);
    },
  );
});

it('keeps nothing of a card that is deleted during its request', async () => {
  const context = await createTranslationApp();
  const { app, cardId } = context;

  const request = requestTranslation(context);
  app.cards.deleteCard(cardId);
  await request;
  await app.persistence.flushWrites();

  expect(await readStoredRequest(context)).toBeNull();
  expect((await createTestApp(app.services)).cards.listStore.getState().cardIds).toEqual([]);
});

it('stores but does not select a result when the user entered Korean meanwhile', async () => {
  const context = await createTranslationApp();
  const resumeEngine = context.server.pauseEngine();

  const request = requestTranslation(context);
  await applyOwnKorean(context);
  resumeEngine();
  await request;

  expect(context.app.cards.getCard(context.cardId).koreanText).toBe('사랑해요');
  expect(await loadKoreanTexts(context)).toEqual(['사랑해요', POLITE_OUTPUT.korean]);
});

it('restores the edits of a version that is selected again', async () => {
  const context = await createTranslationApp();
  const { app, cardId } = context;
  await requestTranslation(context);
  const { translationId } = app.cards.getCard(cardId);
  app.cards.updateCard(cardId, { koreanText: '늘 감사해요' });
  await requestTranslation(context);

  await app.translationStore.getState().selectTranslation(cardId, translationId);

  expect(app.cards.getCard(cardId).koreanText).toBe('늘 감사해요');
});

it('keeps Korean that has no stored translation as a version', async () => {
  const context = await createTranslationApp({ koreanText: '사랑해요' });

  await requestTranslation(context);

  expect(await loadKoreanTexts(context)).toEqual(['사랑해요', POLITE_OUTPUT.korean]);
});

it('stores the same local Korean once', async () => {
  const context = await createTranslationApp();

  await applyOwnKorean(context);
  await applyOwnKorean(context);

  expect(await loadKoreanTexts(context)).toEqual(['사랑해요']);
});

it('does not move the status of a finished card backward', async () => {
  const context = await createTranslationApp({ status: 'finished' });

  await requestTranslation(context);

  expect(context.app.cards.getCard(context.cardId).status).toBe('finished');
});

it("stores a document that does not hold the card's id", async () => {
  const context = await createTranslationApp();
  await requestTranslation(context);

  const { documents } = await context.app.cards.exportCard(context.cardId);

  expect(JSON.stringify(documents.translations.translations)).not.toContain(context.cardId);
});
