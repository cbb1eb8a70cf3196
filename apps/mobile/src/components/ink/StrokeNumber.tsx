import type { ReactNode } from 'react';
import { Circle, Text } from 'react-native-svg';

import { INK_BOX_SIZE } from './inkStroke';
import type { Point } from '../../hangul';
import { colors } from '../../theme';

interface Props {
  order: number;
  /** In the unit box. */
  center: Point;
}

/** As a fraction of the box size. */
export const STROKE_NUMBER_RADIUS = 0.044;

const RADIUS = STROKE_NUMBER_RADIUS * INK_BOX_SIZE;
const FONT_SIZE = RADIUS * 1.25;
/** Separates the dot from a replayed or failed stroke, which has a similar colour. */
const RING_WIDTH = 6;

/** The numbered start dot of a stroke, for an SVG whose coordinates are INK_BOX_SIZE units. */
export function StrokeNumber({ order, center }: Props): ReactNode {
  const x = center.x * INK_BOX_SIZE;
  const y = center.y * INK_BOX_SIZE;

  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={RADIUS + RING_WIDTH / 2}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={RING_WIDTH}
      />
      <Text
        x={x}
        y={y + FONT_SIZE * 0.36}
        fill={colors.onPrimary}
        fontFamily="sans-serif"
        fontSize={FONT_SIZE}
        fontWeight="700"
        textAnchor="middle"
      >
        {order}
      </Text>
    </>
  );
}
