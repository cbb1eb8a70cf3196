import type { FileStorage } from '../../../services/fileStorage';

const TEMPORARY_PATH = 'print-image.png';
/** Keeps the argument list of String.fromCharCode within the engine's limit. */
const CHUNK_BYTE_COUNT = 8192;

function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(''));
}

/** Returns the PNG file at uri as a data URI. The web view that prints cannot load local files. */
export async function readPngDataUri(uri: string, fileStorage: FileStorage): Promise<string> {
  await fileStorage.importFile(uri, TEMPORARY_PATH);
  try {
    const bytes = await fileStorage.readBytes(TEMPORARY_PATH);
    if (bytes === null) throw new Error(`PNG file is missing: uri=${uri}`);
    return `data:image/png;base64,${encodeBase64(bytes)}`;
  } finally {
    await fileStorage.removeFile(TEMPORARY_PATH);
  }
}
