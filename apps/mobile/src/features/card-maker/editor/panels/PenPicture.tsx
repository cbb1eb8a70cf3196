import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { createRectangle } from '../../../../components/stickers/paths';
import { ShapeGroup } from '../../../../components/stickers/ShapeGroup';
import { fillPath, outlinePath } from '../../../../components/stickers/shapes';
import { colors } from '../../../../theme';

const WIDTH = 26;
const OUTLINE_WIDTH = 1.5;
const BARREL_TOP = 22;

/** An upright felt pen in color. */
export function PenPicture({ color, height }: { color: string; height: number }): ReactNode {
  const barrelHeight = height - BARREL_TOP - 1;
  const barrelMiddle = BARREL_TOP + barrelHeight / 2;
  const shapes = [
    outlinePath('M9 11L11 3Q13 0 15 3L17 11Z', color, OUTLINE_WIDTH),
    outlinePath('M4 23L8 11H18L22 23Z', colors.surface, OUTLINE_WIDTH),
    outlinePath(createRectangle(13, barrelMiddle, 22, barrelHeight, 4), color, OUTLINE_WIDTH),
    fillPath(createRectangle(8, barrelMiddle, 3, barrelHeight - 12, 1.5), colors.surface, 0.45),
  ];

  return (
    <Svg width={WIDTH} height={height}>
      <ShapeGroup shapes={shapes} />
    </Svg>
  );
}
