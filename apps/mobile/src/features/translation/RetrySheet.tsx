import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RetryCostCaption } from './RetryCostCaption';
import { TONE_ADJUSTMENTS, type ToneAdjustment } from './translation';
import { useStartTranslation } from './useStartTranslation';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RadioCard } from '../../components/RadioCard';
import { Sheet } from '../../components/Sheet';

const OPTIONS = ['none', ...TONE_ADJUSTMENTS] as const;

/** Asks for a tone adjustment and requests another translation. */
export function RetrySheet({ cardId, onClose }: { cardId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('translation');
  const startTranslation = useStartTranslation(cardId);
  const [selection, setSelection] = useState<ToneAdjustment | 'none'>('none');

  function confirmRetry(): void {
    onClose();
    void startTranslation({
      mode: 'ai',
      toneAdjustment: selection === 'none' ? undefined : selection,
    });
  }

  return (
    <Sheet
      title={t('retry.title')}
      onClose={onClose}
      footer={
        <>
          <RetryCostCaption />
          <Button icon={Sparkles} label={t('retry.confirm')} onPress={confirmRetry} />
        </>
      }
    >
      {OPTIONS.map((option) => (
        <RadioCard
          key={option}
          isSelected={option === selection}
          onPress={() => setSelection(option)}
        >
          <AppText variant="bodyStrong">{t(`retry.adjustments.${option}.name`)}</AppText>
          <AppText variant="caption">{t(`retry.adjustments.${option}.description`)}</AppText>
        </RadioCard>
      ))}
    </Sheet>
  );
}
