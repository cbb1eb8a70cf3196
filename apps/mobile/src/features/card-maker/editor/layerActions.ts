import type { CardDesign } from '../design/cardDesign';
import {
  bringStickerToFront,
  duplicateSticker,
  moveLayer,
  removeLayer,
  rotateLayer,
  scaleLayer,
} from '../design/designEdits';
import type { LayerId } from '../design/layers';

/** In card units. */
const MOVE_STEP = 0.05;
const SCALE_STEP = 1.15;
const ROTATION_STEP_DEGREES = 15;

/** The edits behind the selection handles, and the screen reader's equivalents of the gestures. */
export const LAYER_ACTIONS = {
  moveUp: (design, layerId) => moveLayer(design, layerId, 0, -MOVE_STEP),
  moveDown: (design, layerId) => moveLayer(design, layerId, 0, MOVE_STEP),
  moveLeft: (design, layerId) => moveLayer(design, layerId, -MOVE_STEP, 0),
  moveRight: (design, layerId) => moveLayer(design, layerId, MOVE_STEP, 0),
  enlarge: (design, layerId) => scaleLayer(design, layerId, SCALE_STEP),
  shrink: (design, layerId) => scaleLayer(design, layerId, 1 / SCALE_STEP),
  rotateLeft: (design, layerId) => rotateLayer(design, layerId, -ROTATION_STEP_DEGREES),
  rotateRight: (design, layerId) => rotateLayer(design, layerId, ROTATION_STEP_DEGREES),
  duplicate: duplicateSticker,
  bringToFront: bringStickerToFront,
  remove: removeLayer,
} satisfies Record<string, (design: CardDesign, layerId: LayerId) => CardDesign>;

export type LayerAction = keyof typeof LAYER_ACTIONS;

const TEXT_ACTIONS: LayerAction[] = [
  'moveUp',
  'moveDown',
  'moveLeft',
  'moveRight',
  'enlarge',
  'shrink',
];
const PHOTO_ACTIONS: LayerAction[] = [...TEXT_ACTIONS, 'rotateLeft', 'rotateRight', 'remove'];
const STICKER_ACTIONS: LayerAction[] = [...PHOTO_ACTIONS, 'duplicate', 'bringToFront'];

export function getLayerActions(layerId: LayerId): LayerAction[] {
  if (layerId === 'text') return TEXT_ACTIONS;
  return layerId === 'photo' ? PHOTO_ACTIONS : STICKER_ACTIONS;
}
