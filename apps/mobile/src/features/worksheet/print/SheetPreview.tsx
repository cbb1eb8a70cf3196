import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPager } from './SheetPager';
import type { PreparedSheet } from './usePrintSheet';
import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../theme';

/** Fills the free space with the pages of sheet, above its summary. */
export function SheetPreview({
  sheet,
  summary,
}: Pick<PreparedSheet, 'sheet' | 'summary'>): ReactNode {
  return (
    <>
      <View style={styles.backdrop}>
        <SheetPager sheet={sheet} />
      </View>
      <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
        {summary}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.surfaceMuted,
  },
});
