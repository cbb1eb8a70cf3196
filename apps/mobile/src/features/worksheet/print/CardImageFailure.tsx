import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StateView } from '../../../components/StateView';
import { TextButton } from '../../../components/TextButton';

export function CardImageFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation(['worksheet', 'common']);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateView
        pose="puzzled"
        title={t('print.cardFailureTitle')}
        message={t('print.cardFailureMessage')}
      >
        <TextButton icon={RefreshCw} label={t('common:retry')} onPress={onRetry} />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
