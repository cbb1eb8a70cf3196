import { createHorizontalBands, createVerticalBands, PATTERN_WIDTH } from './tiling';
import { palette } from '../../../components/stickers/palette';
import { createCircle, createRectangle, repeatPath } from '../../../components/stickers/paths';
import { fillPath, type Shape, strokePath } from '../../../components/stickers/shapes';
import { colors } from '../../../theme/colors';

function createInsetRectangle(inset: number, height: number): string {
  return createRectangle(
    PATTERN_WIDTH / 2,
    height / 2,
    PATTERN_WIDTH - 2 * inset,
    height - 2 * inset,
  );
}

/** Returns circles about spacing apart along the edges of createInsetRectangle(inset, height). */
function createEdgeCircles(
  inset: number,
  spacing: number,
  diameter: number,
  height: number,
): string {
  const [edgeWidth, edgeHeight] = [PATTERN_WIDTH - 2 * inset, height - 2 * inset];
  const [columnCount, rowCount] = [
    Math.round(edgeWidth / spacing),
    Math.round(edgeHeight / spacing),
  ];
  const topAndBottom = repeatPath(columnCount - 1, (index) => {
    const x = inset + ((index + 1) * edgeWidth) / columnCount;
    return createCircle(x, inset, diameter) + createCircle(x, height - inset, diameter);
  });
  const leftAndRight = repeatPath(rowCount + 1, (index) => {
    const y = inset + (index * edgeHeight) / rowCount;
    return createCircle(inset, y, diameter) + createCircle(PATTERN_WIDTH - inset, y, diameter);
  });
  return topAndBottom + leftAndRight;
}

export function drawGingham(color: string, height: number): Shape[] {
  return [
    fillPath(createVerticalBands(10, 5, height), color, 0.55),
    fillPath(createHorizontalBands(10, 5, height), color, 0.55),
  ];
}

export function drawStripes(height: number): Shape[] {
  return [
    fillPath(createVerticalBands(12, 4.6, height), palette.blue, 0.7),
    fillPath(createVerticalBands(12, 0.5, height), palette.white),
  ];
}

export function drawGrid(height: number): Shape[] {
  return [
    fillPath(createVerticalBands(18, 0.3, height), palette.green, 0.45),
    fillPath(createHorizontalBands(18, 0.3, height), palette.green, 0.45),
  ];
}

export function drawPlaid(height: number): Shape[] {
  return [
    fillPath(createVerticalBands(5, 10, height), palette.tan, 0.45),
    fillPath(createHorizontalBands(5, 10, height), palette.tan, 0.45),
    fillPath(
      createVerticalBands(15, 0.4, height) + createHorizontalBands(15, 0.4, height),
      palette.green,
      0.6,
    ),
    fillPath(
      createVerticalBands(5, 0.8, height) + createHorizontalBands(5, 0.8, height),
      palette.white,
    ),
  ];
}

export function drawChecker(height: number): Shape[] {
  const columnCount = 16;
  const side = PATTERN_WIDTH / columnCount;
  const squares = repeatPath(Math.ceil(height / side), (row) =>
    repeatPath(
      columnCount / 2,
      (pair) => `M${(2 * pair + (row % 2)) * side} ${row * side}h${side}v${side}h${-side}Z`,
    ),
  );
  return [fillPath(squares, palette.lavender)];
}

export function drawWaves(height: number): Shape[] {
  const spacing = 6;
  const waves = repeatPath(
    Math.ceil(height / spacing) + 1,
    (row) => `M-2.5 ${row * spacing}${'q2.5 2.6 5 0q2.5 -2.6 5 0'.repeat(11)}`,
  );
  return [strokePath(waves, 1.2, palette.white)];
}

export function drawAirmail(height: number): Shape[] {
  const period = 24;
  const createStripes = (offset: number): string =>
    repeatPath(
      Math.ceil((height + PATTERN_WIDTH) / period),
      (index) =>
        `M0 ${index * period + offset}l${PATTERN_WIDTH} ${-PATTERN_WIDTH}v7l${-PATTERN_WIDTH} ${PATTERN_WIDTH}Z`,
    );
  return [
    fillPath(createStripes(0), colors.airmailRed),
    fillPath(createStripes(period / 2), colors.airmailBlue),
    fillPath(createInsetRectangle(3.5, height), palette.cream),
  ];
}

export function drawLace(height: number): Shape[] {
  const inset = 4.5;
  const lobeDiameter = 5.6;
  return [
    fillPath(
      createInsetRectangle(inset, height) +
        createEdgeCircles(inset, lobeDiameter, lobeDiameter + 0.2, height),
      palette.white,
    ),
    fillPath(createEdgeCircles(inset, lobeDiameter, 1.5, height), palette.pink),
    fillPath(createInsetRectangle(7, height), palette.palePink),
  ];
}
