import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Shape } from './shapes';

interface ShapeGroupProps {
  shapes: readonly Shape[];
}

/** Draws shapes from back to front inside an Svg element. */
export function ShapeGroup({ shapes }: ShapeGroupProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {shapes.map(({ path, fill = 'none', ...paint }, index) => (
        <Path key={index} d={path} fill={fill} {...paint} />
      ))}
    </G>
  );
}
