import {
  createSignedInApp,
  createSyncedPhones,
  getCards,
  getSourceTexts,
  saveDocument,
  syncApps,
} from '../../../test/accounts';
import { createErrorResponse } from '../../../test/InMemoryBackupServer';
import { addCard, createTestApp } from '../../../test/renderApp';
import { getCardKey, getDocumentPath } from '../cards/cardDocument';

describe('a lost response to an upload', () => {
  it('causes no conflict with the next edit', async () => {
    const { server, first, second, cardId } = await createSyncedPhones();
    first.cards.updateCard(cardId, { sourceText: 'Early' });
    server.dropNextResponse('PUT /cards/:id');
    await syncApps(first);
    const restarted = await createTestApp(first.services);
    restarted.cards.updateCard(cardId, { sourceText: 'Late' });

    await syncApps(restarted, second);

    expect(getSourceTexts(second)).toEqual(['Late']);
  });

  it('does not bring back a card that is deleted afterwards', async () => {
    const { server, first } = await createSyncedPhones();
    const cardId = addCard(first, { sourceText: 'Deleted' });
    server.dropNextResponse('PUT /cards/:id');
    await syncApps(first);
    first.cards.deleteCard(cardId);

    await syncApps(first, first);

    expect(getSourceTexts(first)).toEqual(['Original']);
  });

  it('does not bring back a new card that another phone deletes', async () => {
    const { server, first, second } = await createSyncedPhones();
    const cardId = addCard(first, { sourceText: 'Deleted' });
    server.dropNextResponse('PUT /cards/:id');
    await syncApps(first, second);
    second.cards.deleteCard(cardId);

    await syncApps(second, first);

    expect(getSourceTexts(first)).toEqual(['Original']);
  });
});

describe.each(['keyValueStorage', 'fileStorage'])(
  '%s filling up during a restore',
  (storageName) => {
    async function interruptRestore() {
      const { server, first, cardId } = await createSyncedPhones();
      saveDocument(first, cardId, 'ink', { strokeCount: 1 });
      await syncApps(first);
      const app = await createSignedInApp(server);
      app.cards.listStore.subscribe(() => app.services[storageName].setFull(true));
      await syncApps(app, app);
      return { first, app, cardId };
    }

    it('reports the full storage', async () => {
      const { app } = await interruptRestore();

      expect(app.backupStore.getState().result).toBe('storageFull');
    });

    it('restores the whole card, once, after a restart', async () => {
      const { first, app, cardId } = await interruptRestore();
      app.services[storageName].setFull(false);
      const restarted = await createTestApp(app.services);

      await syncApps(restarted);

      expect(getCards(restarted)).toHaveLength(1);
      expect(await restarted.cards.exportCard(cardId)).toEqual(
        await first.cards.exportCard(cardId),
      );
    });
  },
);

describe('unreadable data', () => {
  it('restores a card whose record is unreadable', async () => {
    const { first, cardId } = await createSyncedPhones();
    first.services.keyValueStorage.items.set(getCardKey(cardId), '{');
    const restarted = await createTestApp(first.services);

    await syncApps(restarted);

    expect(getSourceTexts(restarted)).toEqual(['Original']);
  });

  it('keeps the backup of a card whose document is unreadable', async () => {
    const { first, second, cardId } = await createSyncedPhones();
    await first.services.fileStorage.writeText(getDocumentPath(cardId, 'ink'), '{');
    first.cards.updateCard(cardId, { sourceText: 'Edited' });

    await syncApps(first, second);

    expect(first.backupStore.getState().refusals).toEqual([{ cardId, reason: 'unreadable' }]);
    expect(getSourceTexts(second)).toEqual(['Original']);
  });

  it('makes no copy of a card whose sync record is unreadable', async () => {
    const { first, cardId } = await createSyncedPhones();
    first.services.keyValueStorage.items.set(`sync:fan:${cardId}`, '{');
    const restarted = await createTestApp(first.services);

    await syncApps(restarted);

    expect(getSourceTexts(restarted)).toEqual(['Original']);
  });

  it('does not overwrite a backup from a newer app version', async () => {
    const { server, first, cardId } = await createSyncedPhones();
    const newerBackup = { revision: 2, document: { content: { schemaVersion: 2 }, photoId: null } };
    server.getAccount('fan').cards.set(cardId, newerBackup);
    first.cards.updateCard(cardId, { sourceText: 'Edited' });

    await syncApps(first);

    expect(first.backupStore.getState().refusals).toEqual([{ cardId, reason: 'newerVersion' }]);
    expect(server.getAccount('fan').cards.get(cardId)).toBe(newerBackup);
  });
});

describe('server faults', () => {
  it.each(['size_limit_exceeded', 'count_limit_exceeded', 'invalid_request', 'internal_error'])(
    'uploads the other cards when one fails with %s',
    async (errorCode) => {
      const { server, first, second } = await createSyncedPhones();
      addCard(first, { sourceText: 'Accepted' });
      const refusedId = addCard(first, { sourceText: 'Refused' });
      server.interceptRequests('PUT /cards/:id', async (respond, cardId) =>
        cardId === refusedId ? createErrorResponse(errorCode) : respond(),
      );

      await syncApps(first, second);

      expect(getSourceTexts(second)).toEqual(['Accepted', 'Original']);
    },
  );

  it('stops after three failed cards', async () => {
    const { server, second } = await createSyncedPhones();
    for (let index = 0; index < 10; index += 1) addCard(second);
    server.interceptRequests('PUT /cards/:id', async () => createErrorResponse('internal_error'));

    await syncApps(second);

    expect(second.services.apiTransport.getRequests('PUT /cards/:id')).toHaveLength(3);
  });

  it('keeps every card when the server returns HTML', async () => {
    const { server, first } = await createSyncedPhones();
    server.interceptRequests('GET /cards', async () => new Response('<html></html>'));

    await syncApps(first);

    expect(first.backupStore.getState().result).toBe('unavailable');
    expect(getSourceTexts(first)).toEqual(['Original']);
  });

  it('uploads a card again that the server lost', async () => {
    const { server, first, cardId } = await createSyncedPhones();
    server.getAccount('fan').cards.clear();

    await syncApps(first);

    expect([...server.getAccount('fan').cards.keys()]).toEqual([cardId]);
  });

  it('keeps the local version when the server returns to an older revision', async () => {
    const { server, first, cardId } = await createSyncedPhones();
    const olderBackup = server.getAccount('fan').cards.get(cardId);
    first.cards.updateCard(cardId, { sourceText: 'Edited' });
    await syncApps(first);
    server.getAccount('fan').cards.set(cardId, olderBackup);

    await syncApps(first);

    expect(getSourceTexts(first)).toEqual(['Edited', 'Original']);
  });
});
