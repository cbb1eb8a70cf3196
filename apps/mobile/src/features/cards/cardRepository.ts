import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import {
  applyCardChanges,
  type Card,
  type CardChanges,
  cardSchema,
  createEmptyCard,
  type DraftDefaults,
} from './card';
import {
  CARD_DOCUMENT_NAMES,
  CARD_KEY_PREFIX,
  type CardDocumentName,
  type CardDocumentType,
  type CardSnapshot,
  getCardDirectory,
  getCardKey,
  getDocumentPath,
} from './cardDocument';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';
import { SCHEMA_VERSION } from '../../storage/schemaVersion';

export interface CardState {
  card: Card;
  /** The documents loaded so far. Null means that the document does not exist. */
  documents: Partial<Record<CardDocumentName, unknown>>;
  isDeleted: boolean;
}

export interface CardRepository {
  /** The ids of the stored cards, last edited first. Notifies subscribers on every card change. */
  listStore: StoreApi<{ cardIds: string[] }>;
  /** Each card has its own store, so the cost of an edit does not depend on the card count. */
  getCardStore(cardId: string): StoreApi<CardState>;
  getCard(cardId: string): Card;
  /** Returns true if the card's record exists but could not be loaded. It is not in listStore. */
  isUnreadable(cardId: string): boolean;
  /** Returns the id of a new card, which is stored and listed only after its first change. */
  createDraft(defaults: DraftDefaults): string;
  /** Does nothing for a deleted card, so a late result cannot bring it back. */
  updateCard(cardId: string, changes: CardChanges): void;
  deleteCard(cardId: string): void;
  loadDocument<Value>(cardId: string, type: CardDocumentType<Value>): Promise<Value | null>;
  /** Replaces the document and increases the card's updatedAt. Does nothing for a deleted card. */
  saveDocument<Value>(cardId: string, type: CardDocumentType<Value>, value: Value): void;
  /** Rejects if a document is unreadable, because an incomplete snapshot would replace a whole one. */
  exportCard(cardId: string): Promise<CardSnapshot>;
  /** Adds or replaces a card and its documents. It keeps the snapshot's updatedAt. */
  importCard(snapshot: CardSnapshot): void;
}

interface Dependencies {
  services: Pick<Services, 'clock' | 'system'>;
  persistence: Persistence;
}

function compareNewestFirst(first: Card, second: Card): number {
  return first.updatedAt < second.updatedAt ? 1 : -1;
}

export async function loadCardRepository({
  services,
  persistence,
}: Dependencies): Promise<CardRepository> {
  const storedCards = await persistence.loadRecords(CARD_KEY_PREFIX, cardSchema);
  const cardStores = new Map<string, StoreApi<CardState>>();
  const listStore = createStore(() => ({
    cardIds: storedCards.sort(compareNewestFirst).map((card) => card.id),
  }));

  function resetCardStore(card: Card): void {
    const state: CardState = { card, documents: {}, isDeleted: false };
    const store = cardStores.get(card.id);
    if (store) store.setState(state);
    else
      cardStores.set(
        card.id,
        createStore(() => state),
      );
  }

  function getCardStore(cardId: string): StoreApi<CardState> {
    const store = cardStores.get(cardId);
    if (!store) throw new Error(`Card not found: cardId=${cardId}`);
    return store;
  }

  function getCard(cardId: string): Card {
    return getCardStore(cardId).getState().card;
  }

  function getOtherCardIds(cardId: string): string[] {
    return listStore.getState().cardIds.filter((otherId) => otherId !== cardId);
  }

  function isUnreadableName(name: string): boolean {
    return persistence.statusStore.getState().unreadableNames.includes(name);
  }

  function updateCard(cardId: string, changes: CardChanges): void {
    const store = getCardStore(cardId);
    if (store.getState().isDeleted) return;
    const card = applyCardChanges(getCard(cardId), changes, services.clock.getNow());
    persistence.saveRecord(getCardKey(cardId), card);
    store.setState({ card });
    const { cardIds } = listStore.getState();
    listStore.setState({
      cardIds: cardIds[0] === cardId ? cardIds : [cardId, ...getOtherCardIds(cardId)],
    });
  }

  function cacheDocument(cardId: string, name: CardDocumentName, value: unknown): void {
    getCardStore(cardId).setState(({ documents }) => ({
      documents: { ...documents, [name]: value },
    }));
  }

  function getCachedDocument(cardId: string, name: CardDocumentName): unknown {
    return getCardStore(cardId).getState().documents[name];
  }

  async function exportDocument(cardId: string, name: CardDocumentName): Promise<unknown> {
    const path = getDocumentPath(cardId, name);
    const value =
      getCachedDocument(cardId, name) ?? (await persistence.loadFile(path, z.unknown()));
    if (isUnreadableName(path)) throw new Error(`Card document is unreadable: path=${path}`);
    return value;
  }

  storedCards.forEach(resetCardStore);

  return {
    listStore,
    getCardStore,
    getCard,
    updateCard,
    isUnreadable: (cardId) => isUnreadableName(getCardKey(cardId)),

    createDraft(defaults) {
      const card = createEmptyCard(services.system.createUuid(), services.clock.getNow(), defaults);
      resetCardStore(card);
      return card.id;
    },

    deleteCard(cardId) {
      persistence.removeRecord(getCardKey(cardId));
      persistence.removeDirectory(getCardDirectory(cardId));
      getCardStore(cardId).setState({ isDeleted: true });
      listStore.setState({ cardIds: getOtherCardIds(cardId) });
    },

    async loadDocument<Value>(cardId: string, { name, schema }: CardDocumentType<Value>) {
      if (getCachedDocument(cardId, name) === undefined) {
        const value = await persistence.loadFile(getDocumentPath(cardId, name), schema);
        // A document saved during the read is newer than the file's content.
        if (getCachedDocument(cardId, name) === undefined) cacheDocument(cardId, name, value);
      }
      return getCachedDocument(cardId, name) as Value | null;
    },

    saveDocument(cardId, { name }, value) {
      if (getCardStore(cardId).getState().isDeleted) return;
      cacheDocument(cardId, name, value);
      // The record is written first, so a crash cannot leave a changed file that backup overlooks.
      updateCard(cardId, {});
      persistence.saveFile(getDocumentPath(cardId, name), value);
    },

    async exportCard(cardId) {
      const card = getCard(cardId);
      const entries = await Promise.all(
        CARD_DOCUMENT_NAMES.map(async (name) => [name, await exportDocument(cardId, name)]),
      );
      return { schemaVersion: SCHEMA_VERSION, card, documents: Object.fromEntries(entries) };
    },

    importCard({ card, documents }) {
      for (const name of CARD_DOCUMENT_NAMES) {
        const path = getDocumentPath(card.id, name);
        if (documents[name]) persistence.saveFile(path, documents[name]);
        else persistence.removeFile(path);
      }
      persistence.saveRecord(getCardKey(card.id), card);
      resetCardStore(card);
      const cards = [card, ...getOtherCardIds(card.id).map(getCard)].sort(compareNewestFirst);
      listStore.setState({ cardIds: cards.map(({ id }) => id) });
    },
  };
}
