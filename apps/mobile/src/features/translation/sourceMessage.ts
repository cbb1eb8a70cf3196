import type { z } from 'zod';

import { countCharacters } from '../../locales/text';
import { type Card, cardSchema, MAX_NAME_LENGTH, MAX_SOURCE_TEXT_LENGTH } from '../cards/card';

/** The card fields that a translation request sends. */
export const sourceMessageSchema = cardSchema.pick({
  sourceLang: true,
  sourceText: true,
  recipient: true,
  addressTerm: true,
  occasion: true,
});

export type SourceMessage = z.infer<typeof sourceMessageSchema>;

const MAX_FIELD_LENGTHS = {
  sourceText: MAX_SOURCE_TEXT_LENGTH,
  recipient: MAX_NAME_LENGTH,
  senderName: MAX_NAME_LENGTH,
} as const;

/** Any character but whitespace, controls, and format characters such as zero-width spaces. */
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

export type TextFieldName = keyof typeof MAX_FIELD_LENGTHS;

/** Returns text as it is sent and counted. The server refuses NUL, which pasted text can hold. */
export function normalizeSourceText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

export function getFieldLength(card: Card, fieldName: TextFieldName): number {
  return countCharacters(normalizeSourceText(card[fieldName]));
}

/** Returns the number of characters by which a field exceeds its limit, or 0. */
export function getExcessLength(card: Card, fieldName: TextFieldName): number {
  return Math.max(0, getFieldLength(card, fieldName) - MAX_FIELD_LENGTHS[fieldName]);
}

export function hasValidNames(card: Card): boolean {
  return getExcessLength(card, 'recipient') === 0 && getExcessLength(card, 'senderName') === 0;
}

export function isTranslatable(card: Card): boolean {
  return (
    VISIBLE_CHARACTER.test(card.sourceText) &&
    getExcessLength(card, 'sourceText') === 0 &&
    hasValidNames(card)
  );
}

export function getSourceMessage(card: Card): SourceMessage {
  return {
    sourceLang: card.sourceLang,
    sourceText: normalizeSourceText(card.sourceText),
    recipient: normalizeSourceText(card.recipient),
    addressTerm: card.addressTerm,
    occasion: card.occasion,
  };
}
