import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { JamoGlyph } from './JamoGlyph';
import type { ReviewItem } from './reviewItem';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { getJamoInfo } from '../../hangul';
import { spacing } from '../../theme';

export function ReviewResultRow({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation('review');
  const { romanizedName } = getJamoInfo(item.jamo);
  const interval = t('interval', { count: item.intervalDays });
  const isRemembered = item.reps > 0;

  return (
    <View
      accessible
      aria-label={t('labelWithValue', { label: romanizedName, value: interval })}
      style={styles.row}
    >
      <JamoGlyph jamo={item.jamo} size={32} />
      <AppText variant="bodyStrong" style={styles.name}>
        {romanizedName}
      </AppText>
      <View style={styles.interval}>
        <Badge
          tone={isRemembered ? 'success' : 'warning'}
          icon={isRemembered ? Check : RotateCcw}
          label={interval}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  name: { flexShrink: 1 },
  interval: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
