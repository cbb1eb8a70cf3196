import type { ReactNode } from 'react';

import { CardPreview } from './renderer/CardPreview';
import { useCardContent } from './renderer/useCardContent';

interface Props {
  cardId: string;
  width: number;
  height: number;
}

/** The card as it is now, fitted in width × height. It is drawn from the documents, not from a file. */
export function CardThumbnail({ cardId, width, height }: Props): ReactNode {
  return <CardPreview content={useCardContent(cardId)} width={width} height={height} />;
}
