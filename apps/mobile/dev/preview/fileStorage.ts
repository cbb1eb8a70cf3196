import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { FILE_DATABASE } from './fileDatabase';
import type { FileStorage } from '../../src/services/fileStorage';
import { getDescendantPaths, getEntryNames } from '../fakes/filePaths';

const store = createStore(FILE_DATABASE.databaseName, FILE_DATABASE.storeName);

/** Keeps the URI of a file stable until its content changes, as on a phone. */
const objectUrlsByPath = new Map<string, string>();

let startedWriteCount = 0;

/** Resolves when every write has finished, including writes that start as an earlier one finishes. */
export async function waitForFileWrites(): Promise<void> {
  let awaitedWriteCount: number;
  do {
    awaitedWriteCount = startedWriteCount;
    // IndexedDB starts a read only after all earlier write transactions have finished.
    await keys(store);
  } while (awaitedWriteCount < startedWriteCount);
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
}

async function writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  startedWriteCount += 1;
  await set(path, bytes, store);
  objectUrlsByPath.delete(path);
}

async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export const previewFileStorage: FileStorage = {
  readBytes,
  writeBytes,

  async readText(path) {
    const bytes = await readBytes(path);
    return bytes && new TextDecoder().decode(bytes);
  },

  writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),

  async importFile(sourceUri, path) {
    await writeBytes(path, await fetchBytes(sourceUri));
  },

  async readTemporaryBase64(sourceUri) {
    const bytes = await fetchBytes(sourceUri);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async getUri(path) {
    const bytes = await readBytes(path);
    if (!bytes) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob([bytes]));
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  listDirectory: async (directoryPath) => getEntryNames(await keys<string>(store), directoryPath),

  async removeFile(path) {
    startedWriteCount += 1;
    await delMany([path], store);
  },

  async removeDirectory(directoryPath) {
    startedWriteCount += 1;
    await delMany(getDescendantPaths(await keys<string>(store), directoryPath), store);
  },
};
