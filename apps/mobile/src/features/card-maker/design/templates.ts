import type { CardDesign } from './cardDesign';
import type { StickerId } from '../../../components/stickers/stickerCatalog';
import type { Occasion } from '../../cards/card';

type StickerRow = [stickerId: StickerId, x: number, y: number, scale: number, rotation: number];
type TemplateStyle = Pick<CardDesign, 'backgroundId' | 'paperId'> & Partial<CardDesign>;

const LOWER_TEXT_BOX = { x: 0.5, y: 0.615, w: 0.85, h: 0.65, size: 0.088 };
const UPPER_TEXT_BOX = { ...LOWER_TEXT_BOX, y: 0.385, h: 0.64 };
const PHOTO_SCALE = 0.37;

/** A photo takes the position of the first sticker of stickerRows, and replaces it. */
function createTemplate(style: TemplateStyle, stickerRows: StickerRow[]): CardDesign {
  const stickers = stickerRows.map(([stickerId, x, y, scale, rotation], id) => {
    return { id, stickerId, x, y, scale, rotation };
  });
  const { x, y, rotation } = stickers[0];
  return {
    format: 'portrait',
    photoUri: null,
    photoSize: null,
    photoCrop: null,
    photoPlacement: { x, y, scale: PHOTO_SCALE, rotation },
    photoFrameId: 'instant',
    stickers,
    textMode: 'font',
    textBox: LOWER_TEXT_BOX,
    fontId: 'nanum-pen',
    textColorId: 'ink',
    textAlignment: 'left',
    ...style,
  };
}

export const TEMPLATES = {
  cake: createTemplate({ backgroundId: 'pink-gingham', paperId: 'plain' }, [
    ['balloons', 0.76, 0.19, 0.34, 6],
    ['cake', 0.23, 0.2, 0.33, -8],
    ['sparkle', 0.45, 0.1, 0.13, 0],
    ['heart', 0.49, 0.235, 0.14, 12],
    ['star', 0.11, 0.925, 0.17, -12],
  ]),
  party: createTemplate(
    {
      backgroundId: 'stripes',
      paperId: 'scalloped',
      textAlignment: 'center',
      textColorId: 'blue',
      photoFrameId: 'round',
    },
    [
      ['word-birthday', 0.5, 0.18, 0.39, 0],
      ['party-popper', 0.17, 0.21, 0.25, -10],
      ['mascot-party', 0.83, 0.215, 0.27, 6],
      ['gift', 0.88, 0.925, 0.17, 10],
      ['cupcake', 0.12, 0.925, 0.16, -10],
    ],
  ),
  picnic: createTemplate(
    { backgroundId: 'mint-gingham', paperId: 'ruled', textBox: UPPER_TEXT_BOX },
    [
      ['album', 0.27, 0.815, 0.35, -7],
      ['bow', 0.88, 0.066, 0.19, 14],
      ['word-cheering', 0.77, 0.825, 0.3, 7],
      ['music-note', 0.545, 0.76, 0.15, 8],
      ['flower', 0.54, 0.91, 0.13, 0],
    ],
  ),
  mixtape: createTemplate(
    {
      backgroundId: 'checker',
      paperId: 'stitched',
      fontId: 'poor-story',
      textColorId: 'purple',
      photoFrameId: 'border',
    },
    [
      ['cassette', 0.27, 0.18, 0.37, -6],
      ['word-amazing', 0.59, 0.13, 0.23, 8],
      ['mascot-headphones', 0.82, 0.215, 0.28, 5],
      ['lightning', 0.1, 0.925, 0.17, -8],
    ],
  ),
  encore: createTemplate(
    { backgroundId: 'lavender-dots', paperId: 'stamp', textBox: UPPER_TEXT_BOX },
    [
      ['ticket', 0.73, 0.815, 0.35, 7],
      ['light-stick', 0.17, 0.82, 0.33, -14],
      ['word-best', 0.41, 0.845, 0.23, -4],
      ['tape-yellow', 0.5, 0.056, 0.3, 16],
      ['sparkle', 0.91, 0.07, 0.13, 0],
    ],
  ),
  starlight: createTemplate(
    { backgroundId: 'night-sky', paperId: 'none', textAlignment: 'center', photoFrameId: 'arch' },
    [
      ['mirror-ball', 0.5, 0.175, 0.34, 0],
      ['shooting-star', 0.17, 0.18, 0.23, -6],
      ['mascot-light-stick', 0.83, 0.22, 0.26, 6],
      ['microphone', 0.11, 0.925, 0.17, -10],
      ['sparkle', 0.9, 0.93, 0.12, 0],
    ],
  ),
  bouquet: createTemplate(
    {
      backgroundId: 'daisies',
      paperId: 'scalloped',
      textBox: UPPER_TEXT_BOX,
      textColorId: 'green',
    },
    [
      ['word-thanks', 0.72, 0.815, 0.33, 6],
      ['bouquet', 0.23, 0.815, 0.38, -12],
      ['clover', 0.47, 0.885, 0.14, 10],
      ['tape-gingham', 0.5, 0.056, 0.3, 20],
    ],
  ),
  lace: createTemplate(
    {
      backgroundId: 'lace',
      paperId: 'none',
      textBox: { ...LOWER_TEXT_BOX, y: 0.605, h: 0.58 },
      textAlignment: 'center',
      textColorId: 'pink',
      photoFrameId: 'round',
    },
    [
      ['bow', 0.5, 0.21, 0.32, 0],
      ['tulip', 0.23, 0.24, 0.18, -16],
      ['tulip', 0.77, 0.24, 0.18, 16],
      ['wax-seal', 0.5, 0.915, 0.16, 0],
    ],
  ),
  airmail: createTemplate(
    { backgroundId: 'airmail', paperId: 'ruled', textColorId: 'blue', photoFrameId: 'stamp' },
    [
      ['stamp-heart', 0.75, 0.18, 0.28, 5],
      ['mascot-letter', 0.22, 0.195, 0.3, -4],
      ['cloud', 0.47, 0.125, 0.17, 0],
      ['wax-seal', 0.11, 0.928, 0.15, -10],
    ],
  ),
  cherry: createTemplate(
    {
      backgroundId: 'cherries',
      paperId: 'stitched',
      textBox: UPPER_TEXT_BOX,
      fontId: 'poor-story',
      textColorId: 'red',
    },
    [
      ['word-love', 0.28, 0.815, 0.34, -7],
      ['teddy-bear', 0.77, 0.815, 0.35, 7],
      ['two-hearts', 0.535, 0.87, 0.16, -6],
      ['tape-hearts', 0.5, 0.056, 0.3, 15],
    ],
  ),
} satisfies Record<string, CardDesign>;

export type TemplateId = keyof typeof TEMPLATES;

const OCCASION_TEMPLATE_IDS: Record<Occasion, TemplateId[]> = {
  birthday: ['cake', 'party'],
  comeback: ['picnic', 'mixtape'],
  concert: ['encore', 'starlight'],
  thanks: ['bouquet', 'lace'],
  other: ['airmail', 'cherry'],
};

/** Returns every template, those of occasion first. */
export function getTemplateIds(occasion: Occasion): TemplateId[] {
  const allIds = Object.values(OCCASION_TEMPLATE_IDS).flat();
  return [...new Set([...OCCASION_TEMPLATE_IDS[occasion], ...allIds])];
}

/** Returns the design of a card that has no stored one. */
export function getDefaultDesign(occasion: Occasion): CardDesign {
  return TEMPLATES[OCCASION_TEMPLATE_IDS[occasion][0]];
}
