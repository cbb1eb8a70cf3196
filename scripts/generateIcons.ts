/** Writes the app icons and the splash image to apps/mobile/assets from the mascot sprite. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import { MASCOT_SPRITES } from '../apps/mobile/src/components/pixel/mascotSprites';
import { getSpriteSize, type Sprite } from '../apps/mobile/src/components/pixel/sprite';
import { colors, pastels } from '../apps/mobile/src/theme/colors';

interface IconSpec {
  fileName: string;
  sprite: Sprite;
  /** The side of one sprite pixel, in image pixels. */
  pixelSize: number;
  /** Omit for a transparent image. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');
const IMAGE_SIZE = 1024;
const PNG_COLOR_TYPE_RGB = 2;
const PNG_COLOR_TYPE_RGBA = 6;

/** Keeps the sprite inside Android's safe zone, a centred circle of 66/108 of IMAGE_SIZE. */
const ADAPTIVE_PIXEL_SIZE = 21;

const MASCOT = MASCOT_SPRITES.standing;

/** Android tints a themed icon by its alpha channel, so the light colours are left transparent. */
const MONOCHROME_MASCOT: Sprite = {
  rows: MASCOT.rows,
  palette: Object.fromEntries([...'KDBTYR'].map((key) => [key, pastels.white])),
};

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sprite: MASCOT, pixelSize: 32, backgroundColor: colors.selected },
  { fileName: 'adaptive-icon.png', sprite: MASCOT, pixelSize: ADAPTIVE_PIXEL_SIZE },
  { fileName: 'monochrome-icon.png', sprite: MONOCHROME_MASCOT, pixelSize: ADAPTIVE_PIXEL_SIZE },
  // Android 12 and later crop the splash image to a circle.
  { fileName: 'splash-icon.png', sprite: MASCOT, pixelSize: 34 },
];

function fillSquare(image: PNG, left: number, top: number, size: number, hexColor: string): void {
  const rgba = Buffer.from(`${hexColor.slice(1)}FF`, 'hex');
  for (let y = top; y < top + size; y += 1) {
    const offset = (y * image.width + left) * rgba.length;
    image.data.fill(rgba, offset, offset + size * rgba.length);
  }
}

function renderIcon({ sprite, pixelSize, backgroundColor }: IconSpec): Buffer {
  const image = new PNG({ width: IMAGE_SIZE, height: IMAGE_SIZE });
  if (backgroundColor) fillSquare(image, 0, 0, IMAGE_SIZE, backgroundColor);

  const { columnCount, rowCount } = getSpriteSize(sprite);
  const left = Math.round((IMAGE_SIZE - columnCount * pixelSize) / 2);
  const top = Math.round((IMAGE_SIZE - rowCount * pixelSize) / 2);
  sprite.rows.forEach((row, rowIndex) => {
    [...row].forEach((key, columnIndex) => {
      const color = sprite.palette[key];
      if (!color) return;
      fillSquare(
        image,
        left + columnIndex * pixelSize,
        top + rowIndex * pixelSize,
        pixelSize,
        color,
      );
    });
  });

  // The App Store rejects an icon that has an alpha channel.
  const colorType = backgroundColor ? PNG_COLOR_TYPE_RGB : PNG_COLOR_TYPE_RGBA;
  return PNG.sync.write(image, { colorType });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const iconSpec of ICON_SPECS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, iconSpec.fileName);
  writeFileSync(outputPath, renderIcon(iconSpec));
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}
