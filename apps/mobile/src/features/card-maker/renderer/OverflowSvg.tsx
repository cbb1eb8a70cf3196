import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from '../../../components/useLayoutSize';

interface Props extends Size {
  /** How far the drawing may extend beyond each side. */
  margin: number;
  children: ReactNode;
}

/** A drawing in the coordinates of its parent view, with room for a shadow or a shaped edge. */
export function OverflowSvg({ width, height, margin, children }: Props): ReactNode {
  // react-native-svg truncates a fractional width or height, which would shrink the drawing.
  const outerWidth = Math.ceil(width + 2 * margin);
  const outerHeight = Math.ceil(height + 2 * margin);

  return (
    <View style={{ position: 'absolute', left: -margin, top: -margin }}>
      <Svg
        width={outerWidth}
        height={outerHeight}
        viewBox={`${-margin} ${-margin} ${outerWidth} ${outerHeight}`}
      >
        {children}
      </Svg>
    </View>
  );
}
