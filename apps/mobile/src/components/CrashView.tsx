import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from './Button';
import { StateView } from './StateView';
import { colors, sizes, spacing } from '../theme';

interface Props {
  onRetry(): void;
  onBack?(): void;
}

/** The state after an unexpected error. It needs no store, so it also works when loading fails. */
export function CrashView({ onRetry, onBack }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <StateView pose="puzzled" title={t('crash.title')} message={t('crash.message')} />
        </ScrollView>
        {onBack && <Button variant="secondary" label={t('back')} onPress={onBack} />}
        <Button label={t('retry')} onPress={onRetry} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    padding: spacing.lg,
  },
  content: { flexGrow: 1 },
});
