import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CopyStep } from './copySteps';
import { AppText } from '../../../components/AppText';
import { MascotMessage } from '../../../components/MascotMessage';
import { useIsWindowShort } from '../../../components/useIsWindowShort';
import { tones } from '../../../theme';

/** Says where on the paper the current word goes. The usual hint, a space, is the quiet one. */
export function CopyHint({ hintId }: { hintId: CopyStep['separator'] | 'start' }): ReactNode {
  const { t } = useTranslation('worksheet');
  const isWindowShort = useIsWindowShort();
  const message = t(`copy.hints.${hintId}`);
  const tone = hintId === 'space' ? 'neutral' : 'info';

  if (!isWindowShort) return <MascotMessage message={message} tone={tone} />;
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
