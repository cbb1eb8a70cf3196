import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeGroup } from './ShapeGroup';
import { getStickerShapes, type StickerId } from './stickerCatalog';

interface StickerProps {
  stickerId: StickerId;
  /** The side of the square box, in points. */
  size: number;
}

/** The artwork's 100 × 100 box, with a margin for the die-cut border and its shadow. */
const VIEW_BOX = '-8 -8 116 116';

/** Draws a sticker. It is hidden from screen readers: the control around it has the label. */
export const Sticker = memo(function Sticker({ stickerId, size }: StickerProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <ShapeGroup shapes={getStickerShapes(stickerId)} />
      </Svg>
    </View>
  );
});
