import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacing } from '../../../theme';

interface Props {
  stepIndex: number;
  stepCount: number;
}

export function CopyPositionBar({ stepIndex, stepCount }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const label = t('copy.position', { position: stepIndex + 1, total: stepCount });
  useAnnouncement(label);

  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar completedCount={stepIndex} totalCount={stepCount} label={label} />
      </View>
      <AppText variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
