/** Persistent storage for small records. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the [key, value] pair of every key that starts with keyPrefix. */
  getItemsByPrefix(keyPrefix: string): Promise<[key: string, value: string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
