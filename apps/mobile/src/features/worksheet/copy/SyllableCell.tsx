import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { GuideGlyph } from '../../../components/ink/GuideGlyph';
import { InkLayer } from '../../../components/ink/InkLayer';
import { PaperSquare } from '../../../components/ink/PaperSquare';
import { StrokeAnimation } from '../../../components/ink/StrokeAnimation';
import { StrokeNumber } from '../../../components/ink/StrokeNumber';
import { getStrokeNumberCenters } from '../../../components/ink/strokeNumberLayout';
import { getGuideStrokes } from '../../../hangul';
import { clamp } from '../../../hangul/geometry';
import { pressedStyle } from '../../../theme';

interface Props {
  character: string;
  size: number;
}

/** The phone lies at arm's length, so numbers shrink less than their square does. */
const NUMBER_RADIUS_POINTS = 9;
const MIN_NUMBER_RADIUS = 0.04;
const MAX_NUMBER_RADIUS = 0.062;

/** The numbered strokes of character. A press plays them from the start. */
export function SyllableCell({ character, size }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  /** The number of presses since the animation last finished. */
  const [playCount, setPlayCount] = useState(0);
  const isPlaying = playCount > 0;
  const radius = clamp(NUMBER_RADIUS_POINTS / size, MIN_NUMBER_RADIUS, MAX_NUMBER_RADIUS);

  return (
    <Pressable
      role="button"
      aria-label={t('copy.playStrokes', { character })}
      onPress={() => setPlayCount(playCount + 1)}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <PaperSquare size={size}>
        <GuideGlyph character={character} color={isPlaying ? 'guide' : 'text'} />
        {isPlaying ? (
          <StrokeAnimation key={playCount} character={character} onFinish={() => setPlayCount(0)} />
        ) : (
          <InkLayer>
            {getStrokeNumberCenters(getGuideStrokes(character), radius).map((center, index) => (
              <StrokeNumber key={index} order={index + 1} center={center} radius={radius} />
            ))}
          </InkLayer>
        )}
      </PaperSquare>
    </Pressable>
  );
}
