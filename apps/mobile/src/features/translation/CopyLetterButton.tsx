import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/services';
import type { Card } from '../cards/card';
import { getLetterText } from '../cards/letter';

/** Copies the salutation, the body and the sign-off. */
export function CopyLetterButton({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('translation');
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyLetter(): void {
    clipboard.copyText(getLetterText(card)).then(
      () => showToast(t('copied')),
      () => showToast(t('copyFailed')),
    );
  }

  return <IconButton icon={Copy} label={t('copy')} onPress={copyLetter} />;
}
