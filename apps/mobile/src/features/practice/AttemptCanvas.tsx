import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attempt } from './attempt';
import { FailedStroke } from './FailedStroke';
import { InkCanvas } from '../../components/ink/InkCanvas';
import { InkGlyph } from '../../components/ink/InkGlyph';
import type { StrokeGestureOptions } from '../../components/ink/useStrokeGesture';
import { getPenWidth } from '../../hangul';

interface Props extends StrokeGestureOptions {
  character: string;
  attempt: Attempt;
  /** Layers under the ink. */
  children?: ReactNode;
  /** Layers over the ink. */
  overlay?: ReactNode;
}

/** The ink is thinner than the guide, so that a traced guide stays visible around it. */
const INK_WIDTH_SCALE = 0.85;
const HIGHLIGHT_WIDTH_SCALE = 2;

/** An InkCanvas that marks the failed stroke of attempt, or highlights its ink once it has passed. */
export function AttemptCanvas({
  character,
  attempt: { strokes, result },
  children,
  overlay,
  ...gestureOptions
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const penWidth = getPenWidth(character) * INK_WIDTH_SCALE;
  const failedStroke = result.status === 'failed' ? strokes[result.failedStrokeIndex] : undefined;

  return (
    <InkCanvas
      {...gestureOptions}
      accessibilityLabel={t('canvas')}
      strokes={strokes.filter((stroke) => stroke !== failedStroke)}
      penWidth={penWidth}
      overlay={
        <>
          {failedStroke && <FailedStroke stroke={failedStroke} penWidth={penWidth} />}
          {overlay}
        </>
      }
    >
      {children}
      {result.status === 'passed' && (
        <InkGlyph
          strokes={strokes}
          color="successSurface"
          penWidth={penWidth * HIGHLIGHT_WIDTH_SCALE}
        />
      )}
    </InkCanvas>
  );
}
