import { SOLID_COLORS } from './backgroundPalette';
import {
  drawAirmail,
  drawChecker,
  drawGingham,
  drawGrid,
  drawLace,
  drawPlaid,
  drawStripes,
  drawWaves,
} from './geometricPatterns';
import {
  drawCherries,
  drawClouds,
  drawConfetti,
  drawDaisies,
  drawDots,
  drawHearts,
  drawMusicNotes,
  drawNightSky,
  drawRibbons,
  drawStars,
  drawTulips,
} from './motifPatterns';
import type { Shape } from '../../../components/stickers/shapes';
import { pastels } from '../../../theme/colors';

interface Pattern {
  baseColor: string;
  /** Returns the shapes above baseColor, for a box of PATTERN_WIDTH × height. */
  drawShapes: (height: number) => Shape[];
}

const PATTERNS = {
  'pink-gingham': {
    baseColor: SOLID_COLORS.white,
    drawShapes: (height) => drawGingham(pastels.pink, height),
  },
  'mint-gingham': {
    baseColor: SOLID_COLORS.white,
    drawShapes: (height) => drawGingham(pastels.mint, height),
  },
  'lavender-dots': { baseColor: SOLID_COLORS.lavender, drawShapes: drawDots },
  hearts: { baseColor: SOLID_COLORS.blush, drawShapes: drawHearts },
  clouds: { baseColor: SOLID_COLORS.blue, drawShapes: drawClouds },
  cherries: { baseColor: SOLID_COLORS.cream, drawShapes: drawCherries },
  'night-sky': { baseColor: SOLID_COLORS.navy, drawShapes: drawNightSky },
  daisies: { baseColor: SOLID_COLORS.sage, drawShapes: drawDaisies },
  confetti: { baseColor: SOLID_COLORS.white, drawShapes: drawConfetti },
  ribbons: { baseColor: SOLID_COLORS.sky, drawShapes: drawRibbons },
  'yellow-gingham': {
    baseColor: SOLID_COLORS.white,
    drawShapes: (height) => drawGingham(pastels.yellow, height),
  },
  lace: { baseColor: SOLID_COLORS.pink, drawShapes: drawLace },
  stripes: { baseColor: SOLID_COLORS.white, drawShapes: drawStripes },
  stars: { baseColor: SOLID_COLORS.cream, drawShapes: drawStars },
  'music-notes': { baseColor: SOLID_COLORS.plum, drawShapes: drawMusicNotes },
  tulips: { baseColor: SOLID_COLORS.white, drawShapes: drawTulips },
  checker: { baseColor: SOLID_COLORS.white, drawShapes: drawChecker },
  airmail: { baseColor: SOLID_COLORS.white, drawShapes: drawAirmail },
  waves: { baseColor: SOLID_COLORS.peach, drawShapes: drawWaves },
  grid: { baseColor: SOLID_COLORS.white, drawShapes: drawGrid },
  plaid: { baseColor: SOLID_COLORS.cream, drawShapes: drawPlaid },
} satisfies Record<string, Pattern>;

type SolidBackgroundId = keyof typeof SOLID_COLORS;
type PatternBackgroundId = keyof typeof PATTERNS;

/** Card designs store these ids, so an id must never be renamed or removed. */
export type BackgroundId = SolidBackgroundId | PatternBackgroundId;

export interface Background {
  /** The colour of a solid background, or the colour beneath a pattern, as #RRGGBB. */
  baseColor: string;
  isPattern: boolean;
}

export const SOLID_BACKGROUND_IDS = Object.keys(SOLID_COLORS) as readonly SolidBackgroundId[];
export const PATTERN_BACKGROUND_IDS = Object.keys(PATTERNS) as readonly PatternBackgroundId[];

function isPatternId(value: string): value is PatternBackgroundId {
  return PATTERN_BACKGROUND_IDS.some((id) => id === value);
}

export function isBackgroundId(value: string): value is BackgroundId {
  return isPatternId(value) || SOLID_BACKGROUND_IDS.some((id) => id === value);
}

export function getBackground(id: BackgroundId): Background {
  if (isPatternId(id)) return { baseColor: PATTERNS[id].baseColor, isPattern: true };
  return { baseColor: SOLID_COLORS[id], isPattern: false };
}

const shapeCache = new Map<string, readonly Shape[]>();

/** Returns the shapes of a pattern in a box of PATTERN_WIDTH × height, and none for a solid id. */
export function getBackgroundShapes(id: BackgroundId, height: number): readonly Shape[] {
  if (!isPatternId(id)) return [];

  const cacheKey = `${id}:${height}`;
  const shapes = shapeCache.get(cacheKey) ?? PATTERNS[id].drawShapes(height);
  shapeCache.set(cacheKey, shapes);
  return shapes;
}
