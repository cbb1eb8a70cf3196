import type { ReactNode } from 'react';

import { InkLayer } from './InkLayer';
import { InkPath } from './InkPath';
import { DEFAULT_PEN_WIDTH, type InkStroke } from './inkStroke';
import { type ColorName, colors } from '../../theme';

interface Props {
  strokes: readonly InkStroke[];
  /** The side in points. Without it, the glyph covers its square parent. */
  size?: number;
  color?: ColorName;
  penWidth?: number;
}

/** The handwritten strokes of one character. */
export function InkGlyph({
  strokes,
  size,
  color = 'text',
  penWidth = DEFAULT_PEN_WIDTH,
}: Props): ReactNode {
  return (
    <InkLayer size={size}>
      {strokes.map((stroke, index) => (
        <InkPath key={index} stroke={stroke} penWidth={penWidth} fill={colors[color]} />
      ))}
    </InkLayer>
  );
}
