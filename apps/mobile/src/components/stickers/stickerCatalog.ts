import { BIRTHDAY_ARTWORK } from './artwork/birthday';
import { CONCERT_ARTWORK } from './artwork/concert';
import { FRAME_ARTWORK } from './artwork/frames';
import { LOVE_ARTWORK } from './artwork/love';
import { MASCOT_ARTWORK } from './artwork/mascot';
import { STAMP_ARTWORK } from './artwork/stamps';
import { TAPE_ARTWORK } from './artwork/tape';
import { WORD_ARTWORK } from './artwork/words';
import { addDieCutBorder } from './dieCut';
import type { Shape } from './shapes';

/** A border would hide the translucency of tape and narrow the opening of a frame. */
const BORDERLESS_ARTWORK = { ...TAPE_ARTWORK, ...FRAME_ARTWORK };

const ARTWORK = {
  ...LOVE_ARTWORK,
  ...BIRTHDAY_ARTWORK,
  ...CONCERT_ARTWORK,
  ...STAMP_ARTWORK,
  ...WORD_ARTWORK,
  ...MASCOT_ARTWORK,
  ...BORDERLESS_ARTWORK,
};

/** Card designs store these ids, so an id must never be renamed or removed. */
export type StickerId = keyof typeof ARTWORK;

type StickerPackId = 'love' | 'birthday' | 'concert' | 'tape' | 'words' | 'mascot';

interface StickerPack {
  id: StickerPackId;
  stickerIds: readonly StickerId[];
}

const STICKER_IDS = new Set(Object.keys(ARTWORK));

export function isStickerId(value: string): value is StickerId {
  return STICKER_IDS.has(value);
}

function getStickerIds(...artworkSets: object[]): StickerId[] {
  return artworkSets.flatMap(Object.keys).filter(isStickerId);
}

/** The packs and their stickers, in display order. */
export const STICKER_PACKS: readonly StickerPack[] = [
  { id: 'love', stickerIds: getStickerIds(LOVE_ARTWORK) },
  { id: 'birthday', stickerIds: getStickerIds(BIRTHDAY_ARTWORK) },
  { id: 'concert', stickerIds: getStickerIds(CONCERT_ARTWORK) },
  { id: 'tape', stickerIds: getStickerIds(TAPE_ARTWORK, STAMP_ARTWORK, FRAME_ARTWORK) },
  { id: 'words', stickerIds: getStickerIds(WORD_ARTWORK) },
  { id: 'mascot', stickerIds: getStickerIds(MASCOT_ARTWORK) },
];

const shapeCache = new Map<StickerId, readonly Shape[]>();

/** Returns the shapes of stickerId from back to front. They are computed on first use. */
export function getStickerShapes(stickerId: StickerId): readonly Shape[] {
  const cachedShapes = shapeCache.get(stickerId);
  if (cachedShapes) return cachedShapes;

  const artwork = ARTWORK[stickerId]();
  const shapes = stickerId in BORDERLESS_ARTWORK ? artwork : addDieCutBorder(artwork);
  shapeCache.set(stickerId, shapes);
  return shapes;
}
