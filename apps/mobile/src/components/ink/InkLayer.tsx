import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { INK_BOX_SIZE } from './inkStroke';

interface Props {
  /** The side in points. Without it, the layer covers its square parent. */
  size?: number;
  testID?: string;
  children: ReactNode;
}

/** A decorative square SVG whose coordinates are INK_BOX_SIZE units. */
export function InkLayer({ size, testID, children }: Props): ReactNode {
  return (
    <View
      aria-hidden
      testID={testID}
      style={size === undefined ? StyleSheet.absoluteFill : { width: size, height: size }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${INK_BOX_SIZE} ${INK_BOX_SIZE}`}>
        {children}
      </Svg>
    </View>
  );
}
