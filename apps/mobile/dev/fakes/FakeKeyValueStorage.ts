import { FakeDisk } from './FakeDisk';
import type { KeyValueStorage } from '../../src/services/keyValueStorage';
import type { SecureStorage } from '../../src/services/secureStorage';

export class FakeKeyValueStorage extends FakeDisk implements KeyValueStorage, SecureStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.items.get(key) ?? null;

  getItemsByPrefix = async (keyPrefix: string): Promise<[string, string][]> =>
    [...this.items].filter(([key]) => key.startsWith(keyPrefix));

  setItem = async (key: string, value: string): Promise<void> => {
    this.recordWrite(new TextEncoder().encode(value).length);
    this.items.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.items.delete(key);
  };
}
