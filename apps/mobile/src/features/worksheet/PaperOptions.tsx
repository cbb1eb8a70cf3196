import type { ReactNode } from 'react';

export function PaperOptions(_props: { cardId: string; onOpen?(): void }): ReactNode {
  return null;
}
