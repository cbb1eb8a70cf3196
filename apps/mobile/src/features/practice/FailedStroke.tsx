import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { InkLayer } from '../../components/ink/InkLayer';
import { InkPath } from '../../components/ink/InkPath';
import { getStrokePositions, INK_BOX_SIZE, type InkStroke } from '../../components/ink/inkStroke';
import { clamp, getBounds } from '../../hangul/geometry';
import { colors, pastels } from '../../theme';

const MARK_RADIUS = 34;
const MARK_OFFSET = 0.07;

function getMarkCoordinate(position: number): number {
  return clamp(position, MARK_OFFSET, 1 - MARK_OFFSET) * INK_BOX_SIZE;
}

/** A failed stroke, with a cross at its top right so that colour is not the only sign. */
export function FailedStroke({
  stroke,
  penWidth,
}: {
  stroke: InkStroke;
  penWidth: number;
}): ReactNode {
  const { right, top } = getBounds(getStrokePositions(stroke));
  const x = getMarkCoordinate(right + MARK_OFFSET);
  const y = getMarkCoordinate(top - MARK_OFFSET);

  return (
    <InkLayer testID="failed-stroke">
      <InkPath stroke={stroke} penWidth={penWidth} fill={pastels.coral} />
      <Circle
        cx={x}
        cy={y}
        r={MARK_RADIUS}
        fill={colors.errorSurface}
        stroke={colors.error}
        strokeWidth={6}
      />
      <Path
        d={`M${x - 13} ${y - 13}l26 26m0 -26l-26 26`}
        stroke={colors.error}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </InkLayer>
  );
}
