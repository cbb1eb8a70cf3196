import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlphabetTile } from './AlphabetTile';
import { AppText } from '../../components/AppText';
import type { JamoGroup } from '../../hangul';
import { ltrStyle, spacing } from '../../theme';

export function AlphabetGroup({ group }: { group: JamoGroup }): ReactNode {
  const { t } = useTranslation('review');

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="bodyStrong">
        {t(`alphabet.groups.${group.id}`)}
      </AppText>
      <View style={[styles.grid, ltrStyle]}>
        {group.jamo.map((jamo) => (
          <View key={jamo} style={styles.cell}>
            <AlphabetTile jamo={jamo} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '20%', padding: spacing.xs },
});
