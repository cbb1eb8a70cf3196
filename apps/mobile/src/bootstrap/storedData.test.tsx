// The fixtures are data that a release has written. Never edit them: add a migration instead.
import { screen } from '@testing-library/react-native';

import { createSignedInApp, getCards, PHOTO_BYTES, readPhoto, syncApps } from '../../test/accounts';
import backupFixture from '../../test/fixtures/backup-v1.json';
import storageFixture from '../../test/fixtures/storage-v1.json';
import { createTestApp, renderApp } from '../../test/renderApp';
import { restoreStorage } from '../../test/storageSnapshot';
import { createBackupApi } from '../features/backup/backupApi';
import { DESIGN_DOCUMENT } from '../features/card-maker/design/cardDesign';
import { INK_DOCUMENT } from '../features/card-maker/ink/cardInk';
import { PRACTICE_DOCUMENT } from '../features/practice/practiceDocument';
import { TRANSLATIONS_DOCUMENT } from '../features/translation/translation';

const CARD_ID = backupFixture.content.card.id;
const DOCUMENT_TYPES = [TRANSLATIONS_DOCUMENT, PRACTICE_DOCUMENT, DESIGN_DOCUMENT, INK_DOCUMENT];

function getStoredRecords(keyPrefix) {
  return Object.entries(storageFixture.records)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => JSON.parse(text));
}

describe('phone storage of format version 1', () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp(await restoreStorage(storageFixture));
  });

  it('has no unreadable record', () => {
    expect(app.persistence.statusStore.getState().unreadableNames).toEqual([]);
  });

  it.each([
    ['card:', () => getCards(app).toReversed()],
    ['review:', () => Object.values(app.reviewStore.getState().items)],
    ['settings', () => [app.settingsStore.getState().settings]],
    ['consent', () => [app.settingsStore.getState().consent]],
    ['translationRequest:', () => Object.values(app.translationStore.getState().requests)],
  ])('loads every field of the %s records', (keyPrefix, getLoadedRecords) => {
    expect(getLoadedRecords()).toMatchObject(getStoredRecords(keyPrefix));
  });

  it.each(DOCUMENT_TYPES)('loads every field of the $name document', async (type) => {
    const expected = JSON.parse(storageFixture.files[`cards/${CARD_ID}/${type.name}.json`]);

    expect(await app.cards.loadDocument(CARD_ID, type)).toMatchObject(expected);
  });

  it('finds the photo', async () => {
    expect(await readPhoto(app, CARD_ID)).toEqual([...Buffer.from('JPEG')]);
  });

  it('loads the practice ink', async () => {
    const syllables = await app.syllableProgressStore.getState().loadSyllables('하');

    expect(syllables['하']).toMatchObject(JSON.parse(storageFixture.files['syllables/d558.json']));
  });

  it('keeps the session', () => {
    expect(app.sessionStore.getState().session.user.email).toBe('fan@example.com');
  });

  it('keeps the entitlement', () => {
    expect(app.quotaStore.getState().knownQuota.entitlement.source).toBe('pass7');
  });

  it('resumes copy mode', async () => {
    await renderApp(app, 'CopyMode', { cardId: CARD_ID });

    expect(screen.getByText('2 of 11')).toBeOnTheScreen();
  });

  it('keeps the paper size', async () => {
    await renderApp(app, 'Print', { cardId: CARD_ID });

    expect(screen.getByRole('button', { name: 'Paper size: A4' })).toBeOnTheScreen();
  });
});

describe('a backup of format version 1', () => {
  let app;

  beforeEach(async () => {
    app = await createSignedInApp();
    const backupApi = createBackupApi(app.api, () => true);
    await backupApi.putPhoto(CARD_ID, backupFixture.photoId, new Uint8Array(PHOTO_BYTES));
    await backupApi.putBackup(backupFixture, 0);
    await syncApps(app);
  });

  it('restores every field of the card', () => {
    expect(getCards(app)).toMatchObject([backupFixture.content.card]);
  });

  it.each(DOCUMENT_TYPES)('restores every field of the $name document', async (type) => {
    expect(await app.cards.loadDocument(CARD_ID, type)).toMatchObject(
      backupFixture.content.documents[type.name],
    );
  });

  it('restores the photo', async () => {
    expect(await readPhoto(app, CARD_ID)).toEqual(PHOTO_BYTES);
  });
});
