import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getSpritePaths, getSpriteSize, type Sprite } from './sprite';

interface SpriteImageProps {
  sprite: Sprite;
  /** The side of one sprite pixel, in points. */
  pixelSize: number;
}

/** Draws a decorative sprite, hidden from screen readers. */
export const SpriteImage = memo(function SpriteImage({
  sprite,
  pixelSize,
}: SpriteImageProps): ReactElement {
  const { columnCount, rowCount } = getSpriteSize(sprite);
  return (
    <View aria-hidden>
      <Svg
        width={columnCount * pixelSize}
        height={rowCount * pixelSize}
        viewBox={`0 0 ${columnCount} ${rowCount}`}
      >
        {getSpritePaths(sprite).map(({ color, path }) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
});
