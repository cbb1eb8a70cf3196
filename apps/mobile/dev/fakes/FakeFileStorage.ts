import { FakeDisk } from './FakeDisk';
import { getDescendantPaths, getEntryNames } from './filePaths';
import type { FileStorage } from '../../src/services/fileStorage';

export class FakeFileStorage extends FakeDisk implements FileStorage {
  /** File contents by path. */
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  readText = async (path: string): Promise<string | null> => {
    const bytes = this.files.get(path);
    return bytes ? new TextDecoder().decode(bytes) : null;
  };

  writeText = (path: string, text: string): Promise<void> =>
    this.writeBytes(path, new TextEncoder().encode(text));

  readBytes = async (path: string): Promise<Uint8Array<ArrayBuffer> | null> =>
    this.files.get(path) ?? null;

  writeBytes = async (path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> => {
    this.recordWrite(bytes.length);
    this.files.set(path, bytes);
  };

  /** The content of a temporary file is the text of its URI. */
  importFile = (sourceUri: string, path: string): Promise<void> => this.writeText(path, sourceUri);

  readTemporaryBase64 = async (sourceUri: string): Promise<string> => btoa(sourceUri);

  getUri = async (path: string): Promise<string | null> =>
    this.files.has(path) ? `file:///documents/${path}` : null;

  listDirectory = async (directoryPath: string): Promise<string[]> =>
    getEntryNames([...this.files.keys()], directoryPath);

  removeFile = async (path: string): Promise<void> => {
    this.files.delete(path);
  };

  removeDirectory = async (directoryPath: string): Promise<void> => {
    for (const path of getDescendantPaths([...this.files.keys()], directoryPath)) {
      this.files.delete(path);
    }
  };
}
