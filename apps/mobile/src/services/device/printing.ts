import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';

import type { PrintDocument, Printing } from '../printing';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';
/** In code points. At 4 bytes each, the name stays within the file systems' limit of 255 bytes. */
const MAX_FILE_STEM_LENGTH = 60;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Keeps only the words of title, which the user can edit, so the name has no reserved character. */
function getPdfFileName(title: string): string {
  const stem = ['Ttobak', ...(title.match(WORD_PATTERN) ?? [])].join('-');
  return `${[...stem].slice(0, MAX_FILE_STEM_LENGTH).join('')}.pdf`;
}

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

  async createPdf(document) {
    // expo-print names its file with a UUID, and the share sheet shows the file name.
    const { uri } = await printToFileAsync(getPrintOptions(document));
    const namedFile = new File(Paths.cache, getPdfFileName(document.title));
    new File(uri).moveSync(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
