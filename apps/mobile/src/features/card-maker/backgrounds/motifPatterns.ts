import { getTiles, type Tile, tileMotif } from './tiling';
import { palette } from '../../../components/stickers/palette';
import {
  createCircle,
  createCloud,
  createFlower,
  createHeart,
  createSparkle,
  createStar,
  mirrorPath,
  transformPath,
} from '../../../components/stickers/paths';
import { fillPath, type Shape, strokePath } from '../../../components/stickers/shapes';

/** Repeats a path that is centred on the origin, tilted by up to maxRotation degrees per tile. */
function scatterPath(tiles: readonly Tile[], path: string, maxRotation = 0): string {
  return tileMotif(tiles, ({ x, y, jitter }) =>
    transformPath(path, { x, y, rotation: jitter * maxRotation }),
  );
}

function groupByVariant(tiles: readonly Tile[]): Tile[][] {
  return [0, 1, 2].map((variant) => tiles.filter((tile) => tile.variant === variant));
}

export function drawDots(height: number): Shape[] {
  return [fillPath(scatterPath(getTiles(12, height), createCircle(0, 0, 2.2)), palette.white)];
}

export function drawHearts(height: number): Shape[] {
  const heartColors = [palette.rose, palette.white, palette.pink];
  return groupByVariant(getTiles(9, height)).map((tiles, variant) =>
    fillPath(scatterPath(tiles, createHeart(0, 0, 5.4), 22), heartColors[variant]),
  );
}

export function drawStars(height: number): Shape[] {
  const starColors = [palette.yellow, palette.blue, palette.pink];
  return groupByVariant(getTiles(9, height)).map((tiles, variant) => ({
    ...strokePath(scatterPath(tiles, createStar(0, 0, 4.4), 30), 0.9, starColors[variant]),
    fill: starColors[variant],
  }));
}

export function drawNightSky(height: number): Shape[] {
  const tiles = getTiles(9, height);
  const [starTiles, sparkleTiles, otherTiles] = groupByVariant(tiles);
  const moonTiles = otherTiles.filter((_tile, index) => index % 4 === 0);
  const dotTiles = otherTiles.filter((tile) => !moonTiles.includes(tile));
  return [
    fillPath(scatterPath(starTiles, createStar(1.2, 0, 3.6), 180), palette.paleYellow),
    fillPath(
      tileMotif(sparkleTiles, ({ x, y, jitter }) => createSparkle(x, y + jitter * 2, 3.2 + jitter)),
      palette.lavender,
    ),
    fillPath(
      scatterPath(moonTiles, 'M0 -3C-4 -2.4 -3.8 3 0.2 3Q2 3 2.9 1.4C0 2.2 -1.6 -0.8 0 -3Z'),
      palette.yellow,
    ),
    fillPath(
      scatterPath(tiles, createCircle(5, 0, 0.6), 180) +
        scatterPath(dotTiles, createCircle(0, 0, 1)),
      palette.white,
      0.75,
    ),
  ];
}

export function drawClouds(height: number): Shape[] {
  const tiles = getTiles(5, height);
  return [
    fillPath(
      tileMotif(tiles, ({ x, y, jitter }) => createCloud(x, y - 1, 12 + jitter * 2)),
      palette.white,
    ),
    fillPath(scatterPath(tiles, createSparkle(10, -1, 2.8)), palette.cream),
  ];
}

export function drawConfetti(height: number): Shape[] {
  const streamerColors = [palette.coral, palette.mint, palette.violet];
  const dotColors = [palette.blue, palette.yellow, palette.pink];
  const streamerPaths = [
    'M-1.2 0L1.2 0',
    'M-2.4 0Q-1.2 -1.8 0 0Q1.2 1.8 2.4 0',
    'M-1.5 0.6Q0 -1.2 1.5 0.6',
  ];
  return groupByVariant(getTiles(9, height)).flatMap((tiles, variant) => [
    strokePath(scatterPath(tiles, streamerPaths[variant], 160), 1.2, streamerColors[variant]),
    fillPath(scatterPath(tiles, createCircle(0, 4.4, 2), 160), dotColors[variant]),
  ]);
}

export function drawDaisies(height: number): Shape[] {
  const tiles = getTiles(7, height);
  return [
    fillPath(
      scatterPath(tiles, createFlower(0, 0, 7.6), 36) + scatterPath(tiles, createCircle(7.1, 0, 1)),
      palette.white,
    ),
    fillPath(scatterPath(tiles, createCircle(0, 0, 2.4)), palette.yellow),
  ];
}

export function drawCherries(height: number): Shape[] {
  const tiles = getTiles(7, height);
  const maxRotation = 28;
  return [
    strokePath(
      scatterPath(tiles, 'M-1.9 1Q-1.2 -2 0.6 -3.2Q0.8 -0.6 1.9 1.4', maxRotation),
      0.45,
      palette.green,
    ),
    fillPath(
      scatterPath(tiles, 'M0.6 -3.2Q2.2 -5 4 -3.4Q2.4 -1.8 0.6 -3.2Z', maxRotation),
      palette.green,
    ),
    fillPath(
      scatterPath(tiles, createCircle(-1.9, 1.8, 3.3) + createCircle(1.9, 2.2, 3.3), maxRotation),
      palette.red,
    ),
    strokePath(
      scatterPath(tiles, 'M-2.8 1.6L-2.4 1.1M1 2L1.4 1.5', maxRotation),
      0.45,
      palette.white,
    ),
  ];
}

export function drawRibbons(height: number): Shape[] {
  const ribbon = mirrorPath(
    'M0 -1C-2 -4.4 -4.8 -3.6 -4.2 -1.4C-3.8 0.2 -1.6 0 0 -1Q-0.8 2 -3 3.2',
    0,
  );
  const tiles = getTiles(7, height);
  return [
    strokePath(scatterPath(tiles, ribbon, 16), 0.6, palette.rose),
    fillPath(scatterPath(tiles, createCircle(7.1, 0, 1.2)), palette.white),
  ];
}

export function drawTulips(height: number): Shape[] {
  const tiles = getTiles(8, height);
  const petalColors = [palette.coral, palette.violet, palette.yellow];
  const petals = 'M-2 -3.6L-0.9 -2.6L0 -3.9L0.9 -2.6L2 -3.6C3 1.2 -3 1.2 -2 -3.6Z';
  const leaves = mirrorPath('M0 4Q-2.6 3.8 -2.7 1Q-0.4 1.4 0 4Z', 0);
  const maxRotation = 14;
  return [
    strokePath(scatterPath(tiles, 'M0 0L0 3.8', maxRotation), 0.5, palette.green),
    fillPath(scatterPath(tiles, leaves, maxRotation), palette.green),
    ...groupByVariant(tiles).map((variantTiles, variant) =>
      fillPath(scatterPath(variantTiles, petals, maxRotation), petalColors[variant]),
    ),
  ];
}

export function drawMusicNotes(height: number): Shape[] {
  const [beamedTiles, singleTiles, sparkleTiles] = groupByVariant(getTiles(9, height));
  const maxRotation = 18;
  return [
    strokePath(
      scatterPath(beamedTiles, 'M-0.9 1.8L-0.9 -2L2.3 -2.7L2.3 1.1', maxRotation),
      0.6,
      palette.pink,
    ),
    fillPath(
      scatterPath(
        beamedTiles,
        createCircle(-1.7, 1.8, 2.2) + createCircle(1.5, 1.1, 2.2),
        maxRotation,
      ),
      palette.pink,
    ),
    strokePath(
      scatterPath(singleTiles, 'M0.2 1.7L0.2 -2.5Q0.8 -1.4 1.9 -1', maxRotation),
      0.6,
      palette.lavender,
    ),
    fillPath(scatterPath(singleTiles, createCircle(-0.6, 1.7, 2.2), maxRotation), palette.lavender),
    fillPath(scatterPath(sparkleTiles, createSparkle(0, 0, 3)), palette.paleYellow),
  ];
}
