import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileStorage';

/** Marks a file that is still being written. */
const PARTIAL_SUFFIX = '.partial';
/** Marks a fully written file that has not yet replaced its target. */
const STAGED_SUFFIX = '.staged';

/**
 * Returns the file at path, after moving its staged replacement into position. An overwriting move
 * deletes the target and then renames, so the staged file is what survives a crash between the two.
 */
function resolveFile(path: string): File {
  const file = new File(Paths.document, path);
  const stagedFile = new File(Paths.document, path + STAGED_SUFFIX);
  if (stagedFile.exists) stagedFile.moveSync(file, { overwrite: true });
  return file;
}

/** Synchronous, so that two writes to one path cannot interleave. */
function replaceFile(path: string, writeContent: (partialFile: File) => void): void {
  const partialFile = new File(Paths.document, path + PARTIAL_SUFFIX);
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  writeContent(partialFile);
  partialFile.moveSync(new File(Paths.document, path + STAGED_SUFFIX), { overwrite: true });
  resolveFile(path);
}

export const deviceFileStorage: FileStorage = {
  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    replaceFile(path, (file) => file.write(text));
  },

  async readBytes(path) {
    const file = resolveFile(path);
    return file.exists ? file.bytes() : null;
  },

  async writeBytes(path, bytes) {
    replaceFile(path, (file) => file.write(bytes));
  },

  async importFile(sourceUri, path) {
    replaceFile(path, (file) => new File(sourceUri).copySync(file, { overwrite: true }));
  },

  readTemporaryBase64: async (sourceUri) => new File(sourceUri).base64(),

  async getUri(path) {
    const file = resolveFile(path);
    // Image caches by URI, and would keep showing the previous content of a replaced file.
    return file.exists ? `${file.uri}?modified=${file.lastModified}` : null;
  },

  async listDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    const names = directory
      .list()
      .filter(({ name }) => !name.endsWith(PARTIAL_SUFFIX))
      .map(({ name }) => Paths.basename(name, STAGED_SUFFIX));
    return [...new Set(names)];
  },

  async removeFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  async removeDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
};
