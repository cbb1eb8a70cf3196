/** A pixel grid. Each character of rows is a key of palette; any other character is transparent. */
export interface Sprite {
  palette: Readonly<Record<string, string>>;
  rows: readonly string[];
}

/** All the pixels of one colour, as SVG path data. */
interface SpritePath {
  color: string;
  path: string;
}

/** The position of a sprite's top left corner and the side of one pixel, in SVG units. */
interface SpritePlacement {
  x: number;
  y: number;
  pixelSize: number;
}

export function getSpriteSize(sprite: Sprite): { columnCount: number; rowCount: number } {
  return { columnCount: sprite.rows[0].length, rowCount: sprite.rows.length };
}

/** Returns one path for each colour that sprite uses, with a rectangle per horizontal run. */
export function getSpritePaths(
  sprite: Sprite,
  { x, y, pixelSize }: SpritePlacement = { x: 0, y: 0, pixelSize: 1 },
): SpritePath[] {
  const spritePaths = Object.entries(sprite.palette).map(([key, color]) => {
    const rectangles = sprite.rows.flatMap((row, rowIndex) =>
      [...row.matchAll(new RegExp(`${key}+`, 'g'))].map((run) => {
        const width = run[0].length * pixelSize;
        return `M${x + run.index * pixelSize} ${y + rowIndex * pixelSize}h${width}v${pixelSize}h${-width}Z`;
      }),
    );
    return { color, path: rectangles.join('') };
  });
  return spritePaths.filter(({ path }) => path !== '');
}
