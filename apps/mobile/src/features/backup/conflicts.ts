import type { Backup } from './backupApi';
import {
  commitWrites,
  exportLocalCard,
  getLocalPhotoPath,
  getLocalUpdatedAt,
  writePhoto,
} from './localCards';
import type { SyncContext } from './syncContext';
import { SyncError } from './syncErrors';
import type { CardSyncState } from './syncRules';
import { getErrorCode } from '../../api/apiError';
import { createI18n } from '../../locales/i18n';
import type { Language } from '../../locales/languages';
import type { Card } from '../cards/card';
import { type CardSnapshot, cardSnapshotSchema } from '../cards/cardDocument';
import { getSnapshotPhotoId } from '../cards/cardPhoto';
import { getCardTitle } from '../cards/cardTitle';

function getCopyTitle(card: Card, language: Language): string {
  const i18n = createI18n(language);
  const title = getCardTitle(card, i18n.getFixedT(null, 'cards'));
  return i18n.t('backup:copyTitle', { title });
}

function serializeSnapshot(snapshot: CardSnapshot): string {
  return JSON.stringify(cardSnapshotSchema.parse(snapshot));
}

/** The copy's card id is the backup's versionId, so a repeated attempt makes no second copy. */
async function copyBackup(context: SyncContext, { content, photoId }: Backup): Promise<void> {
  const { services, backupApi, language } = context;
  const card = {
    ...content.card,
    id: content.versionId,
    title: getCopyTitle(content.card, language),
  };
  const photoBytes = photoId === null ? null : await backupApi.getPhoto(content.card.id, photoId);
  const copy = {
    content: { ...content, card, versionId: services.system.createUuid() },
    photoId: photoBytes === null ? null : photoId,
  };
  try {
    if (photoId && photoBytes) await backupApi.putPhoto(card.id, photoId, photoBytes);
    await backupApi.putBackup(copy, 0);
  } catch (error) {
    const isAlreadyCopied = ['revision_conflict', 'card_deleted'].includes(getErrorCode(error));
    if (!isAlreadyCopied) throw error;
  }
}

/**
 * Resolves edits on two phones. The server's version becomes a new card, and the local version, which
 * may be open in an editor, keeps the id. The next pass uploads the one and downloads the other.
 */
export async function keepBothVersions(
  context: SyncContext,
  { record: { ownerId, cardId } }: CardSyncState,
): Promise<void> {
  const backup = await context.backupApi.getBackup(cardId);
  const snapshot = await exportLocalCard(context, cardId);
  const isIdentical = serializeSnapshot(snapshot) === serializeSnapshot(backup.content);
  if (!isIdentical) await copyBackup(context, backup);
  const syncedUpdatedAt = isIdentical ? snapshot.card.updatedAt : null;
  context.records.saveRecord({ ownerId, cardId, revision: backup.revision, syncedUpdatedAt });
}

/** Keeps the local edits of a card that another phone deleted. The server never reuses a deleted id. */
export async function moveCardToNewId(
  context: SyncContext,
  { record: { cardId } }: CardSyncState,
): Promise<void> {
  const { services, cards } = context;
  const snapshot = await exportLocalCard(context, cardId);
  const photoId = getSnapshotPhotoId(snapshot);
  const newCardId = services.system.createUuid();
  if (photoId !== null) {
    const bytes = await services.fileStorage.readBytes(getLocalPhotoPath(cardId, photoId));
    if (bytes !== null) await writePhoto(context, getLocalPhotoPath(newCardId, photoId), bytes);
  }

  cards.importCard({ ...snapshot, card: { ...snapshot.card, id: newCardId } });
  try {
    await commitWrites(context);
    if (getLocalUpdatedAt(context, cardId) !== snapshot.card.updatedAt) {
      throw new SyncError('card_changed');
    }
  } catch (error) {
    cards.deleteCard(newCardId);
    throw error;
  }
  cards.deleteCard(cardId);
}
