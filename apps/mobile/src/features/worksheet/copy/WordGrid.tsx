import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyllableCell } from './SyllableCell';
import { TextCell } from './TextCell';
import { CELL_GAP, getCellWidth, getFontSize, layOutWordGrid } from './wordGridLayout';
import type { Size } from '../../../components/useLayoutSize';
import { hasGuide } from '../../../hangul';

interface Props {
  segments: string[];
  bounds: Size;
}

/** The segments of a word, as large as they fit in bounds. */
export function WordGrid({ segments, bounds }: Props): ReactNode {
  const { cellSize, rows } = layOutWordGrid(segments, bounds);
  const fontSize = getFontSize(segments, cellSize);

  function renderCell(segment: string, index: number): ReactNode {
    if (hasGuide(segment)) return <SyllableCell key={index} character={segment} size={cellSize} />;
    const width = getCellWidth(segment, cellSize);
    return (
      <TextCell key={index} text={segment} width={width} height={cellSize} fontSize={fontSize} />
    );
  }

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
});
