import type { Placement } from './cardDesign';
import { type Frame, getLayers, getSquareFrame } from './layers';
import type { CardContent } from '../renderer/cardContent';
import { getLineFrames } from '../text/lineFrames';

const NEW_STICKER_SCALE = 0.22;
/** Consecutive stickers take these angles in turn. */
const ROTATIONS_DEGREES = [0, 8, -8, 5, -5];
/** Covering text costs this many times as much as covering the same area of another layer. */
const TEXT_OVERLAP_WEIGHT = 8;

/** From 0.1 to 0.9, as fractions of a side of the card. */
const GRID_COORDINATES = Array.from({ length: 21 }, (_, index) => (10 + 4 * index) / 100);
/** Ordered by distance from the centre of the card. */
const CANDIDATE_CENTERS = GRID_COORDINATES.flatMap((y) =>
  GRID_COORDINATES.map((x) => ({ x, y })),
).sort((a, b) => Math.hypot(a.x - 0.5, a.y - 0.5) - Math.hypot(b.x - 0.5, b.y - 0.5));

function getOverlapLength(centerDistance: number, length: number, otherLength: number): number {
  const overlap = (length + otherLength) / 2 - Math.abs(centerDistance);
  return Math.max(0, Math.min(overlap, length, otherLength));
}

/** Returns the summed area that frame shares with each of otherFrames. Rotation is ignored. */
export function getOverlapArea(frame: Frame, otherFrames: Frame[]): number {
  let area = 0;
  for (const other of otherFrames) {
    area +=
      getOverlapLength(frame.x - other.x, frame.width, other.width) *
      getOverlapLength(frame.y - other.y, frame.height, other.height);
  }
  return area;
}

/** Returns the most central of the placements at which a new sticker covers the least content. */
export function findStickerPlacement({ design, letter, inkCells, photo }: CardContent): Placement {
  const lineFrames = getLineFrames(design, letter, inkCells);
  const artworkFrames = getLayers(design, photo !== null)
    .filter(({ id }) => id !== 'text')
    .map(({ frame }) => frame);
  const rotation = ROTATIONS_DEGREES[design.stickers.length % ROTATIONS_DEGREES.length];
  const candidates = CANDIDATE_CENTERS.map((center) => ({
    ...center,
    scale: NEW_STICKER_SCALE,
    rotation,
  }));
  const costs = candidates.map((candidate) => {
    const frame = getSquareFrame(candidate, design.format);
    const textCost = TEXT_OVERLAP_WEIGHT * getOverlapArea(frame, lineFrames);
    return textCost + getOverlapArea(frame, artworkFrames);
  });
  return candidates[costs.indexOf(Math.min(...costs))];
}
