import type { PrintDocument, Printing } from '../../src/services/printing';

export class FakePrinting implements Printing {
  readonly printedDocuments: PrintDocument[] = [];
  readonly pdfDocuments: PrintDocument[] = [];
  private isFailing = false;

  printDocument = async (document: PrintDocument): Promise<void> => {
    if (this.isFailing) throw new Error('printDocument failed');
    this.printedDocuments.push(document);
  };

  createPdf = async (document: PrintDocument): Promise<string> => {
    if (this.isFailing) throw new Error('createPdf failed');
    this.pdfDocuments.push(document);
    return `file:///cache/document-${this.pdfDocuments.length}.pdf`;
  };

  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }
}
