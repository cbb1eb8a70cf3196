import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { InkLayer } from './InkLayer';
import { INK_BOX_SIZE } from './inkStroke';
import { colors, ltrStyle, panelStyle, sizes } from '../../theme';

interface Props {
  size: number;
  /** Layers that cover the square, lowest first. */
  children?: ReactNode;
}

const CENTER = INK_BOX_SIZE / 2;
const CROSS_PATH = `M${CENTER} 0V${INK_BOX_SIZE}M0 ${CENTER}H${INK_BOX_SIZE}`;

/** An outlined square of practice paper with a dashed cross. It takes no touches. */
export function PaperSquare({ size, children }: Props): ReactNode {
  return (
    <View style={[styles.paper, ltrStyle, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.layers]}>
        <InkLayer>
          <Path d={CROSS_PATH} stroke={colors.divider} strokeWidth={5} strokeDasharray="22 15.6" />
        </InkLayer>
        {children}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The outline is a separate view, because a border would offset the layers from the touch points.
  paper: { ...panelStyle, borderWidth: 0, pointerEvents: 'none' },
  layers: { borderRadius: sizes.radius, overflow: 'hidden' },
  outline: {
    borderColor: colors.outline,
    borderWidth: sizes.outlineWidth,
    borderRadius: sizes.radius,
  },
});
