import { type ReactNode, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { InkLayer } from '../../components/ink/InkLayer';
import { StrokeAnimation } from '../../components/ink/StrokeAnimation';
import { StrokeOrder } from '../../components/ink/StrokeOrder';
import { getGuideStrokes } from '../../hangul';

interface Props {
  jamo: string;
  /** Also writes jamo once. */
  isAnimated: boolean;
}

/** The stroke order of jamo, over the learner's ink. */
export function AnswerOverlay({ jamo, isAnimated }: Props): ReactNode {
  const [hasPlayed, setHasPlayed] = useState(false);
  // The still image that replaces the animation never ends, so it would hide the learner's ink.
  const isMotionReduced = useReducedMotion();

  return (
    <>
      {isAnimated && !isMotionReduced && !hasPlayed && (
        <StrokeAnimation character={jamo} color="primary" onFinish={() => setHasPlayed(true)} />
      )}
      <InkLayer>
        <StrokeOrder strokes={getGuideStrokes(jamo)} />
      </InkLayer>
    </>
  );
}
