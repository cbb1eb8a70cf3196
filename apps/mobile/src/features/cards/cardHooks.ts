import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Card } from './card';
import type { CardDocumentType } from './cardDocument';
import type { CardRepository } from './cardRepository';
import { getCardTitle, type TitleFields } from './cardTitle';
import { createRequiredContext } from '../../services/context';

export const [CardRepositoryContext, useCardRepository] =
  createRequiredContext<CardRepository>('CardRepositoryContext');

export function useCardIds(): string[] {
  return useStore(useCardRepository().listStore, (state) => state.cardIds);
}

export function useCard(cardId: string): Card {
  return useStore(useCardRepository().getCardStore(cardId), (state) => state.card);
}

/** Returns undefined while the document loads, and null if the card has none. */
export function useCardDocument<Value>(
  cardId: string,
  type: CardDocumentType<Value>,
): Value | null | undefined {
  const cards = useCardRepository();
  const value = useStore(cards.getCardStore(cardId), (state) => state.documents[type.name]);

  useEffect(() => {
    if (value === undefined) void cards.loadDocument(cardId, type);
  }, [cards, cardId, type, value]);

  return value as Value | null | undefined;
}

export function useCardTitle(card: TitleFields): string {
  return getCardTitle(card, useTranslation('cards').t);
}
