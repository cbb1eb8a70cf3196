import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { panelStyle } from '../../../theme';

interface Props {
  text: string;
  width: number;
  height: number;
  fontSize: number;
}

/** Text that has no stroke guide, such as a Latin name or punctuation. */
export function TextCell({ text, width, height, fontSize }: Props): ReactNode {
  return (
    <View style={[styles.cell, { width, height }]}>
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
