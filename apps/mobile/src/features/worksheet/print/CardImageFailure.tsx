import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../../components/StateView';
import { TextButton } from '../../../components/TextButton';

export function CardImageFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation(['worksheet', 'common']);

  return (
    <StateView
      pose="puzzled"
      title={t('print.cardFailureTitle')}
      message={t('print.cardFailureMessage')}
    >
      <TextButton icon={RefreshCw} label={t('common:retry')} onPress={onRetry} />
    </StateView>
  );
}
