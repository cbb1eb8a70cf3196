import {
  addPhoto,
  createSyncedPhones,
  getCards,
  getSourceTexts,
  PHOTO_BYTES,
  readPhoto,
  saveDocument,
  syncApps,
} from '../../../test/accounts';

async function createConflict() {
  const phones = await createSyncedPhones();
  phones.first.cards.updateCard(phones.cardId, { sourceText: 'First' });
  phones.second.cards.updateCard(phones.cardId, { sourceText: 'Second' });
  return phones;
}

function findCopy(app, cardId) {
  return getCards(app).find((card) => card.id !== cardId);
}

describe('edits on two phones', () => {
  it('keeps both versions on both phones', async () => {
    const { first, second } = await createConflict();

    await syncApps(first, second, first);

    expect(getSourceTexts(first)).toEqual(['First', 'Second']);
    expect(getSourceTexts(second)).toEqual(['First', 'Second']);
  });

  it('leaves the local version under its id', async () => {
    const { first, second, cardId } = await createConflict();

    await syncApps(first, second);

    expect(second.cards.getCard(cardId).sourceText).toBe('Second');
  });

  it('marks the copy in its title', async () => {
    const { first, second, cardId } = await createConflict();

    await syncApps(first, second);

    expect(findCopy(second, cardId).title).toBe('Birthday card (other version)');
  });

  it('gives the copy its photo', async () => {
    const { first, second, cardId } = await createConflict();
    await addPhoto(first, cardId);

    await syncApps(first, second);

    expect(await readPhoto(second, findCopy(second, cardId).id)).toEqual(PHOTO_BYTES);
  });

  it('makes one copy when the response to it is lost', async () => {
    const { server, first, second } = await createConflict();
    await syncApps(first);
    server.dropNextResponse('PUT /cards/:id');

    await syncApps(second, second);

    expect(getSourceTexts(second)).toEqual(['First', 'Second']);
  });

  it('keeps both versions when only the documents differ and the timestamps are equal', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    saveDocument(first, cardId, 'ink', { strokeCount: 1 });
    saveDocument(second, cardId, 'ink', { strokeCount: 2 });

    await syncApps(first, second);

    const copy = await second.cards.exportCard(findCopy(second, cardId).id);
    expect(copy.documents.ink).toEqual({ strokeCount: 1 });
  });

  it('keeps both versions when the other phone uploads after the list was read', async () => {
    const { server, first, second } = await createConflict();
    server.runDuringNextRequest('GET /cards', () => syncApps(first));

    await syncApps(second);

    expect(getSourceTexts(second)).toEqual(['First', 'Second']);
  });
});

describe('an edit during a transfer', () => {
  it('is uploaded by the next sync when it is made during an upload', async () => {
    const { server, first, second, cardId } = await createSyncedPhones();
    first.cards.updateCard(cardId, { sourceText: 'Early' });
    server.runDuringNextRequest('PUT /cards/:id', () =>
      first.cards.updateCard(cardId, { sourceText: 'Late' }),
    );

    await syncApps(first, first, second);

    expect(getSourceTexts(second)).toEqual(['Late']);
  });

  it('is not overwritten by a download', async () => {
    const { server, first, second, cardId } = await createSyncedPhones();
    first.cards.updateCard(cardId, { sourceText: 'First' });
    server.runDuringNextRequest('GET /cards/:id', () =>
      second.cards.updateCard(cardId, { sourceText: 'Second' }),
    );

    await syncApps(first, second);

    expect(getSourceTexts(second)).toEqual(['First', 'Second']);
  });
});

describe('an edit on one phone and a deletion on the other', () => {
  it.each([
    ['deletion', ['first', 'second', 'first']],
    ['edit', ['second', 'first', 'second']],
  ])('keeps the edit when the %s is synced first', async (_change, syncOrder) => {
    const phones = await createSyncedPhones();
    phones.first.cards.deleteCard(phones.cardId);
    phones.second.cards.updateCard(phones.cardId, { sourceText: 'Edited' });

    await syncApps(...syncOrder.map((name) => phones[name]));

    expect(getSourceTexts(phones.first)).toEqual(['Edited']);
    expect(getSourceTexts(phones.second)).toEqual(['Edited']);
  });

  it('keeps the photo of the edited card', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    first.cards.deleteCard(cardId);
    await addPhoto(second, cardId);

    await syncApps(first, second, first);

    expect(await readPhoto(first, findCopy(first, cardId).id)).toEqual(PHOTO_BYTES);
  });
});
