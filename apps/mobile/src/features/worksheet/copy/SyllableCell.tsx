import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { LargeStrokeOrder } from './LargeStrokeOrder';
import { GuideGlyph } from '../../../components/ink/GuideGlyph';
import { PaperSquare } from '../../../components/ink/PaperSquare';
import { StrokeAnimation } from '../../../components/ink/StrokeAnimation';
import { pressedStyle } from '../../../theme';

interface Props {
  character: string;
  size: number;
}

/** The numbered strokes of character. A press plays them from the start. */
export function SyllableCell({ character, size }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  /** The number of presses since the animation last finished. */
  const [playCount, setPlayCount] = useState(0);
  const isPlaying = playCount > 0;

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
          <LargeStrokeOrder character={character} size={size} />
        )}
      </PaperSquare>
    </Pressable>
  );
}
