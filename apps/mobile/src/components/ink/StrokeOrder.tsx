import type { ReactNode } from 'react';

import { STROKE_NUMBER_RADIUS, StrokeNumber } from './StrokeNumber';
import { getStrokeNumberCenters } from './strokeNumberLayout';
import type { GuideStroke } from '../../hangul';

/** The numbers of strokes, for an SVG whose coordinates are INK_BOX_SIZE units. */
export function StrokeOrder({ strokes }: { strokes: readonly GuideStroke[] }): ReactNode {
  return getStrokeNumberCenters(strokes, STROKE_NUMBER_RADIUS).map((center, index) => (
    <StrokeNumber key={index} order={strokes[index].order} center={center} />
  ));
}
