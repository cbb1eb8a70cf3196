import type { ReactNode } from 'react';

export function CardThumbnail(_props: {
  cardId: string;
  width: number;
  height: number;
}): ReactNode {
  return null;
}
