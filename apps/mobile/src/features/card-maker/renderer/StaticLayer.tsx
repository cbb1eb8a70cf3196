import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Layer } from '../design/layers';

export interface LayerViewProps {
  layer: Layer;
  cardWidth: number;
  children: ReactNode;
}

/** Places the artwork of a layer at its frame. */
export function StaticLayer({ layer: { frame }, cardWidth, children }: LayerViewProps): ReactNode {
  return (
    <View
      style={{
        position: 'absolute',
        left: (frame.x - frame.width / 2) * cardWidth,
        top: (frame.y - frame.height / 2) * cardWidth,
        width: frame.width * cardWidth,
        height: frame.height * cardWidth,
        transform: [{ rotate: `${frame.rotation}deg` }],
      }}
    >
      {children}
    </View>
  );
}
