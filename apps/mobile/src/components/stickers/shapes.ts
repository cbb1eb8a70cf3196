import { colors } from '../../theme/colors';

/** One SVG path and its paint. Strokes have round caps and joins. */
export interface Shape {
  path: string;
  fill?: string;
  fillRule?: 'evenodd';
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

const OUTLINE_WIDTH = 4;

/** Returns a filled shape with an ink outline. */
export function outlinePath(path: string, fill: string, strokeWidth = OUTLINE_WIDTH): Shape {
  return { path, fill, stroke: colors.outline, strokeWidth };
}

/** Returns a line without a fill. */
export function strokePath(
  path: string,
  strokeWidth = OUTLINE_WIDTH,
  stroke: string = colors.outline,
): Shape {
  return { path, stroke, strokeWidth };
}

/** Returns a filled shape without an outline. */
export function fillPath(path: string, fill: string, fillOpacity = 1): Shape {
  return { path, fill, fillOpacity };
}
