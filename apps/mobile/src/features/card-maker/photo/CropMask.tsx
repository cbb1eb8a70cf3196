import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '../../../components/useLayoutSize';
import type { CropRectangle } from '../../../services/photoPicker';
import { colors, sizes } from '../../../theme';

/** Dims everything outside opening, and divides opening into thirds. Lengths are in points. */
export function CropMask({
  size,
  opening: { x, y, w, h },
}: {
  size: Size;
  opening: CropRectangle;
}): ReactNode {
  const outline = `M${x} ${y}h${w}v${h}h${-w}Z`;
  const grid = [1 / 3, 2 / 3].map((part) => `M${x + w * part} ${y}v${h}M${x} ${y + h * part}h${w}`);

  return (
    <View style={[StyleSheet.absoluteFill, styles.mask]}>
      <Svg width="100%" height="100%">
        <Path
          d={`M0 0H${size.width + 1}V${size.height + 1}H0Z${outline}`}
          fill={colors.outline}
          fillOpacity={0.65}
          fillRule="evenodd"
        />
        <Path d={grid.join('')} stroke={colors.surface} strokeOpacity={0.4} />
        <Path d={outline} fill="none" stroke={colors.surface} strokeWidth={sizes.outlineWidth} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { pointerEvents: 'none' },
});
