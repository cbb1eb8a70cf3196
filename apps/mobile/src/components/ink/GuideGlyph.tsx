import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { InkLayer } from './InkLayer';
import { getPolylinePath, INK_BOX_SIZE } from './inkStroke';
import { StrokeOrder } from './StrokeOrder';
import { getGuideStrokes, getPenWidth } from '../../hangul';
import { type ColorName, colors } from '../../theme';

interface Props {
  /** One syllable or jamo: hasGuide(character) must hold. */
  character: string;
  /** Draws only the guide stroke at this index. */
  strokeIndex?: number;
  /** The side in points. Without it, the glyph covers its square parent. */
  size?: number;
  color?: ColorName;
  penWidth?: number;
  isNumbered?: boolean;
}

/** The model strokes of character. */
export function GuideGlyph({
  character,
  strokeIndex,
  size,
  color = 'guide',
  penWidth = getPenWidth(character),
  isNumbered = false,
}: Props): ReactNode {
  const allStrokes = getGuideStrokes(character);
  const strokes = strokeIndex === undefined ? allStrokes : [allStrokes[strokeIndex]];

  return (
    <InkLayer size={size}>
      <Path
        d={strokes.map(({ points }) => getPolylinePath(points)).join('')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={penWidth * INK_BOX_SIZE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isNumbered && <StrokeOrder strokes={strokes} />}
    </InkLayer>
  );
}
