import type { TFunction } from 'i18next';

import type { PrintSize } from './paper';
import type { TextDirection } from '../../../locales/languages';

export const SHEET_TYPES = ['practice', 'tracing', 'card'] as const;

export type SheetType = (typeof SHEET_TYPES)[number];

/** A printable document. Pages are rendered on demand, so the preview pays only for those in view. */
export interface PrintSheet {
  paper: PrintSize;
  pageCount: number;
  /** Returns a self-contained SVG whose unit is the millimetre. */
  renderPage(pageIndex: number): string;
}

/** What a sheet with printed labels needs. */
export interface SheetContext {
  paper: PrintSize;
  cardTitle: string;
  direction: TextDirection;
  t: TFunction<'worksheet'>;
}

export function renderPages(sheet: PrintSheet): string[] {
  return Array.from({ length: sheet.pageCount }, (_value, index) => sheet.renderPage(index));
}
