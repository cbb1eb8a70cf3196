import { readPngDataUri } from './readPngDataUri';
import { FakeFileStorage } from '../../../../dev/fakes/FakeFileStorage';

// The fake imports the text of a URI as the content of the file.
const LONG_URI = `file:///cache/${'카드'.repeat(50_000)}.png`;

it('encodes every byte of a large file', async () => {
  const dataUri = await readPngDataUri(LONG_URI, new FakeFileStorage());

  expect(dataUri).toBe(`data:image/png;base64,${Buffer.from(LONG_URI).toString('base64')}`);
});

it('leaves no file behind', async () => {
  const fileStorage = new FakeFileStorage();

  await readPngDataUri('file:///cache/card.png', fileStorage);

  expect(fileStorage.files.size).toBe(0);
});
