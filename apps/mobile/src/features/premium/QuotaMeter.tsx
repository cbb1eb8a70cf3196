import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAILY_LIMITS } from './quota';
import { Icon } from '../../components/Icon';
import { colors } from '../../theme';

interface Props {
  remainingCount: number;
  limit: number;
}

/** One mark per translation, faded once used: envelopes for the free limit, else a grid of cells. */
export function QuotaMeter({ remainingCount, limit }: Props): ReactNode {
  const isGrid = limit > DAILY_LIMITS.free;

  return (
    <View aria-hidden style={[styles.meter, isGrid && styles.grid]}>
      {Array.from({ length: limit }, (_, index) => (
        <View key={index} style={[isGrid && styles.cell, index >= remainingCount && styles.used]}>
          {isGrid ? <View style={styles.cellFill} /> : <Icon icon={Mail} size={20} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    minHeight: 32,
    maxWidth: 160,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-start' },
  // Slightly under a tenth, so that rounding never wraps the tenth cell.
  cell: { width: '9.9%', padding: 1.5 },
  cellFill: { height: 7, borderRadius: 2, backgroundColor: colors.warning },
  used: { opacity: 0.25 },
});
