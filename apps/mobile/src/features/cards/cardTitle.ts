import type { TFunction } from 'i18next';

import type { Card } from './card';

export type TitleFields = Pick<Card, 'title' | 'occasion' | 'recipient'>;

export function getCardTitle(card: TitleFields, t: TFunction<'cards'>): string {
  const title = card.title.trim();
  const recipient = card.recipient.trim();
  if (title !== '') return title;
  if (recipient === '') return t(`titles.${card.occasion}`);
  return t(`titlesWithRecipient.${card.occasion}`, { recipient });
}
