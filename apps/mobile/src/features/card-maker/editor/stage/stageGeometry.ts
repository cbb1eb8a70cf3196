import { clamp } from 'react-native-reanimated';

import type { Size } from '../../../../components/useLayoutSize';
import type { Point } from '../../../../hangul';
import { sizes, spacing } from '../../../../theme';
import { type CardFormat, fitSize, FORMAT_PIXEL_SIZES } from '../../design/formats';
import { rotatePoint, scaleFrame } from '../../design/frameRules';
import type { Frame, Layer, LayerId } from '../../design/layers';

/** The area around the card that takes gestures. All lengths are in points. */
export interface Stage extends Size {
  card: Size & { left: number; top: number };
}

/** Leaves room to grab a small sticker between the touch targets of its handles. */
const MIN_SELECTION_SIDE = 72;

/** Applies until the stage has been measured. */
export const INITIAL_STAGE_SIZE: Size = { width: 390, height: 399 };

/** Centres the largest card of format that leaves a margin inside size. */
export function layOutStage(size: Size, format: CardFormat): Stage {
  const card = fitSize(FORMAT_PIXEL_SIZES[format], {
    width: size.width - 2 * spacing.xl,
    height: Math.max(sizes.touchTarget, size.height - 2 * spacing.md),
  });
  const left = (size.width - card.width) / 2;
  const top = (size.height - card.height) / 2;
  return { ...size, card: { ...card, left, top } };
}

export function toCardPoint({ x, y }: Point, { card }: Stage): Point {
  'worklet';
  return { x: (x - card.left) / card.width, y: (y - card.top) / card.width };
}

/** Returns the layers under a stage point, from front to back. Each is at least one touch target. */
export function findLayersAt(layers: Layer[], stagePoint: Point, stage: Stage): Layer[] {
  'worklet';
  const point = toCardPoint(stagePoint, stage);
  const minSide = sizes.touchTarget / stage.card.width;
  return layers
    .filter(({ frame }) => {
      const offset = rotatePoint({ x: point.x - frame.x, y: point.y - frame.y }, -frame.rotation);
      return (
        Math.abs(offset.x) <= Math.max(frame.width, minSide) / 2 &&
        Math.abs(offset.y) <= Math.max(frame.height, minSide) / 2
      );
    })
    .reverse();
}

/** A repeated tap selects the next layer behind, so a covered sticker stays reachable. */
export function getTapTargetId(touchedLayers: Layer[], selectedId: LayerId | null): LayerId | null {
  'worklet';
  const selectedIndex = touchedLayers.findIndex(({ id }) => id === selectedId);
  const nextLayer = touchedLayers[selectedIndex + 1];
  return nextLayer && nextLayer.id !== 'text' ? nextLayer.id : (touchedLayers[0]?.id ?? null);
}

/**
 * A selected sticker or photo takes a drag that starts on it, and a two-finger gesture that starts
 * on no other one: two fingers do not fit on a small sticker.
 */
export function getDragTarget(
  touchedLayers: Layer[],
  selectedLayer: Layer | undefined,
  pointerCount: number,
): Layer | undefined {
  'worklet';
  const artworkLayers = touchedLayers.filter(({ id }) => id !== 'text');
  if (artworkLayers.some(({ id }) => id === selectedLayer?.id)) return selectedLayer;
  if (pointerCount > 1) return artworkLayers[0] ?? selectedLayer ?? touchedLayers[0];
  return touchedLayers[0];
}

/** Returns the dashed outline of frame, in stage points. */
export function getSelectionFrame(frame: Frame, { card }: Stage): Frame {
  'worklet';
  return {
    x: card.left + frame.x * card.width,
    y: card.top + frame.y * card.width,
    width: Math.max(MIN_SELECTION_SIDE, frame.width * card.width),
    height: Math.max(MIN_SELECTION_SIDE, frame.height * card.width),
    rotation: frame.rotation,
  };
}

/**
 * Returns the centre of the handle at corner, whose x and y are -1 or 1. It stays inside the stage,
 * because Android delivers no touch to a view outside its parent.
 */
export function getHandlePosition(frame: Frame, corner: Point, stage: Stage): Point {
  'worklet';
  const { x, y, width, height, rotation } = getSelectionFrame(frame, stage);
  const offset = rotatePoint({ x: (corner.x * width) / 2, y: (corner.y * height) / 2 }, rotation);
  const radius = sizes.touchTarget / 2;
  return {
    x: clamp(x + offset.x, radius, stage.width - radius),
    y: clamp(y + offset.y, radius, stage.height - radius),
  };
}

/**
 * Returns the frame of layer after its bottom right handle moves between two card points. The text
 * box changes its width and height; any other layer scales and rotates around its centre.
 */
export function dragCorner({ id, frame }: Layer, from: Point, to: Point): Frame {
  'worklet';
  if (id === 'text') {
    return {
      ...frame,
      width: frame.width + 2 * (to.x - from.x),
      height: frame.height + 2 * (to.y - from.y),
    };
  }
  const start = { x: from.x - frame.x, y: from.y - frame.y };
  const end = { x: to.x - frame.x, y: to.y - frame.y };
  const factor = Math.hypot(end.x, end.y) / Math.hypot(start.x, start.y);
  // A handle exactly on the centre has no distance or direction.
  if (factor === 0 || !Number.isFinite(factor)) return frame;
  const radians = Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x);
  return { ...scaleFrame(frame, factor), rotation: frame.rotation + (radians * 180) / Math.PI };
}
