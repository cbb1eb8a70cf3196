import { createRectangle, repeatPath } from '../../../components/stickers/paths';

/** Patterns are drawn in a box of this width, so that they scale with the width of the card. */
export const PATTERN_WIDTH = 100;

/** One position of a staggered grid. */
export interface Tile {
  x: number;
  y: number;
  /** 0, 1 or 2. Adjacent tiles never have the same variant. */
  variant: number;
  /** A pseudo-random number from -1 to 1 that depends only on the tile's row and column. */
  jitter: number;
}

/** Returns a staggered grid that covers PATTERN_WIDTH × height, including its edges. */
export function getTiles(columnCount: number, height: number): Tile[] {
  const columnSpacing = PATTERN_WIDTH / columnCount;
  const rowSpacing = columnSpacing * 0.8;
  const tiles: Tile[] = [];
  for (let row = 0; row * rowSpacing < height + rowSpacing / 2; row += 1) {
    const stagger = row % 2;
    for (let column = 0; column < columnCount + stagger; column += 1) {
      tiles.push({
        x: (column + 0.5 - stagger / 2) * columnSpacing,
        y: (row + 0.4) * rowSpacing,
        variant: (column + stagger) % 3,
        jitter: ((row * row * 5 + row * 3 + column * 7) % 11) / 5 - 1,
      });
    }
  }
  return tiles;
}

/** Joins the motif of every tile into one path, which keeps a pattern to a few SVG nodes. */
export function tileMotif(tiles: readonly Tile[], createMotif: (tile: Tile) => string): string {
  return tiles.map(createMotif).join('');
}

export function createVerticalBands(count: number, thickness: number, height: number): string {
  const spacing = PATTERN_WIDTH / count;
  return repeatPath(count, (index) =>
    createRectangle((index + 0.5) * spacing, height / 2, thickness, height),
  );
}

/** Returns bands that form squares with columnCount vertical bands. */
export function createHorizontalBands(
  columnCount: number,
  thickness: number,
  height: number,
): string {
  const spacing = PATTERN_WIDTH / columnCount;
  return repeatPath(Math.ceil(height / spacing), (index) =>
    createRectangle(PATTERN_WIDTH / 2, (index + 0.5) * spacing, PATTERN_WIDTH, thickness),
  );
}
