import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { PREVIEW_URL } from './environment';
import { DEV_OPTIONS_KEY, type DevOptions } from '../../apps/mobile/dev/options/devOptions';
import { FILE_DATABASE } from '../../apps/mobile/dev/preview/fileDatabase';
import { type Card, createEmptyCard } from '../../apps/mobile/src/features/cards/card';
import {
  type CardDocumentName,
  getCardDirectory,
  getCardKey,
  getDocumentPath,
} from '../../apps/mobile/src/features/cards/cardDocument';

const BLANK_PAGE_URL = new URL('/seed', PREVIEW_URL).href;

export interface SeedCard extends Card {
  /** The card's JSON documents, by name. */
  documents?: Partial<Record<CardDocumentName, unknown>>;
  /** Other files of the card's directory, by file name. */
  files?: Record<string, Buffer | string>;
}

/** The stored data that an install starts with. */
export interface Seed {
  cards?: SeedCard[];
  /** Key-value records. A string is stored as it is, and any other value as JSON. */
  records?: Record<string, unknown>;
  devOptions?: Partial<DevOptions>;
}

/** Returns an empty English draft with a new id, changed by overrides. */
export function createCard(overrides: Partial<SeedCard> = {}): SeedCard {
  const draft = createEmptyCard(randomUUID(), new Date(), { sourceLang: 'en', senderName: '' });
  return { ...draft, ...overrides };
}

function getItems({ cards = [], records, devOptions = {} }: Seed): [key: string, value: string][] {
  const cardRecords = cards.map(({ documents, files, ...card }) => [getCardKey(card.id), card]);
  return Object.entries({
    [DEV_OPTIONS_KEY]: { state: devOptions },
    ...Object.fromEntries(cardRecords),
    ...records,
  }).map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]);
}

function getFiles({
  id,
  documents = {},
  files = {},
}: SeedCard): { path: string; base64: string }[] {
  const encodeContent = (content: Buffer | string): string =>
    Buffer.from(content).toString('base64');
  return [
    ...Object.entries(documents).map(([name, value]) => ({
      path: getDocumentPath(id, name as CardDocumentName),
      base64: encodeContent(JSON.stringify(value)),
    })),
    ...Object.entries(files).map(([fileName, content]) => ({
      path: `${getCardDirectory(id)}/${fileName}`,
      base64: encodeContent(content),
    })),
  ];
}

/** Writes seed to the preview's localStorage and IndexedDB, from a blank page of the same origin. */
export async function writeSeed(page: Page, seed: Seed): Promise<void> {
  await page.route(
    BLANK_PAGE_URL,
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto(BLANK_PAGE_URL);
  await page.evaluate(
    ({ items, files, databaseName, storeName }) =>
      new Promise<void>((resolve, reject) => {
        for (const [key, value] of items) localStorage.setItem(key, value);
        const request = indexedDB.open(databaseName);
        request.onerror = () => reject(request.error);
        request.onupgradeneeded = () => request.result.createObjectStore(storeName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(storeName, 'readwrite');
          transaction.oncomplete = () => resolve();
          transaction.onabort = () => reject(transaction.error);
          for (const { path, base64 } of files) {
            const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
            transaction.objectStore(storeName).put(bytes, path);
          }
        };
      }),
    { items: getItems(seed), files: (seed.cards ?? []).flatMap(getFiles), ...FILE_DATABASE },
  );
}
