import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from './Notice';
import { usePersistence, usePersistenceStatus } from '../storage/persistenceHooks';
import { spacing } from '../theme';

/** Shown on every screen for as long as a write to storage is failing. */
export function SaveFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const { flushWrites } = usePersistence();
  const hasFailedWrite = usePersistenceStatus((status) => status.hasFailedWrite);
  if (!hasFailedWrite) return null;

  return (
    <Notice
      tone="error"
      isPinned
      message={t('saveFailed')}
      action={{ label: t('retry'), onPress: flushWrites }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
