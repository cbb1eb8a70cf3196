import { z } from 'zod';

import { loadCardRepository } from './cardRepository';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createPersistence } from '../../storage/persistence';

const DESIGN = { name: 'design', schema: z.object({ backgroundId: z.string() }) };
const DEFAULTS = { sourceLang: 'en', senderName: '' };

async function loadSubject(services = createFakeServices()) {
  const persistence = createPersistence(services);
  const cards = await loadCardRepository({ services, persistence });

  function addCard(sourceText = 'Thank you') {
    const cardId = cards.createDraft(DEFAULTS);
    services.clock.advanceTime(1000);
    cards.updateCard(cardId, { sourceText });
    return cardId;
  }

  async function reloadCards() {
    await persistence.flushWrites();
    return (await loadSubject(services)).cards;
  }

  return { services, persistence, cards, addCard, reloadCards };
}

it('does not store an untouched draft', async () => {
  const { cards, reloadCards } = await loadSubject();

  cards.createDraft(DEFAULTS);

  expect((await reloadCards()).listStore.getState().cardIds).toEqual([]);
});

it('loads an edited card after a restart', async () => {
  const { addCard, reloadCards } = await loadSubject();

  const cardId = addCard('Happy birthday');

  expect((await reloadCards()).getCard(cardId).sourceText).toBe('Happy birthday');
});

it('lists the last edited card first', async () => {
  const { cards, addCard } = await loadSubject();
  const [firstId, secondId] = [addCard(), addCard()];

  cards.updateCard(firstId, { recipient: '하늘' });

  expect(cards.listStore.getState().cardIds).toEqual([firstId, secondId]);
});

it('writes only the edited card', async () => {
  const { services, persistence, cards, addCard } = await loadSubject();
  const [cardId] = [addCard(), addCard(), addCard()];
  await persistence.flushWrites();
  services.keyValueStorage.writeCount = 0;

  cards.updateCard(cardId, { recipient: '하늘' });
  await persistence.flushWrites();

  expect(services.keyValueStorage.writeCount).toBe(1);
});

it('increases updatedAt after the clock was set back', async () => {
  const { services, cards, addCard } = await loadSubject();
  const cardId = addCard();
  const previousTime = Date.parse(cards.getCard(cardId).updatedAt);

  services.clock.setNow('2001-01-01T00:00:00Z');
  cards.saveDocument(cardId, DESIGN, { backgroundId: 'mint' });

  expect(Date.parse(cards.getCard(cardId).updatedAt)).toBeGreaterThan(previousTime);
});

it("removes a deleted card's record and files", async () => {
  const { services, persistence, cards, addCard } = await loadSubject();
  const cardId = addCard();
  cards.saveDocument(cardId, DESIGN, { backgroundId: 'mint' });
  await persistence.flushWrites();

  cards.deleteCard(cardId);
  await persistence.flushWrites();

  expect([...services.keyValueStorage.items, ...services.fileStorage.files]).toEqual([]);
});

it('ignores a change to a deleted card', async () => {
  const { cards, addCard, reloadCards } = await loadSubject();
  const cardId = addCard();
  cards.deleteCard(cardId);

  cards.updateCard(cardId, { koreanText: '감사해요.' });

  expect((await reloadCards()).listStore.getState().cardIds).toEqual([]);
});

it('keeps a document that is saved while its file loads', async () => {
  const { cards, addCard } = await loadSubject();
  const cardId = addCard();

  const loading = cards.loadDocument(cardId, DESIGN);
  cards.saveDocument(cardId, DESIGN, { backgroundId: 'mint' });

  expect(await loading).toEqual({ backgroundId: 'mint' });
});

it('imports an exported card whole', async () => {
  const [source, target] = [await loadSubject(), await loadSubject()];
  const cardId = source.addCard();
  source.cards.saveDocument(cardId, DESIGN, { backgroundId: 'mint' });
  const snapshot = await source.cards.exportCard(cardId);

  target.cards.importCard(snapshot);

  expect(await (await target.reloadCards()).exportCard(cardId)).toEqual(snapshot);
});

it('refuses to export a card with an unreadable document', async () => {
  const { services, cards, addCard } = await loadSubject();
  const cardId = addCard();
  await services.fileStorage.writeText(`cards/${cardId}/design.json`, '{');

  await expect(cards.exportCard(cardId)).rejects.toThrow('unreadable');
});
