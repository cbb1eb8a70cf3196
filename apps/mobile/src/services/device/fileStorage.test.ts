import { File, Paths } from 'expo-file-system';

import { deviceFileStorage as storage } from './fileStorage';

// jest-expo replaces the native FileSystem module with expo-file-system's own in-memory mock.
const PATH = 'cards/1/design.json';

afterEach(async () => {
  jest.restoreAllMocks();
  await storage.removeDirectory('cards');
});

it('creates missing parent directories on write', async () => {
  await storage.writeText(PATH, '한글');

  expect(await storage.readText(PATH)).toBe('한글');
});

it('replaces an existing file', async () => {
  await storage.writeBytes(PATH, new Uint8Array([1, 2, 3]));

  await storage.writeBytes(PATH, new Uint8Array([4]));

  expect(await storage.readBytes(PATH)).toEqual(new Uint8Array([4]));
});

it.each(['readText', 'readBytes', 'getUri'] as const)(
  '%s returns null for a missing file',
  async (method) => {
    expect(await storage[method](PATH)).toBeNull();
  },
);

describe('after a write that fails halfway', () => {
  beforeEach(async () => {
    await storage.writeText(PATH, 'old');
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      this.write('ne');
      throw new Error('No space left on device');
    });
    await expect(storage.writeText(PATH, 'new')).rejects.toThrow('No space');
  });

  it('keeps the previous content', async () => {
    expect(await storage.readText(PATH)).toBe('old');
  });

  it('does not list the partial file', async () => {
    expect(await storage.listDirectory('cards/1')).toEqual(['design.json']);
  });
});

it('recovers a write that stopped after deleting its target', async () => {
  const stagedFile = new File(Paths.document, `${PATH}.staged`);
  stagedFile.create({ intermediates: true });
  stagedFile.write('new');

  expect(await storage.readText(PATH)).toBe('new');
});

it('imports a temporary file', async () => {
  const sourceFile = new File(Paths.cache, 'picked.jpg');
  sourceFile.write('photo');

  await storage.importFile(sourceFile.uri, PATH);

  expect(await storage.readText(PATH)).toBe('photo');
});

it('reads a temporary file in Base64', async () => {
  const sourceFile = new File(Paths.cache, 'card.png');
  sourceFile.write('card');

  expect(await storage.readTemporaryBase64(sourceFile.uri)).toBe(btoa('card'));
});

it('returns a new URI after the content changes', async () => {
  await storage.writeText(PATH, 'old');
  const previousUri = await storage.getUri(PATH);

  await storage.writeText(PATH, 'new');

  expect(await storage.getUri(PATH)).not.toBe(previousUri);
});

it('lists subdirectories by name', async () => {
  await storage.writeText(PATH, '{}');

  expect(await storage.listDirectory('cards')).toEqual(['1']);
});

it('removes a file', async () => {
  await storage.writeText(PATH, '{}');

  await storage.removeFile(PATH);

  expect(await storage.readText(PATH)).toBeNull();
});

it('removes a directory with its files', async () => {
  await storage.writeText(PATH, '{}');

  await storage.removeDirectory('cards/1');

  expect(await storage.listDirectory('cards/1')).toEqual([]);
});

it.each(['removeFile', 'removeDirectory'] as const)('%s ignores a missing path', async (method) => {
  await expect(storage[method]('missing')).resolves.toBeUndefined();
});
