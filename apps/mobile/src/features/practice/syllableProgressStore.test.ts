import { loadSyllableProgressStore } from './syllableProgressStore';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createPersistence } from '../../storage/persistence';

const FIRST_INK = [{ points: [[0.1, 0.1, 0]] }];
const SECOND_INK = [{ points: [[0.2, 0.2, 0]] }];

async function loadStore(services = createFakeServices()) {
  const persistence = createPersistence(services);
  const store = await loadSyllableProgressStore({ services, persistence });
  return { ...store.getState(), services, persistence };
}

it('loads the latest passing ink after a restart', async () => {
  const { recordPass, persistence, services } = await loadStore();
  recordPass('한', FIRST_INK, false);
  recordPass('한', SECOND_INK, true);
  await persistence.flushWrites();

  const syllables = await (await loadStore(services)).loadSyllables('한글!');

  expect(syllables).toEqual({ 한: expect.objectContaining({ ink: SECOND_INK }), 글: null });
});

it('keeps the time of the first completion', async () => {
  const { recordPass, loadSyllables, services } = await loadStore();
  const expectedTime = services.clock.getNow().toISOString();
  recordPass('한', FIRST_INK, true);
  services.clock.advanceTime(1000);

  recordPass('한', SECOND_INK, false);

  expect((await loadSyllables('한')).한.completedAt).toBe(expectedTime);
});

it('keeps a pass that is recorded during a read', async () => {
  const { recordPass, loadSyllables } = await loadStore();
  const pendingRead = loadSyllables('한');

  recordPass('한', FIRST_INK, false);

  expect((await pendingRead).한.ink).toEqual(FIRST_INK);
});

it('treats a corrupt file as a syllable without progress', async () => {
  const { loadSyllables, services } = await loadStore();
  await services.fileStorage.writeText('syllables/d55c.json', '{');

  expect(await loadSyllables('한')).toEqual({ 한: null });
});
