import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_GAP, getColumnSpan } from './wordGridLayout';
import { AppText } from '../../../components/AppText';
import { panelStyle } from '../../../theme';
import { fitFontSize } from '../textWidth';

interface Props {
  text: string;
  /** The side of one square of the grid. */
  size: number;
}

const FONT_SCALE = 0.6;
/** Leaves room for a system font that is wider than the estimate. */
const MAX_RELATIVE_TEXT_WIDTH = 0.84;

/** Text that has no stroke guide, such as a Latin name or punctuation. */
export function TextCell({ text, size }: Props): ReactNode {
  const width = getColumnSpan(text) * (size + CELL_GAP) - CELL_GAP;
  const fontSize = fitFontSize(text, size * FONT_SCALE, width * MAX_RELATIVE_TEXT_WIDTH);

  return (
    <View style={[styles.cell, { width, height: size }]}>
      <AppText
        language="ko"
        isCentered
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.5 }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { ...panelStyle, justifyContent: 'center' },
});
