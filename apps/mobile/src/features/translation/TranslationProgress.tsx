import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TranslationLayout } from './TranslationLayout';
import { LoadingView } from '../../components/LoadingView';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../components/useAnnouncement';

export function TranslationProgress({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation('translation');
  useAnnouncement(t('loading.title'));

  return (
    <TranslationLayout cardId={cardId}>
      <StateView pose="flying" title={t('loading.title')} message={t('loading.message')}>
        <View>
          <LoadingView />
        </View>
      </StateView>
    </TranslationLayout>
  );
}
