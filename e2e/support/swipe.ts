import type { Locator } from '@playwright/test';

import { drawStrokes } from './strokes';
import { getTextDirection, type Language } from '../../apps/mobile/src/locales/languages';

/** Drags row from its trailing edge to its leading edge. */
export async function swipeRow(row: Locator, language: Language): Promise<void> {
  const points = [
    { x: 0.8, y: 0.5 },
    { x: 0.2, y: 0.5 },
  ];
  await drawStrokes(row, [getTextDirection(language) === 'rtl' ? points.reverse() : points]);
}
