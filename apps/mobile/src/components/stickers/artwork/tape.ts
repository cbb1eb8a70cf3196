import type { ArtworkSet } from './parts';
import { palette } from '../palette';
import {
  createCircle,
  createFlower,
  createHeart,
  createRectangle,
  createStar,
  repeatPath,
} from '../paths';
import { fillPath, type Shape } from '../shapes';

/** A strip from y = 35 to y = 65 with serrated ends. Prints stay between x = 1 and x = 99. */
const STRIP_PATH = `M-2 35H102${'l-3 3l3 3'.repeat(5)}H-2${'l3 -3l-3 -3'.repeat(5)}Z`;
const STRIP_OPACITY = 0.92;
const STRIP_TRANSFORM = 'rotate(-18 50 50)';

function drawTape(color: string, print: Shape[]): Shape[] {
  const shadow = {
    ...fillPath(STRIP_PATH, palette.ink, 0.12),
    transform: `translate(0.6 1.2) ${STRIP_TRANSFORM}`,
  };
  const strip = [fillPath(STRIP_PATH, color, STRIP_OPACITY), ...print];
  return [shadow, ...strip.map((shape) => ({ ...shape, transform: STRIP_TRANSFORM }))];
}

/** Spaces count motifs evenly along the strip, alternately offsetY above and below its centre. */
function repeatAlongStrip(
  count: number,
  offsetY: number,
  createMotif: (x: number, y: number) => string,
): string {
  return repeatPath(count, (index) =>
    createMotif(2 + (96 * (index + 0.5)) / count, 50 + (index % 2 === 0 ? -offsetY : offsetY)),
  );
}

function createLengthwiseBands(spacing: number, thickness: number): string {
  return repeatPath(3, (index) => createRectangle(50, 50 + (index - 1) * spacing, 98, thickness));
}

export const TAPE_ARTWORK = {
  'tape-yellow': () => drawTape(palette.yellow, []),
  'tape-gingham': () =>
    drawTape(palette.palePink, [
      fillPath(
        repeatAlongStrip(8, 0, (x, y) => createRectangle(x, y, 6, 30)),
        palette.rose,
        0.5,
      ),
      fillPath(createLengthwiseBands(12, 6), palette.rose, 0.5),
    ]),
  'tape-dots': () =>
    drawTape(palette.violet, [
      fillPath(
        repeatAlongStrip(
          11,
          3.2,
          (x, y) => createCircle(x, y - 6.4, 4.4) + createCircle(x, y + 6.4, 4.4),
        ),
        palette.white,
      ),
    ]),
  'tape-stripes': () =>
    drawTape(palette.mint, [
      fillPath(
        repeatAlongStrip(7, 0, (x) => `M${x + 2} 35h6l-10 30h-6Z`),
        palette.white,
        0.8,
      ),
    ]),
  'tape-hearts': () =>
    drawTape(palette.coral, [
      fillPath(
        repeatAlongStrip(7, 4.5, (x, y) => createHeart(x, y, 11)),
        palette.white,
      ),
    ]),
  'tape-stars': () =>
    drawTape(palette.blue, [
      fillPath(
        repeatAlongStrip(7, 5, (x, y) => createStar(x, y, 12)),
        palette.cream,
      ),
      fillPath(
        repeatAlongStrip(7, -8, (x, y) => createCircle(x, y, 2.4)),
        palette.white,
      ),
    ]),
  'tape-daisies': () =>
    drawTape(palette.green, [
      fillPath(
        repeatAlongStrip(5, 3.5, (x, y) => createFlower(x, y, 17)),
        palette.white,
      ),
      fillPath(
        repeatAlongStrip(5, 3.5, (x, y) => createCircle(x, y, 5)),
        palette.yellow,
      ),
    ]),
  'tape-grid': () =>
    drawTape(palette.tan, [
      fillPath(
        repeatAlongStrip(12, 0, (x, y) => createRectangle(x, y, 0.9, 30)) +
          createLengthwiseBands(8, 0.9),
        palette.white,
        0.85,
      ),
    ]),
} satisfies ArtworkSet;
