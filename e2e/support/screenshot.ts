import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const FRAME_INTERVAL_MS = 150;
/** Bounds the wait on a screen whose animation loops. */
const MAX_FRAME_COUNT = 6;

/** Writes a screenshot to outputPath once the fonts have loaded and two frames are identical. */
export async function saveStableScreenshot(page: Page, outputPath: string): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => image.complete),
  );
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, frame);
}
