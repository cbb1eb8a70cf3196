import { palette } from '../palette';
import { createCircle, createEllipse, mirrorPath, transformPath } from '../paths';
import { fillPath, outlinePath, type Shape, strokePath } from '../shapes';

/** Sticker ids mapped to functions that return the shapes, back to front, in a 100 × 100 box. */
export type ArtworkSet = Record<string, () => Shape[]>;

/** Returns two eyes, cheeks and a smile, with (x, y) between the eyes. */
export function drawFace(x: number, y: number, cheekColor: string = palette.pink): Shape[] {
  return [
    fillPath(mirrorPath(createEllipse(x - 15, y + 6.5, 8, 5), x), cheekColor),
    fillPath(mirrorPath(createCircle(x - 10, y, 6.4), x), palette.ink),
    strokePath(transformPath('M-4 5Q0 9 4 5', { x, y }), 3),
  ];
}

/** Returns a white fill for a gap in the artwork that is too wide for the die-cut border. */
export function drawBacking(path: string): Shape {
  return fillPath(path, palette.white);
}

export function drawHighlight(path: string): Shape {
  return strokePath(path, 3.5, palette.white);
}

/** Returns a small ribbon bow with its knot at (x, y). */
export function drawRibbon(x: number, y: number, color: string): Shape[] {
  const tails = mirrorPath('M-1 1L-9 14', 0);
  const loops = mirrorPath('M0 0C-8 -12 -18 -9 -17 0C-17 8 -8 8 0 0Z', 0);
  return [
    strokePath(transformPath(tails, { x, y }), 3),
    outlinePath(transformPath(loops, { x, y }), color, 3),
    outlinePath(createCircle(x, y, 7), color, 3),
  ];
}
