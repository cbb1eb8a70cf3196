import { z } from 'zod';

import { InMemoryBackupServer } from './InMemoryBackupServer';
import { addCard, createTestApp, type TestApp } from './renderApp';
import { getLocalPhotoPath } from '../src/features/backup/localCards';
import type { CardDocumentName } from '../src/features/cards/cardDocument';
import { getPhotoFileName, getSnapshotPhotoId } from '../src/features/cards/cardPhoto';

export const PHOTO_BYTES = [0xff, 0xd8, 0xff, 0x00, 0x80, 0xfe];

/** The token and the user id are both accountName. */
export async function signIn(app: TestApp, accountName = 'fan') {
  const user = { id: accountName, email: `${accountName}@example.com` };
  await app.sessionStore.getState().setSession({ token: accountName, user });
}

export async function createSignedInApp(server = new InMemoryBackupServer(), accountName = 'fan') {
  const app = await createTestApp();
  server.connectTransport(app.services.apiTransport);
  await signIn(app, accountName);
  return app;
}

/** Syncs each app in turn. */
export async function syncApps(...apps: TestApp[]) {
  for (const app of apps) {
    await app.backupStore.getState().syncCardsNow();
    await app.persistence.flushWrites();
  }
}

/** Returns two phones of one account, which both hold a synced card with the text 'Original'. */
export async function createSyncedPhones() {
  const server = new InMemoryBackupServer();
  const first = await createSignedInApp(server);
  const second = await createSignedInApp(server);
  const cardId = addCard(first, { sourceText: 'Original' });
  await syncApps(first, second);
  return { server, first, second, cardId };
}

export function getCards({ cards }: TestApp) {
  return cards.listStore.getState().cardIds.map(cards.getCard);
}

/** Returns the sourceText of every card, sorted. */
export function getSourceTexts(app: TestApp) {
  return getCards(app)
    .map((card) => card.sourceText)
    .sort();
}

export function saveDocument(app: TestApp, cardId: string, name: CardDocumentName, value: unknown) {
  app.cards.saveDocument(cardId, { name, schema: z.unknown() }, value);
}

/** Gives the card a new photo and returns the path of its file. */
export async function addPhoto(app: TestApp, cardId: string) {
  const photoId = app.services.system.createUuid();
  const path = getLocalPhotoPath(cardId, photoId);
  await app.services.fileStorage.writeBytes(path, new Uint8Array(PHOTO_BYTES));
  saveDocument(app, cardId, 'design', { photoUri: getPhotoFileName(photoId) });
  return path;
}

/** Returns the bytes of the photo that the card's design references, or null. */
export async function readPhoto(app: TestApp, cardId: string) {
  const photoId = getSnapshotPhotoId(await app.cards.exportCard(cardId));
  const bytes = photoId && app.services.fileStorage.files.get(getLocalPhotoPath(cardId, photoId));
  return bytes ? [...bytes] : null;
}
