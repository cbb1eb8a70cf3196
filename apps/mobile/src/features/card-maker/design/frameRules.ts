// Gestures call these rules on the UI thread, so every function here is a worklet.
import { clamp } from 'react-native-reanimated';

import type { Frame, LayerId } from './layers';
import type { Point } from '../../../hangul';

/** These lengths are in card units. */
const MIN_SIDE = 0.08;
const MAX_STICKER_SIDE = 1;
const MAX_PHOTO_SIDE = 2;
const MIN_TEXT_WIDTH = 0.4;

/** The centre of a sticker or photo stays this far inside the card. */
const EDGE_MARGIN = 0.03;
const SNAP_DISTANCE = 0.02;

const SNAP_DEGREES = 3;
/** A fraction of the card height, so that the box stays usable in a lower format. */
const MIN_TEXT_HEIGHT = 0.25;

export function scaleFrame(frame: Frame, factor: number): Frame {
  'worklet';
  return { ...frame, width: frame.width * factor, height: frame.height * factor };
}

export function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Limits the size of a layer and keeps it on the card. Text stays upright and fully inside. */
export function constrainFrame(layerId: LayerId, frame: Frame, cardHeight: number): Frame {
  'worklet';
  if (layerId === 'text') {
    const width = clamp(frame.width, MIN_TEXT_WIDTH, 1);
    const height = clamp(frame.height, MIN_TEXT_HEIGHT * cardHeight, cardHeight);
    const x = clamp(frame.x, width / 2, 1 - width / 2);
    const y = clamp(frame.y, height / 2, cardHeight - height / 2);
    return { x, y, width, height, rotation: 0 };
  }
  const side = Math.max(frame.width, frame.height);
  const maxSide = layerId === 'photo' ? MAX_PHOTO_SIDE : MAX_STICKER_SIDE;
  return {
    ...scaleFrame(frame, clamp(side, MIN_SIDE, maxSide) / side),
    x: clamp(frame.x, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clamp(frame.y, EDGE_MARGIN, cardHeight - EDGE_MARGIN),
  };
}

function snapValue(value: number, target: number, tolerance: number): number {
  'worklet';
  return Math.abs(value - target) <= tolerance ? target : value;
}

/** Pulls frame to the card's centre lines and to right angles. */
export function snapFrame(frame: Frame, cardHeight: number): Frame {
  'worklet';
  return {
    ...frame,
    x: snapValue(frame.x, 0.5, SNAP_DISTANCE),
    y: snapValue(frame.y, cardHeight / 2, SNAP_DISTANCE),
    rotation: snapValue(frame.rotation, Math.round(frame.rotation / 90) * 90, SNAP_DEGREES),
  };
}
