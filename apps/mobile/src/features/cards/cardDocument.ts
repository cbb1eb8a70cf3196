import { z, type ZodType } from 'zod';

import { cardSchema } from './card';
import { SCHEMA_VERSION } from '../../storage/schemaVersion';

export const CARD_DOCUMENT_NAMES = ['translations', 'practice', 'design', 'ink'] as const;

export type CardDocumentName = (typeof CARD_DOCUMENT_NAMES)[number];

/** A JSON file in a card's directory. The feature that owns the file defines its schema. */
export interface CardDocumentType<Value> {
  name: CardDocumentName;
  schema: ZodType<Value>;
}

/** A card with its documents, as a backup holds it. A document that does not exist is null. */
export const cardSnapshotSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  card: cardSchema,
  documents: z.record(z.enum(CARD_DOCUMENT_NAMES), z.unknown()),
});

export type CardSnapshot = z.infer<typeof cardSnapshotSchema>;

export const CARD_KEY_PREFIX = 'card:';

export function getCardKey(cardId: string): string {
  return CARD_KEY_PREFIX + cardId;
}

export function getCardDirectory(cardId: string): string {
  return `cards/${cardId}`;
}

export function getDocumentPath(cardId: string, name: CardDocumentName): string {
  return `${getCardDirectory(cardId)}/${name}.json`;
}
