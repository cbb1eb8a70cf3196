import type { ReactNode } from 'react';

import { GuideGlyph } from '../../components/ink/GuideGlyph';

const PEN_WIDTH = 0.095;

/** A jamo at icon size, in its taught form. Fonts draw a lone jamo small and off-centre. */
export function JamoGlyph({ jamo, size }: { jamo: string; size: number }): ReactNode {
  return <GuideGlyph character={jamo} size={size} color="text" penWidth={PEN_WIDTH} />;
}
