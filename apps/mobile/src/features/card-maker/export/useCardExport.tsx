import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { View } from 'react-native';

import { ExportView, type ExportViewProps } from './ExportView';
import { loadExportContent } from './loadExportContent';
import { useServices } from '../../../services/services';
import type { PixelSize } from '../../../services/viewCapture';
import { useCardRepository } from '../../cards/cardHooks';
import { type CardFormat, FORMAT_PIXEL_SIZES } from '../design/formats';
import { useCardDesign } from '../design/useCardDesign';
import { loadCardFonts } from '../text/fonts';

/** A temporary PNG file. */
export interface ExportedCard extends PixelSize {
  uri: string;
}

interface CardExport {
  /** Mount this outside any scroll view. It takes no space, and is null between exports. */
  exportView: ReactNode;
  /** Rejects if the card cannot be drawn. Calls during an export share its result. */
  exportPng(): Promise<ExportedCard>;
  /** Undefined while the design loads. */
  format: CardFormat | undefined;
}

export function useCardExport(cardId: string): CardExport {
  const services = useServices();
  const cards = useCardRepository();
  const format = useCardDesign(cardId)?.format;
  const [viewProps, setViewProps] = useState<ExportViewProps | null>(null);
  const pendingExport = useRef<Promise<ExportedCard> | null>(null);

  const exportPng = useCallback(() => {
    async function captureCard(): Promise<ExportedCard> {
      const [content] = await Promise.all([
        loadExportContent(cardId, cards, services),
        loadCardFonts(),
      ]);
      const view = await new Promise<View>((onReady, onError) =>
        setViewProps({ content, onReady, onError }),
      );
      const size = FORMAT_PIXEL_SIZES[content.design.format];
      return { uri: await services.viewCapture.capturePng(view, size), ...size };
    }

    pendingExport.current ??= captureCard().finally(() => {
      pendingExport.current = null;
      setViewProps(null);
    });
    return pendingExport.current;
  }, [cardId, cards, services]);

  return { exportView: viewProps && <ExportView {...viewProps} />, exportPng, format };
}
