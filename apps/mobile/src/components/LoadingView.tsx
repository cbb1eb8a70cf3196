import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';

/** Fills the free space during a short wait, such as a read from storage. */
export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
