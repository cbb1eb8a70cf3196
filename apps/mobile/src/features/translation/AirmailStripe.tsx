import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, ltrStyle, sizes } from '../../theme';

const HEIGHT = 8;
const DASH_WIDTH = 16;
const DASH_PITCH = 26;
const DASH_COUNT = Math.ceil(sizes.maxContentWidth / DASH_PITCH);
const INNER_RADIUS = sizes.radius - sizes.outlineWidth;

/** The red and blue edge of an airmail envelope, along the top of a panel. */
export function AirmailStripe(): ReactNode {
  return (
    <View aria-hidden style={[styles.stripe, ltrStyle]}>
      <Svg width={sizes.maxContentWidth} height={HEIGHT}>
        {Array.from({ length: DASH_COUNT }, (_, index) => (
          <Path
            key={index}
            d={`M${index * DASH_PITCH} 0h${DASH_WIDTH}l${-HEIGHT} ${HEIGHT}h${-DASH_WIDTH}z`}
            fill={index % 2 === 0 ? colors.airmailRed : colors.airmailBlue}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stripe: {
    overflow: 'hidden',
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
  },
});
