import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ShapeGroup } from './ShapeGroup';
import { getStickerShapes, type StickerId } from './stickerCatalog';
import { ltrStyle } from '../../theme';

interface StickerProps {
  stickerId: StickerId;
  /** The side of the square box, in points. */
  size: number;
}

/** Room around the artwork's 100 × 100 box for the die-cut border and its shadow. */
const MARGIN = 8;
export const VIEW_BOX_SIZE = 100 + 2 * MARGIN;

/** Draws a sticker. It is hidden from screen readers: the control around it has the label. */
export const Sticker = memo(function Sticker({ stickerId, size }: StickerProps): ReactElement {
  // react-native-svg truncates a fractional size, so the canvas is rounded up and its view box
  // grows by the same factor.
  const canvasSize = Math.ceil(size);
  const viewBoxSize = size > 0 ? (VIEW_BOX_SIZE * canvasSize) / size : VIEW_BOX_SIZE;

  return (
    <View aria-hidden style={[ltrStyle, { width: size, height: size }]}>
      <Svg
        width={canvasSize}
        height={canvasSize}
        viewBox={`${-MARGIN} ${-MARGIN} ${viewBoxSize} ${viewBoxSize}`}
      >
        <ShapeGroup shapes={getStickerShapes(stickerId)} />
      </Svg>
    </View>
  );
});
