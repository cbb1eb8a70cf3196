import { type ReactNode, useMemo, useState } from 'react';

import { useCardExport } from '../../card-maker/export/useCardExport';
import type { CardImage } from '../sheets/cardSheet';

interface CardImageState {
  /** Undefined until an export has succeeded. */
  image: CardImage | undefined;
  hasFailed: boolean;
  /** Exports the card's PNG, unless image exists. */
  loadImage(): Promise<void>;
  /** Must be mounted for an export to finish. */
  exportView: ReactNode;
}

export function useCardImage(cardId: string): CardImageState {
  const { exportPng, exportView, format } = useCardExport(cardId);
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const image = useMemo(() => (uri && format ? { uri, format } : undefined), [uri, format]);

  async function loadImage(): Promise<void> {
    if (uri !== undefined) return;
    setHasFailed(false);
    try {
      setUri((await exportPng()).uri);
    } catch {
      setHasFailed(true);
    }
  }

  return { image, hasFailed, loadImage, exportView };
}
