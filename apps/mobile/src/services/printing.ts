/** A self-contained HTML document and its page size in points (1/72 inch). Pages have no margins. */
export interface PrintDocument {
  title: string;
  html: string;
  pageWidth: number;
  pageHeight: number;
}

export interface Printing {
  /** Opens the system print dialog. Also resolves when the user cancels it. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Renders document to a temporary PDF file, named after its title, and returns its URI. */
  createPdf(document: PrintDocument): Promise<string>;
}
