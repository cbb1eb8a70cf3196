import { z } from 'zod';

import { LANGUAGES } from '../../locales/languages';

export const OCCASIONS = ['birthday', 'comeback', 'concert', 'thanks', 'other'] as const;
export const ADDRESS_TERMS = ['nim', 'ssi', 'oppa', 'eonni', 'nuna', 'hyeong'] as const;
export const CARD_STEPS = ['write', 'translate', 'practise', 'decorate'] as const;
const CARD_STATUSES = ['draft', 'translated', 'practised', 'finished'] as const;

export const MAX_NAME_LENGTH = 40;
export const MAX_SOURCE_TEXT_LENGTH = 500;
export const MAX_KOREAN_TEXT_LENGTH = 300;

// The schema has no length limits: a draft keeps over-limit text, and the screens block the next step.
export const cardSchema = z.object({
  id: z.guid(),
  /** The user's own name for the card. When empty, the title derives from occasion and recipient. */
  title: z.string(),
  occasion: z.enum(OCCASIONS),
  recipient: z.string(),
  addressTerm: z.enum(ADDRESS_TERMS),
  senderName: z.string(),
  sourceLang: z.enum(LANGUAGES),
  sourceText: z.string(),
  /** The body only. composeLetter adds the salutation and the sign-off. */
  koreanText: z.string(),
  translationId: z.guid().nullable(),
  status: z.enum(CARD_STATUSES),
  /** The furthest step opened. It can be ahead of status, because practice can be skipped. */
  reachedStep: z.enum(CARD_STEPS),
  createdAt: z.iso.datetime(),
  /** Increases with every change to the card or to one of its documents. */
  updatedAt: z.iso.datetime(),
});

export type Card = z.infer<typeof cardSchema>;
export type CardChanges = Partial<Omit<Card, 'id' | 'createdAt' | 'updatedAt'>>;
export type Occasion = Card['occasion'];
export type AddressTerm = Card['addressTerm'];
export type CardStatus = Card['status'];
export type CardStep = Card['reachedStep'];

export type DraftDefaults = Pick<Card, 'sourceLang' | 'senderName'>;

export function createEmptyCard(id: string, now: Date, defaults: DraftDefaults): Card {
  return {
    id,
    title: '',
    occasion: 'birthday',
    recipient: '',
    addressTerm: 'nim',
    sourceText: '',
    koreanText: '',
    translationId: null,
    status: 'draft',
    reachedStep: 'write',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...defaults,
  };
}

/** Applies changes. updatedAt increases even if the clock was set back, since backup compares it. */
export function applyCardChanges(card: Card, changes: CardChanges, now: Date): Card {
  const updatedAt = new Date(Math.max(now.getTime(), Date.parse(card.updatedAt) + 1));
  return { ...card, ...changes, updatedAt: updatedAt.toISOString() };
}

/** Returns the later of card.status and status, so that a status never moves backward. */
export function advanceStatus(card: Card, status: CardStatus): CardStatus {
  return CARD_STATUSES.indexOf(status) > CARD_STATUSES.indexOf(card.status) ? status : card.status;
}

export function hasReachedStep(card: Pick<Card, 'reachedStep'>, step: CardStep): boolean {
  return CARD_STEPS.indexOf(step) <= CARD_STEPS.indexOf(card.reachedStep);
}
