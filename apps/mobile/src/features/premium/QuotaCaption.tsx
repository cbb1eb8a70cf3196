import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQuota } from './useQuota';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';

interface Props {
  /** An alternative that uses no translation, shown on the same line. */
  action?: { label: string; disabled?: boolean; onPress(): void };
}

/** The translations left today, as a footer line above a button that uses one. */
export function QuotaCaption({ action }: Props): ReactNode {
  const { t } = useTranslation('premium');
  const { remainingCount, limit } = useQuota();

  return (
    <View style={action && styles.row}>
      <AppText
        variant="caption"
        color="textMuted"
        isCentered={!action}
        maxFontSizeMultiplier={1.5}
        style={action && styles.caption}
      >
        {t('remainingToday', { count: remainingCount, limit })}
      </AppText>
      {action && <TextButton {...action} variant="captionStrong" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    // The button's touch target provides the footer's spacing.
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
  },
  caption: { maxWidth: '60%' },
  action: { flexShrink: 1 },
});
