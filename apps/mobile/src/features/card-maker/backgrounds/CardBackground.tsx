import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { type BackgroundId, getBackground, getBackgroundShapes } from './backgroundCatalog';
import { PATTERN_WIDTH } from './tiling';
import { ShapeGroup } from '../../../components/stickers/ShapeGroup';

interface CardBackgroundProps {
  backgroundId: BackgroundId;
  width: number;
  height: number;
}

/** Fills width × height. A pattern scales with width, so a thumbnail matches the export. */
export const CardBackground = memo(function CardBackground({
  backgroundId,
  width,
  height,
}: CardBackgroundProps): ReactElement {
  const { baseColor, isPattern } = getBackground(backgroundId);
  // Rounding gives every size of a format the same shapes. width is 0 until the parent is measured.
  const patternHeight = width > 0 ? Math.round((PATTERN_WIDTH * height) / width) : 0;
  return (
    <View aria-hidden style={{ width, height, backgroundColor: baseColor }}>
      {isPattern && patternHeight > 0 && (
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${PATTERN_WIDTH} ${patternHeight}`}
          preserveAspectRatio="none"
        >
          <ShapeGroup shapes={getBackgroundShapes(backgroundId, patternHeight)} />
        </Svg>
      )}
    </View>
  );
});
