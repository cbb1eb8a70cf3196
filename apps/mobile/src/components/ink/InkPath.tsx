import { type ReactNode, useMemo } from 'react';
import { Path } from 'react-native-svg';

import { getInkOutlinePath, type InkStroke } from './inkStroke';

interface Props {
  stroke: InkStroke;
  penWidth: number;
  fill: string;
}

/** One handwritten stroke, for an SVG whose coordinates are INK_BOX_SIZE units. */
export function InkPath({ stroke, penWidth, fill }: Props): ReactNode {
  const path = useMemo(() => getInkOutlinePath(stroke, penWidth), [stroke, penWidth]);
  return <Path d={path} fill={fill} />;
}
