import type { Download } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

const BYTES_PER_PIXEL = 4;
const COLOR_CHANNEL_COUNT = 3;

function parseHexColor(hexColor: string): Buffer {
  return Buffer.from(hexColor.slice(1), 'hex');
}

export async function decodePng(download: Download): Promise<PNG> {
  return PNG.sync.read(await readFile(await download.path()));
}

/** Returns the colour of the pixel at (x, y) as '#RRGGBB'. */
export function getPixelColor(image: PNG, x: number, y: number): string {
  const offset = (Math.floor(y) * image.width + Math.floor(x)) * BYTES_PER_PIXEL;
  return `#${image.data.toString('hex', offset, offset + COLOR_CHANNEL_COUNT).toUpperCase()}`;
}

/** Counts the pixels whose channels each differ from hexColor by at most tolerance. */
export function countPixels(image: PNG, hexColor: string, tolerance = 4): number {
  const channels = parseHexColor(hexColor);
  let pixelCount = 0;
  for (let offset = 0; offset < image.data.length; offset += BYTES_PER_PIXEL) {
    const isMatch = channels.every(
      (value, index) => Math.abs(image.data[offset + index] - value) <= tolerance,
    );
    if (isMatch) pixelCount += 1;
  }
  return pixelCount;
}

/** Returns a PNG file of one colour, for use as a picked photo. */
export function createSolidPng(width: number, height: number, hexColor: string): Buffer {
  const image = new PNG({ width, height });
  image.data.fill(parseHexColor(`${hexColor}FF`));
  return PNG.sync.write(image);
}

export function cropImage(image: PNG, area: Record<'x' | 'y' | 'width' | 'height', number>): PNG {
  const result = new PNG({ width: Math.round(area.width), height: Math.round(area.height) });
  PNG.bitblt(image, result, area.x, area.y, result.width, result.height);
  return result;
}
