import type { Page } from '@playwright/test';

interface JpegOptions {
  width: number;
  height: number;
  leftColor: string;
  rightColor: string;
}

const START_MARKER_LENGTH = 2;
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10022', // APP1 marker and segment length
    '457869660000', // "Exif"
    '4d4d002a00000008', // Big-endian TIFF header
    '0001', // Entry count
    '011200030000000100060000', // Orientation 6: rotate 90° clockwise to display
    '00000000', // Offset of the next directory
  ].join(''),
  'hex',
);

/** Returns a JPEG of two coloured halves, whose EXIF orientation displays the left half on top. */
export async function createRotatedJpeg(page: Page, options: JpegOptions): Promise<Buffer> {
  const dataUrl = await page.evaluate(({ width, height, leftColor, rightColor }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = leftColor;
    context.fillRect(0, 0, width / 2, height);
    context.fillStyle = rightColor;
    context.fillRect(width / 2, 0, width / 2, height);
    return canvas.toDataURL('image/jpeg');
  }, options);
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([
    jpeg.subarray(0, START_MARKER_LENGTH),
    EXIF_SEGMENT,
    jpeg.subarray(START_MARKER_LENGTH),
  ]);
}
