import { renderElement } from './markup';
import type { PrintSize } from './paper';
import { formatTransform, renderLines, renderShapes, renderSticker } from './svg';
import { createRectangle } from '../../../components/stickers/paths';
import type { StickerId } from '../../../components/stickers/stickerCatalog';
import { pastels } from '../../../theme/colors';
import {
  type BackgroundId,
  getBackground,
  getBackgroundShapes,
} from '../../card-maker/backgrounds/backgroundCatalog';
import { PATTERN_WIDTH } from '../../card-maker/backgrounds/tiling';
import type { Occasion } from '../../cards/card';

interface Stationery {
  backgroundId: BackgroundId;
  ruleColor: string;
  /** Left, centre and right. */
  headerStickerIds: [StickerId, StickerId, StickerId];
  /** Bottom left and bottom right. */
  cornerStickerIds: [StickerId, StickerId];
}

export const STATIONERY: Record<Occasion, Stationery> = {
  birthday: {
    backgroundId: 'pink-gingham',
    ruleColor: pastels.pink,
    headerStickerIds: ['balloons', 'cake', 'party-popper'],
    cornerStickerIds: ['gift', 'mascot-party'],
  },
  comeback: {
    backgroundId: 'mint-gingham',
    ruleColor: pastels.mint,
    headerStickerIds: ['music-note', 'album', 'sparkle'],
    cornerStickerIds: ['cassette', 'mascot-headphones'],
  },
  concert: {
    backgroundId: 'lavender-dots',
    ruleColor: pastels.lavender,
    headerStickerIds: ['light-stick', 'mirror-ball', 'microphone'],
    cornerStickerIds: ['ticket', 'mascot-light-stick'],
  },
  thanks: {
    backgroundId: 'daisies',
    ruleColor: pastels.mint,
    headerStickerIds: ['tulip', 'bouquet', 'clover'],
    cornerStickerIds: ['bow', 'mascot-heart'],
  },
  other: {
    backgroundId: 'airmail',
    ruleColor: pastels.blue,
    headerStickerIds: ['cloud', 'envelope', 'two-hearts'],
    cornerStickerIds: ['stamp-heart', 'mascot-letter'],
  },
};

/** Home printers cannot print to the edge of the paper. */
const PATTERN_INSET = 7;
const PANEL_INSET = 18;
const STITCH_INSET = PANEL_INSET + 2.5;
const WRITING_MARGINS = { side: 28, top: 42, bottom: 44 };
const CLIP_PATH_ID = 'stationery';

/** Returns the area that the decoration leaves free for ruled lines. */
export function getWritingArea(paper: PrintSize): PrintSize & { left: number; top: number } {
  const { side, top, bottom } = WRITING_MARGINS;
  return { left: side, top, width: paper.width - 2 * side, height: paper.height - top - bottom };
}

function createInsetPath({ width, height }: PrintSize, inset: number, radius: number): string {
  return createRectangle(width / 2, height / 2, width - 2 * inset, height - 2 * inset, radius);
}

function renderPattern(backgroundId: BackgroundId, paper: PrintSize): string[] {
  const outline = createInsetPath(paper, PATTERN_INSET, 5);
  const scale = (paper.width - 2 * PATTERN_INSET) / PATTERN_WIDTH;
  const shapes = getBackgroundShapes(backgroundId, (paper.height - 2 * PATTERN_INSET) / scale);
  return [
    renderElement('defs', {}, [
      renderElement('clipPath', { id: CLIP_PATH_ID }, [renderElement('path', { d: outline })]),
    ]),
    renderElement('g', { 'clip-path': `url(#${CLIP_PATH_ID})` }, [
      renderElement('path', { d: outline, fill: getBackground(backgroundId).baseColor }),
      renderShapes(shapes, formatTransform(PATTERN_INSET, PATTERN_INSET, scale)),
    ]),
  ];
}

/** Renders letter paper without its lines: a patterned border, a white panel and stickers. */
export function renderStationery(stationery: Stationery, paper: PrintSize): string[] {
  const [leftId, centerId, rightId] = stationery.headerStickerIds;
  const [bottomLeftId, bottomRightId] = stationery.cornerStickerIds;
  const { width, height } = paper;
  return [
    ...renderPattern(stationery.backgroundId, paper),
    renderElement('path', { d: createInsetPath(paper, PANEL_INSET, 7), fill: pastels.white }),
    renderLines(createInsetPath(paper, STITCH_INSET, 5), {
      color: stationery.ruleColor,
      width: 0.45,
      dashArray: '2.2 1.6',
    }),
    renderSticker(leftId, { centerX: width / 2 - 27, centerY: 25, size: 19, rotation: -12 }),
    renderSticker(rightId, { centerX: width / 2 + 27, centerY: 25, size: 19, rotation: 12 }),
    renderSticker(centerId, { centerX: width / 2, centerY: 25, size: 29 }),
    renderSticker(bottomLeftId, { centerX: 26, centerY: height - 26, size: 23, rotation: -10 }),
    renderSticker(bottomRightId, {
      centerX: width - 28,
      centerY: height - 26,
      size: 28,
      rotation: 6,
    }),
  ];
}
