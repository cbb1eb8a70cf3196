import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createWriteQueue } from './writeQueue';
import type { Services } from '../services/services';

export interface PersistenceStatus {
  hasFailedWrite: boolean;
  /** The keys and paths whose content could not be read or failed validation. */
  unreadableNames: string[];
}

/**
 * Validated JSON records (key-value storage) and JSON files. A load returns null for a missing or
 * unreadable value. Saves and removals are queued, and failures are reported through statusStore.
 */
export interface Persistence {
  statusStore: StoreApi<PersistenceStatus>;
  loadRecord<T>(key: string, schema: ZodType<T>): Promise<T | null>;
  loadRecords<T>(keyPrefix: string, schema: ZodType<T>): Promise<T[]>;
  saveRecord(key: string, value: unknown): void;
  removeRecord(key: string): void;
  loadFile<T>(path: string, schema: ZodType<T>): Promise<T | null>;
  saveFile(path: string, value: unknown): void;
  removeFile(path: string): void;
  removeDirectory(directoryPath: string): void;
  /** Attempts every queued write, and returns whether all succeeded. */
  flushWrites(): Promise<boolean>;
}

interface TextStorage {
  readText(name: string): Promise<string | null>;
  writeText(name: string, text: string): Promise<void>;
}

/** An unreadable value is copied to this prefix plus its name before a save replaces it. */
export const UNREADABLE_PREFIX = 'unreadable/';

export function createPersistence({
  keyValueStorage,
  fileStorage,
}: Pick<Services, 'keyValueStorage' | 'fileStorage'>): Persistence {
  const statusStore = createStore<PersistenceStatus>(() => ({
    hasFailedWrite: false,
    unreadableNames: [],
  }));
  const queue = createWriteQueue((succeeded) =>
    statusStore.setState({ hasFailedWrite: !succeeded }),
  );
  const recordStorage: TextStorage = {
    readText: (key) => keyValueStorage.getItem(key),
    writeText: (key, text) => keyValueStorage.setItem(key, text),
  };

  function setUnreadable(name: string, isUnreadable: boolean): void {
    const otherNames = statusStore.getState().unreadableNames.filter((other) => other !== name);
    statusStore.setState({ unreadableNames: isUnreadable ? [...otherNames, name] : otherNames });
  }

  function parseValue<T>(name: string, text: string, schema: ZodType<T>): T | null {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      setUnreadable(name, true);
      return null;
    }
  }

  async function loadValue<T>(
    storage: TextStorage,
    name: string,
    schema: ZodType<T>,
  ): Promise<T | null> {
    const text = await storage.readText(name).catch(() => {
      setUnreadable(name, true);
      return null;
    });
    return text === null ? null : parseValue(name, text, schema);
  }

  function saveValue(storage: TextStorage, name: string, value: unknown): void {
    queue.enqueueWrite(name, async () => {
      const isUnreadable = statusStore.getState().unreadableNames.includes(name);
      const unreadableText = isUnreadable ? await storage.readText(name) : null;
      if (unreadableText !== null)
        await storage.writeText(UNREADABLE_PREFIX + name, unreadableText);
      await storage.writeText(name, JSON.stringify(value));
      if (isUnreadable) setUnreadable(name, false);
    });
  }

  return {
    statusStore,
    flushWrites: queue.flushWrites,
    loadRecord: (key, schema) => loadValue(recordStorage, key, schema),
    async loadRecords(keyPrefix, schema) {
      const items = await keyValueStorage.getItemsByPrefix(keyPrefix);
      return items
        .map(([key, text]) => parseValue(key, text, schema))
        .filter((value) => value !== null);
    },
    saveRecord: (key, value) => saveValue(recordStorage, key, value),
    removeRecord: (key) => queue.enqueueWrite(key, () => keyValueStorage.removeItem(key)),
    async loadFile(path, schema) {
      await queue.flushWrites();
      return loadValue(fileStorage, path, schema);
    },
    saveFile: (path, value) => saveValue(fileStorage, path, value),
    removeFile: (path) => queue.enqueueWrite(path, () => fileStorage.removeFile(path)),
    removeDirectory(directoryPath) {
      queue.cancelWrites(`${directoryPath}/`);
      queue.enqueueWrite(directoryPath, () => fileStorage.removeDirectory(directoryPath));
    },
  };
}
