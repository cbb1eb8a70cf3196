import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTextDirection } from '../../../locales/languages';
import { useLanguage } from '../../../locales/useLanguage';
import type { PrintDocument } from '../../../services/printing';
import { useServices } from '../../../services/services';
import { parseLetter } from '../../card-maker/text/cardLetter';
import { useCard, useCardTitle } from '../../cards/cardHooks';
import { getLetterText } from '../../cards/letter';
import { CARD_PRINT_SIZES, type CardImage, createCardSheet } from '../sheets/cardSheet';
import { PAPER_SIZES, type PaperId } from '../sheets/paper';
import { createPracticeSheet } from '../sheets/practiceSheet';
import { createPrintDocument } from '../sheets/printDocument';
import type { PrintSheet, SheetType } from '../sheets/sheet';
import { createTracingSheet } from '../sheets/tracingSheet';

interface Options {
  cardId: string;
  sheetType: SheetType;
  paperId: PaperId | undefined;
  cardImage: CardImage | undefined;
}

export interface PreparedSheet {
  sheet: PrintSheet;
  /** One sentence that explains the sheet. */
  summary: string;
  createDocument(): Promise<PrintDocument>;
}

/** Returns the sheet of sheetType, or undefined while an option that it needs is undefined. */
export function usePrintSheet({
  cardId,
  sheetType,
  paperId,
  cardImage,
}: Options): PreparedSheet | undefined {
  const { t } = useTranslation('worksheet');
  const { fileStorage } = useServices();
  const language = useLanguage();
  const card = useCard(cardId);
  const cardTitle = useCardTitle(card);

  return useMemo(() => {
    if (paperId === undefined) return undefined;
    const paper = PAPER_SIZES[paperId];
    const context = { paper, cardTitle, direction: getTextDirection(language), t };
    const title = `${t(`sheets.${sheetType}.tab`)} · ${cardTitle}`;

    if (sheetType !== 'card') {
      const sheet =
        sheetType === 'practice'
          ? createPracticeSheet(getLetterText(card), context)
          : createTracingSheet(parseLetter(card), card.occasion, paper);
      return {
        sheet,
        summary: t(`sheets.${sheetType}.summary`),
        createDocument: async () => createPrintDocument(sheet, title, language),
      };
    }

    if (cardImage === undefined) return undefined;
    return {
      sheet: createCardSheet(cardImage, context),
      summary: t('sheets.card.summary', { ...CARD_PRINT_SIZES[cardImage.format] }),
      async createDocument() {
        // The web view that prints cannot load local files.
        const uri = `data:image/png;base64,${await fileStorage.readTemporaryBase64(cardImage.uri)}`;
        return createPrintDocument(
          createCardSheet({ ...cardImage, uri }, context),
          title,
          language,
        );
      },
    };
  }, [card, cardImage, cardTitle, fileStorage, language, paperId, sheetType, t]);
}
