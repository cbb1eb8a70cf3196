import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { useToast } from './ToastProvider';
import { useServices } from '../services/services';

/** Speaks koreanText, or explains that the phone has no Korean voice. */
export function ListenButton({ koreanText }: { koreanText: string }): ReactNode {
  const { t } = useTranslation();
  const { speech } = useServices();
  const showToast = useToast();

  async function speakText(): Promise<void> {
    if ((await speech.speakKorean(koreanText)) === 'voiceMissing') showToast(t('voiceMissing'));
  }

  return (
    <IconButton
      icon={Volume2}
      color="primary"
      label={t('listen', { text: koreanText })}
      onPress={speakText}
    />
  );
}
