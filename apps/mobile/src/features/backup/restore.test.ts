import {
  addPhoto,
  createSignedInApp,
  createSyncedPhones,
  getSourceTexts,
  PHOTO_BYTES,
  readPhoto,
  saveDocument,
  signIn,
  syncApps,
} from '../../../test/accounts';
import { addCard, createTestApp } from '../../../test/renderApp';

it('restores a card with every document on another phone', async () => {
  const { first, second, cardId } = await createSyncedPhones();
  for (const name of ['translations', 'practice', 'design', 'ink']) {
    saveDocument(first, cardId, name, { name });
  }

  await syncApps(first, second);

  expect(await second.cards.exportCard(cardId)).toEqual(await first.cards.exportCard(cardId));
});

it('restores the cards of every page of the list', async () => {
  const { first, second } = await createSyncedPhones();
  for (const sourceText of ['A', 'B', 'C', 'D']) addCard(first, { sourceText });

  await syncApps(first, second);

  expect(getSourceTexts(second)).toEqual(['A', 'B', 'C', 'D', 'Original']);
});

it('uploads an edit that was made before a restart', async () => {
  const { first, second, cardId } = await createSyncedPhones();
  first.cards.updateCard(cardId, { sourceText: 'Edited' });
  await first.persistence.flushWrites();

  await syncApps(await createTestApp(first.services), second);

  expect(getSourceTexts(second)).toEqual(['Edited']);
});

it('does not upload an unchanged card again after a restart', async () => {
  const { first } = await createSyncedPhones();

  await syncApps(await createTestApp(first.services));

  expect(first.services.apiTransport.getRequests('PUT /cards/:id')).toHaveLength(1);
});

it('accepts an edit from a phone whose clock is years behind', async () => {
  const { first, second, cardId } = await createSyncedPhones();
  second.services.clock.setNow('2001-01-01');
  second.cards.updateCard(cardId, { sourceText: 'Edited' });

  await syncApps(second, first);

  expect(getSourceTexts(first)).toEqual(['Edited']);
});

describe('photos', () => {
  it('restores the bytes of a photo', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    await addPhoto(first, cardId);

    await syncApps(first, second);

    expect(await readPhoto(second, cardId)).toEqual(PHOTO_BYTES);
  });

  it('uploads a photo once', async () => {
    const { first, cardId } = await createSyncedPhones();
    await addPhoto(first, cardId);
    await syncApps(first);
    first.cards.updateCard(cardId, { sourceText: 'Edited' });

    await syncApps(first);

    expect(first.services.apiTransport.getRequests('PUT /cards/:id/photo')).toHaveLength(1);
  });

  it('removes the file of a photo that another phone replaced', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    const replacedPath = await addPhoto(first, cardId);
    await syncApps(first, second);
    await addPhoto(first, cardId);

    await syncApps(first, second);

    expect(second.services.fileStorage.files.has(replacedPath)).toBe(false);
  });

  it('backs up a card whose photo file is missing', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    first.services.fileStorage.files.delete(await addPhoto(first, cardId));
    first.cards.updateCard(cardId, { sourceText: 'Edited' });

    await syncApps(first, second);

    expect(getSourceTexts(second)).toEqual(['Edited']);
  });

  it("keeps the backup's photo when the local file is missing", async () => {
    const { first, second, cardId } = await createSyncedPhones();
    const path = await addPhoto(first, cardId);
    await syncApps(first);
    first.services.fileStorage.files.delete(path);
    first.cards.updateCard(cardId, { sourceText: 'Edited' });

    await syncApps(first, second);

    expect(await readPhoto(second, cardId)).toEqual(PHOTO_BYTES);
  });
});

describe('deletion', () => {
  it('deletes a card on the other phone', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    first.cards.deleteCard(cardId);

    await syncApps(first, second, first);

    expect([getSourceTexts(first), getSourceTexts(second)]).toEqual([[], []]);
  });

  it('sends a deletion that was made offline before a restart', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    first.services.network.setOnline(false);
    first.cards.deleteCard(cardId);
    await syncApps(first);
    first.services.network.setOnline(true);

    await syncApps(await createTestApp(first.services), second);

    expect(getSourceTexts(second)).toEqual([]);
  });

  it('sends a deletion that was made while signed out', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    await first.sessionStore.getState().setSession(null);
    first.cards.deleteCard(cardId);
    await signIn(first);

    await syncApps(first, second);

    expect([getSourceTexts(first), getSourceTexts(second)]).toEqual([[], []]);
  });
});

describe('accounts', () => {
  it('sends no request for a guest', async () => {
    const app = await createTestApp();
    addCard(app);

    await syncApps(app);

    expect(app.services.apiTransport.requests).toEqual([]);
  });

  it('uploads only the cards that no other account backed up', async () => {
    const { server, first } = await createSyncedPhones();
    const newCardId = addCard(first);
    await signIn(first, 'sibling');

    await syncApps(first);

    expect([...server.getAccount('sibling').cards.keys()]).toEqual([newCardId]);
  });

  it("uploads another account's cards once the user includes them", async () => {
    const { server, first, cardId } = await createSyncedPhones();
    await signIn(first, 'sibling');

    await first.backupStore.getState().includeForeignCards();

    expect([...server.getAccount('sibling').cards.keys()]).toEqual([cardId]);
  });

  it('resumes the first account without a conflict after switching back', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    await signIn(first, 'sibling');
    first.cards.updateCard(cardId, { sourceText: 'Edited' });
    await first.backupStore.getState().includeForeignCards();
    await signIn(first);

    await syncApps(first, second);

    expect(getSourceTexts(second)).toEqual(['Edited']);
  });

  it('sends nothing to an account that signs in during a sync', async () => {
    const { server, first, cardId } = await createSyncedPhones();
    await addPhoto(first, cardId);
    server.runDuringNextRequest('PUT /cards/:id/photo', () => signIn(first, 'sibling'));

    await syncApps(first, first);

    expect(server.getAccount('sibling')).toEqual({ cards: new Map(), photos: new Map() });
  });

  it('stops a restore when the user signs out', async () => {
    const { server } = await createSyncedPhones();
    const app = await createSignedInApp(server);
    server.runDuringNextRequest('GET /cards/:id', () =>
      app.sessionStore.getState().setSession(null),
    );

    await syncApps(app);

    expect(getSourceTexts(app)).toEqual([]);
  });
});
