import { parseLetter } from '../../apps/mobile/src/features/card-maker/text/cardLetter';
import { createPracticeSheet } from '../../apps/mobile/src/features/worksheet/sheets/practiceSheet';
import { createPrintDocument } from '../../apps/mobile/src/features/worksheet/sheets/printDocument';
import { createTracingSheet } from '../../apps/mobile/src/features/worksheet/sheets/tracingSheet';
import {
  createLetterFields,
  createSheetContext,
  getSampleMessage,
} from '../../apps/mobile/src/features/worksheet/testing/samples';

export const VECTOR_SHEET_TYPES = ['practice', 'tracing'] as const;

const context = createSheetContext();

export function createSampleSheetHtml(
  sheetType: (typeof VECTOR_SHEET_TYPES)[number],
  characterCount: number,
): string {
  const text = getSampleMessage(characterCount);
  const sheet =
    sheetType === 'practice'
      ? createPracticeSheet(text, context)
      : createTracingSheet(parseLetter(createLetterFields(text)), 'birthday', context.paper);
  return createPrintDocument(sheet, '', 'en').html;
}
