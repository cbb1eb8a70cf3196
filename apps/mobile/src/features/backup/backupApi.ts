import { z } from 'zod';

import { SyncError } from './syncErrors';
import type { ApiClient } from '../../api/apiClient';
import { getErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/types';
import { cardSnapshotSchema } from '../cards/cardDocument';

const PAGE_SIZE = 500;
/** A photo or a card full of ink can exceed the default timeout on a slow connection. */
const TRANSFER_OPTIONS = { timeoutMs: 120_000 };

const backupContentSchema = cardSnapshotSchema.extend({
  /** Unique to an upload, so that a phone recognizes its own after a lost response. */
  versionId: z.guid(),
});

export interface BackupDocument {
  content: z.infer<typeof backupContentSchema>;
  photoId: string | null;
}

export interface Backup extends BackupDocument {
  revision: number;
}

type Bytes = Uint8Array<ArrayBuffer>;

export interface BackupApi {
  listBackups(): Promise<ApiSchemas['CardSummary'][]>;
  getBackup(cardId: string): Promise<Backup>;
  /** Returns the new revision. */
  putBackup(document: BackupDocument, baseRevision: number): Promise<number>;
  deleteBackup(cardId: string, baseRevision: number): Promise<void>;
  /** Returns null if the server does not hold the photo. */
  getPhoto(cardId: string, photoId: string): Promise<Bytes | null>;
  putPhoto(cardId: string, photoId: string, bytes: Bytes): Promise<void>;
}

/** Every request rejects once isSessionCurrent is false, so no card reaches another account. */
export function createBackupApi(api: ApiClient, isSessionCurrent: () => boolean): BackupApi {
  const sendRequest: ApiClient['sendRequest'] = async (operation, options) => {
    if (!isSessionCurrent()) throw new SyncError('session_changed');
    const data = await api.sendRequest(operation, options);
    if (!isSessionCurrent()) throw new SyncError('session_changed');
    return data;
  };

  async function listBackups(cursor?: string): Promise<ApiSchemas['CardSummary'][]> {
    const { cards, nextCursor } = await sendRequest((client) =>
      client.GET('/cards', { params: { query: { cursor, limit: PAGE_SIZE } } }),
    );
    return nextCursor ? [...cards, ...(await listBackups(nextCursor))] : cards;
  }

  return {
    listBackups,

    async getBackup(id) {
      const { content, photoId, revision } = await sendRequest(
        (client) => client.GET('/cards/{id}', { params: { path: { id } } }),
        TRANSFER_OPTIONS,
      );
      const { data } = backupContentSchema.safeParse(content);
      if (data?.card.id !== id) throw new SyncError('format_unsupported');
      return { content: data, photoId, revision };
    },

    async putBackup({ content, photoId }, baseRevision) {
      const params = { path: { id: content.card.id }, header: { 'If-Match': `"${baseRevision}"` } };
      const { revision } = await sendRequest(
        (client) => client.PUT('/cards/{id}', { params, body: { content, photoId } }),
        TRANSFER_OPTIONS,
      );
      return revision;
    },

    async deleteBackup(id, baseRevision) {
      const params = { path: { id }, header: { 'If-Match': `"${baseRevision}"` } };
      await sendRequest((client) => client.DELETE('/cards/{id}', { params }));
    },

    async getPhoto(id, photoId) {
      const params = { path: { id }, query: { photoId } };
      try {
        const buffer = await sendRequest(
          (client) => client.GET('/cards/{id}/photo', { params, parseAs: 'arrayBuffer' }),
          TRANSFER_OPTIONS,
        );
        return new Uint8Array(buffer);
      } catch (error) {
        if (getErrorCode(error) === 'not_found') return null;
        throw error;
      }
    },

    async putPhoto(id, photoId, bytes) {
      await sendRequest(
        (client) =>
          client.PUT('/cards/{id}/photo', {
            params: { path: { id }, query: { photoId } },
            headers: { 'Content-Type': 'image/jpeg' },
            // The generated type of a binary body is string, so the serializer supplies the bytes.
            body: '',
            bodySerializer: () => bytes,
          }),
        TRANSFER_OPTIONS,
      );
    },
  };
}
