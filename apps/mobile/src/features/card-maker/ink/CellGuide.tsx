import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { GuideGlyph } from '../../../components/ink/GuideGlyph';
import { hasGuide } from '../../../hangul';
import { colors } from '../../../theme';

/** The faint model in a cell of size points: strokes for Hangul, the system font for the rest. */
export function CellGuide({ character, size }: { character: string; size: number }): ReactNode {
  if (hasGuide(character)) return <GuideGlyph character={character} />;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
      <Text allowFontScaling={false} style={[styles.character, { fontSize: size * 0.7 }]}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  character: { color: colors.guide, fontWeight: '300', includeFontPadding: false },
});
