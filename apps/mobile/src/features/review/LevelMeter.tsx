import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JAMO_LEVELS, type JamoLevel } from './reviewItem';
import { colors } from '../../theme';

/** One dot for each level above 'new', filled up to level. */
export function LevelMeter({ level }: { level: JamoLevel }): ReactNode {
  const filledCount = JAMO_LEVELS.indexOf(level);

  return (
    <View style={styles.meter}>
      {JAMO_LEVELS.slice(1).map((dotLevel, index) => (
        <View key={dotLevel} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  dot: { width: 7, height: 7, borderRadius: 2, borderWidth: 1, borderColor: colors.outlineMuted },
  filledDot: { borderColor: colors.success, backgroundColor: colors.success },
});
