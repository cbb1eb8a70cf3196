import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { getSourceMessage, sourceMessageSchema } from './sourceMessage';
import { createTranslation, TONE_ADJUSTMENTS, type Translation } from './translation';
import type { ApiErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/types';
import type { Card } from '../cards/card';

/** A request that has no result yet. It is stored before it is sent, and removed on success. */
export const pendingRequestSchema = z.object({
  cardId: z.guid(),
  idempotencyKey: z.guid(),
  message: sourceMessageSchema,
  options: z.object({
    mode: z.enum(['ai', 'plain']),
    toneAdjustment: z.enum(TONE_ADJUSTMENTS).optional(),
  }),
  /** True once the user has closed the error or chosen other Korean. The key stays reusable. */
  isDismissed: z.boolean(),
});

export type PendingRequest = z.infer<typeof pendingRequestSchema>;
export type TranslationOptions = PendingRequest['options'];

export interface RequestError {
  code: ApiErrorCode;
  retryAfterSeconds?: number;
}

export interface TranslationRequest extends PendingRequest {
  /** Null while the request is in flight. */
  error: RequestError | null;
}

export function isInFlight(request: TranslationRequest | undefined): boolean {
  return request?.error === null;
}

/** Returns request if the card's message is unchanged since it was sent, so that its key applies. */
export function getReusableRequest(
  request: TranslationRequest | undefined,
  card: Card,
): TranslationRequest | undefined {
  return request && shallow(request.message, getSourceMessage(card)) ? request : undefined;
}

/** The translation's id is the idempotency key, so a replayed response is stored only once. */
export function convertResponse(
  { idempotencyKey, message, options }: PendingRequest,
  { korean, gloss, engine, recipientHangul }: ApiSchemas['TranslateResponse'],
  now: Date,
): Translation {
  return {
    ...createTranslation(idempotencyKey, now, message, { koreanText: korean, gloss, engine }),
    toneAdjustment: options.toneAdjustment ?? null,
    nameSuggestion: recipientHangul
      ? { recipient: message.recipient, hangul: recipientHangul }
      : null,
  };
}
