import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { CopyStep } from './copySteps';
import { AppText } from '../../../components/AppText';
import { MascotMessage } from '../../../components/MascotMessage';
import { tones } from '../../../theme';

/** Below this window height, the hint is a plain caption, which leaves more room for the word. */
const MIN_MASCOT_WINDOW_HEIGHT = 700;

/** Says where on the paper the current word goes. The usual hint, a space, is the quiet one. */
export function CopyHint({ hintId }: { hintId: CopyStep['separator'] | 'start' }): ReactNode {
  const { t } = useTranslation('worksheet');
  const { height } = useWindowDimensions();
  const message = t(`copy.hints.${hintId}`);
  const tone = hintId === 'space' ? 'neutral' : 'info';

  if (height >= MIN_MASCOT_WINDOW_HEIGHT) return <MascotMessage message={message} tone={tone} />;
  return (
    <AppText
      variant="captionStrong"
      color={tones[tone].text}
      isCentered
      maxFontSizeMultiplier={1.3}
    >
      {message}
    </AppText>
  );
}
