import type { ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';

import { INK_BOX_SIZE } from './inkStroke';
import type { Point } from '../../hangul';
import { colors } from '../../theme';

interface Props {
  order: number;
  /** In the unit box, like radius. */
  center: Point;
  radius: number;
}

/** The numbered start dot of a stroke, for an SVG whose coordinates are INK_BOX_SIZE units. */
export function StrokeNumber({ order, center, radius }: Props): ReactNode {
  const x = center.x * INK_BOX_SIZE;
  const y = center.y * INK_BOX_SIZE;
  const fontSize = radius * INK_BOX_SIZE * 1.25;

  return (
    <>
      <Circle cx={x} cy={y} r={radius * INK_BOX_SIZE} fill={colors.primary} />
      <Text
        x={x}
        y={y + fontSize * 0.36}
        fill={colors.onPrimary}
        fontFamily="sans-serif"
        fontSize={fontSize}
        fontWeight="700"
        textAnchor="middle"
      >
        {order}
      </Text>
    </>
  );
}
