import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { createPerforatedEdge, createScallopedEdge } from './edgePaths';
import { OverflowSvg } from './OverflowSvg';
import { createRectangle } from '../../../components/stickers/paths';
import type { Size } from '../../../components/useLayoutSize';
import { type BackgroundId, getBackground } from '../backgrounds/backgroundCatalog';
import type { PaperId } from '../design/cardDesign';
import { cardPalette, getPaperColor } from '../design/cardPalette';

interface Props extends Size {
  paperId: PaperId;
  backgroundId: BackgroundId;
  /** The details scale with the card, not with the paper. */
  cardWidth: number;
  lineColor: string;
  /** The distance of each ruled line from the top edge. */
  ruleOffsets: number[];
}

/** Text is readable directly on these patterns. The others get a panel in their base colour. */
const TEXT_SAFE_PATTERN_IDS: BackgroundId[] = ['airmail', 'lace', 'grid'];

function createOutline(paperId: PaperId, size: Size, unit: number): string {
  if (paperId === 'scalloped') return createScallopedEdge(size, 5.5 * unit);
  if (paperId === 'stamp') return createPerforatedEdge(size, 4 * unit);
  return createRectangle(size.width / 2, size.height / 2, size.width, size.height, 2 * unit);
}

/** The sheet behind the text. */
export function LetterPaper({
  paperId,
  backgroundId,
  cardWidth,
  lineColor,
  ruleOffsets,
  ...size
}: Props): ReactNode {
  const unit = cardWidth / 100;
  const needsPanel =
    getBackground(backgroundId).isPattern && !TEXT_SAFE_PATTERN_IDS.includes(backgroundId);
  const hasSheet = paperId !== 'none' || needsPanel;
  const hasBorder = hasSheet && paperId !== 'plain' && paperId !== 'ruled';
  const borderInset = (paperId === 'scalloped' ? 1.6 : 2.6) * unit;
  const outline = createOutline(paperId, size, unit);

  return (
    <OverflowSvg {...size} margin={3 * unit}>
      {hasSheet && (
        <>
          <Path
            d={outline}
            fill={cardPalette.shadow}
            transform={`translate(${0.6 * unit} ${0.7 * unit})`}
          />
          <Path d={outline} fill={getPaperColor({ paperId, backgroundId })} />
        </>
      )}
      {hasBorder && (
        <Rect
          x={borderInset}
          y={borderInset}
          width={size.width - 2 * borderInset}
          height={size.height - 2 * borderInset}
          rx={unit}
          fill="none"
          stroke={lineColor}
          strokeOpacity={0.35}
          strokeWidth={(paperId === 'stitched' ? 0.4 : 0.2) * unit}
          strokeDasharray={paperId === 'stitched' ? [1.6 * unit, 1.4 * unit] : undefined}
          strokeLinecap="round"
        />
      )}
      {ruleOffsets.length > 0 && (
        <Path
          d={ruleOffsets.map((y) => `M${6 * unit} ${y}H${size.width - 6 * unit}`).join('')}
          stroke={lineColor}
          strokeOpacity={0.2}
          strokeWidth={Math.max(0.5, 0.22 * unit)}
        />
      )}
    </OverflowSvg>
  );
}
