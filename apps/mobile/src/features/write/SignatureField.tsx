import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardTextField } from './useCardTextField';
import { TextField } from '../../components/TextField';
import type { Card } from '../cards/card';
import { useSettingsStore } from '../settings/settingsStore';
import { getExcessLength } from '../translation/sourceMessage';

/** The sender's name. A valid one is also the default of the next card. */
export function SignatureField({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('write');
  const { inputKey, onChangeText, ...fieldProps } = useCardTextField(card, 'senderName');
  const setSenderName = useSettingsStore((state) => state.setSenderName);

  function changeSignature(senderName: string): void {
    onChangeText(senderName);
    if (getExcessLength({ ...card, senderName }, 'senderName') === 0) setSenderName(senderName);
  }

  return (
    <TextField
      key={inputKey}
      {...fieldProps}
      label={t('signature')}
      placeholder={t('signaturePlaceholder')}
      onChangeText={changeSignature}
      textContentType="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
