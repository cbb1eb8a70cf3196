import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyllableCell } from './SyllableCell';
import { TextCell } from './TextCell';
import { CELL_GAP, layOutWordGrid } from './wordGridLayout';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { hasGuide } from '../../../hangul';
import { ltrStyle } from '../../../theme';

const MIN_BOUNDS = { width: 288, height: 160 };

/** Fills the free space with segments, as large as they fit. */
export function WordGrid({ segments }: { segments: string[] }): ReactNode {
  const [bounds, handleLayout] = useLayoutSize(MIN_BOUNDS);
  const { cellSize, rows } = layOutWordGrid(segments, bounds);

  return (
    <View style={[styles.bounds, ltrStyle]} onLayout={handleLayout}>
      {/* The key stops a running animation when the word changes. */}
      <View key={segments.join('')} style={styles.grid}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((segment, index) =>
              hasGuide(segment) ? (
                <SyllableCell key={index} character={segment} size={cellSize} />
              ) : (
                <TextCell key={index} text={segment} size={cellSize} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, minHeight: MIN_BOUNDS.height, alignItems: 'center', justifyContent: 'center' },
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
});
