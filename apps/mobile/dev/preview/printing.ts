import type { PrintDocument, Printing } from '../../src/services/printing';

const PRINT_FRAME_ID = 'print-frame';

function createDocumentUrl({ html, pageWidth, pageHeight }: PrintDocument): string {
  const pageStyle = `<style>@page { size: ${pageWidth}pt ${pageHeight}pt; margin: 0 }</style>`;
  return URL.createObjectURL(new Blob([html, pageStyle], { type: 'text/html;charset=utf-8' }));
}

export const previewPrinting: Printing = {
  async printDocument(printDocument) {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.src = createDocumentUrl(printDocument);
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  /** A page cannot create a PDF file, so this returns the HTML that a phone would render. */
  createPdf: async (printDocument) => createDocumentUrl(printDocument),
};
