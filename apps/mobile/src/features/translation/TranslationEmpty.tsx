import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isTranslatable } from './sourceMessage';
import { TranslationLayout } from './TranslationLayout';
import { useStartTranslation } from './useStartTranslation';
import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import type { Card } from '../cards/card';
import { useOpenStep } from '../cards/useOpenStep';
import { QuotaCaption } from '../premium/QuotaCaption';
import { useQuota } from '../premium/useQuota';

/** The state of a card that has no Korean and no request, with or without allowance. */
export function TranslationEmpty({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('translation');
  const { navigate } = useNavigation();
  const openStep = useOpenStep(card.id);
  const startTranslation = useStartTranslation(card.id);
  const isAtLimit = useQuota().remainingCount === 0;

  const footer = (
    <>
      <QuotaCaption />
      <Button variant="secondary" label={t('editMessage')} onPress={() => openStep('write')} />
      {isAtLimit ? (
        <Button label={t('limit.openPremium')} onPress={() => navigate('Premium')} />
      ) : (
        <Button
          icon={Sparkles}
          label={t('translate')}
          disabled={!isTranslatable(card)}
          onPress={startTranslation}
        />
      )}
    </>
  );

  return (
    <TranslationLayout cardId={card.id} footer={footer}>
      {isAtLimit ? (
        <StateView pose="sleeping" title={t('limit.title')} message={t('limit.message')} />
      ) : (
        <StateView pose="standing" title={t('empty.title')} message={t('empty.message')} />
      )}
    </TranslationLayout>
  );
}
