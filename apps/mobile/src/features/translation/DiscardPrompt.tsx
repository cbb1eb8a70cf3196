import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useAnnouncement } from '../../components/useAnnouncement';

interface Props {
  onKeep(): void;
  onDiscard(): void;
}

/** A confirmation in a sheet's footer. It is no dialog, because iOS presents one modal at a time. */
export function DiscardPrompt({ onKeep, onDiscard }: Props): ReactNode {
  const { t } = useTranslation('translation');
  useAnnouncement(t('editor.discardQuestion'));

  return (
    <>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5} isCentered>
        {t('editor.discardQuestion')}
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label={t('editor.keepEditing')} onPress={onKeep} />
        <Button variant="destructive" label={t('editor.discard')} onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}
