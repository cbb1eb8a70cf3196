import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { getStrokeArrow } from './strokeArrow';
import { InkLayer } from '../../components/ink/InkLayer';
import { getPolylinePath } from '../../components/ink/inkStroke';
import { StrokeNumber } from '../../components/ink/StrokeNumber';
import type { GuideStroke } from '../../hangul';
import { colors } from '../../theme';

interface Props {
  stroke: GuideStroke;
  /** The arc length at which the arrow ends, in the unit box. */
  arrowLength?: number;
}

/** The numbered start dot and the direction arrow of the stroke to write. */
export function StrokeCue({ stroke, arrowLength }: Props): ReactNode {
  const { shaft, heads } = getStrokeArrow(stroke, arrowLength);

  return (
    <InkLayer testID="stroke-cue">
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={getPolylinePath(shaft)} strokeDasharray="16 22" />
        <Path d={heads.map(getPolylinePath).join('')} strokeWidth={11} />
      </G>
      <StrokeNumber order={stroke.order} center={stroke.start} />
    </InkLayer>
  );
}
