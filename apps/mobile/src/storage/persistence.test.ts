import { z } from 'zod';

import { createPersistence, UNREADABLE_PREFIX } from './persistence';
import { createFakeServices } from '../../dev/fakes/createFakeServices';

const schema = z.object({ count: z.number() });

function createSubject() {
  const services = createFakeServices();
  return { ...services, persistence: createPersistence(services) };
}

it('loads a saved record', async () => {
  const { persistence } = createSubject();

  persistence.saveRecord('counter', { count: 1 });
  await persistence.flushWrites();

  expect(await persistence.loadRecord('counter', schema)).toEqual({ count: 1 });
});

it('loads a file whose write is still queued', async () => {
  const { persistence } = createSubject();

  persistence.saveFile('cards/a/design.json', { count: 1 });

  expect(await persistence.loadFile('cards/a/design.json', schema)).toEqual({ count: 1 });
});

it('coalesces consecutive saves of one record into one write', async () => {
  const { persistence, keyValueStorage } = createSubject();

  for (const count of [1, 2, 3]) persistence.saveRecord('counter', { count });
  await persistence.flushWrites();

  expect(keyValueStorage.writeCount).toBe(1);
});

it('stores a value that is saved during the write of the previous value', async () => {
  const { persistence, keyValueStorage } = createSubject();
  jest
    .spyOn(keyValueStorage, 'setItem')
    .mockImplementationOnce(async () => persistence.saveRecord('counter', { count: 2 }));

  persistence.saveRecord('counter', { count: 1 });
  await persistence.flushWrites();

  expect(keyValueStorage.items.get('counter')).toBe('{"count":2}');
});

describe.each([
  ['truncated JSON', '{"count":'],
  ['a wrong field type', '{"count":"1"}'],
])('a record with %s', (_description, text) => {
  async function loadWithUnreadableRecord() {
    const subject = createSubject();
    subject.keyValueStorage.items.set('item:1', text).set('item:2', '{"count":2}');
    return { ...subject, records: await subject.persistence.loadRecords('item:', schema) };
  }

  it('does not stop the other records from loading', async () => {
    const { records } = await loadWithUnreadableRecord();

    expect(records).toEqual([{ count: 2 }]);
  });

  it('is reported', async () => {
    const { persistence } = await loadWithUnreadableRecord();

    expect(persistence.statusStore.getState().unreadableNames).toEqual(['item:1']);
  });

  it('is copied before a save replaces it', async () => {
    const { persistence, keyValueStorage } = await loadWithUnreadableRecord();

    persistence.saveRecord('item:1', { count: 1 });
    await persistence.flushWrites();

    expect(keyValueStorage.items.get(`${UNREADABLE_PREFIX}item:1`)).toBe(text);
  });
});

it('reports a failed write', async () => {
  const { persistence, fileStorage } = createSubject();
  fileStorage.setFull(true);

  persistence.saveFile('cards/a/design.json', { count: 1 });
  await persistence.flushWrites();

  expect(persistence.statusStore.getState().hasFailedWrite).toBe(true);
});

it('completes a failed write on the next flush', async () => {
  const { persistence, fileStorage } = createSubject();
  fileStorage.setFull(true);
  persistence.saveFile('cards/a/design.json', { count: 1 });
  await persistence.flushWrites();

  fileStorage.setFull(false);
  await persistence.flushWrites();

  expect(await fileStorage.readText('cards/a/design.json')).toBe('{"count":1}');
});

it('cancels the failed writes of a removed directory', async () => {
  const { persistence, fileStorage } = createSubject();
  fileStorage.setFull(true);
  persistence.saveFile('cards/a/design.json', { count: 1 });

  persistence.removeDirectory('cards/a');

  expect(await persistence.flushWrites()).toBe(true);
});
