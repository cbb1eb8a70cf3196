/**
 * Files under the document directory. Every path is relative to it. A write creates missing parent
 * directories and replaces the file atomically. A read of a missing file returns null.
 */
export interface FileStorage {
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  writeBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Copies the temporary file at sourceUri, such as a picked photo, to path. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the content of the temporary file at sourceUri in Base64. Rejects if it is missing. */
  readTemporaryBase64(sourceUri: string): Promise<string>;
  /** Returns a URI that Image can display, or null if the file is missing. Never persist it. */
  getUri(path: string): Promise<string | null>;
  /** Returns the entry names of directoryPath, or an empty array if it is missing. */
  listDirectory(directoryPath: string): Promise<string[]>;
  /** Does nothing if the file is missing. */
  removeFile(path: string): Promise<void>;
  /** Removes directoryPath recursively. Does nothing if it is missing. */
  removeDirectory(directoryPath: string): Promise<void>;
}
