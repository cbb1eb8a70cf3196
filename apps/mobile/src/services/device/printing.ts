import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';

import type { PrintDocument, Printing } from '../printing';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Android takes whole points. Rounding down would push the end of each page onto an extra one. */
function getPrintOptions({ html, pageWidth, pageHeight }: PrintDocument): FilePrintOptions {
  return { html, width: Math.ceil(pageWidth), height: Math.ceil(pageHeight) };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_ERROR_CODE;
}

export const devicePrinting: Printing = {
  async printDocument(document) {
    try {
      await printAsync(getPrintOptions(document));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  createPdf: async (document) => (await printToFileAsync(getPrintOptions(document))).uri,
};
