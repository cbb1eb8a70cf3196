import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { InkLayer } from '../../../components/ink/InkLayer';
import { STROKE_NUMBER_RADIUS, StrokeNumber } from '../../../components/ink/StrokeNumber';
import { getStrokeNumberCenters } from '../../../components/ink/strokeNumberLayout';
import { getGuideStrokes } from '../../../hangul';
import { clamp } from '../../../hangul/geometry';

interface Props {
  character: string;
  /** The side of the parent square, in points. */
  size: number;
}

/** In squares smaller than this, numbers of the usual proportion are too small at arm's length. */
const MIN_UNSCALED_SIZE = 200;
const MAX_SCALE = 1.4;

/** The stroke numbers of character, enlarged in a small square. */
export function LargeStrokeOrder({ character, size }: Props): ReactNode {
  const scale = clamp(MIN_UNSCALED_SIZE / size, 1, MAX_SCALE);
  const centers = getStrokeNumberCenters(getGuideStrokes(character), STROKE_NUMBER_RADIUS * scale);

  return (
    <InkLayer>
      <G transform={`scale(${scale})`}>
        {centers.map(({ x, y }, index) => (
          <StrokeNumber key={index} order={index + 1} center={{ x: x / scale, y: y / scale }} />
        ))}
      </G>
    </InkLayer>
  );
}
