import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { getWordContext } from './messageText';
import { AppText } from '../../components/AppText';
import { getSyllableJamo, romanizeText } from '../../hangul';
import { colors, ltrStyle, sizes, typography } from '../../theme';

const MAX_FONT_SCALE = 1.3;
/** The screen margins, the listen button and the progress button, which share the row. */
const RESERVED_WIDTH = 160;
const MIN_WORD_LENGTH = 3;

/** Shows syllable in its first word in text, above its romanization and jamo. */
export function SyllableDetails({ text, syllable }: { text: string; syllable: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = typography.korean.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const freeWidth = Math.min(width, sizes.maxContentWidth) - RESERVED_WIDTH;
  const maxLength = Math.max(MIN_WORD_LENGTH, Math.floor(freeWidth / characterWidth));
  const { prefix, suffix } = getWordContext(text, syllable, maxLength);

  return (
    <View style={[styles.details, ltrStyle]}>
      <AppText
        role="heading"
        language="ko"
        variant="korean"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {prefix}
        <Text style={styles.syllable}>{syllable}</Text>
        {suffix}
      </AppText>
      <AppText
        language="ko"
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {romanizeText(syllable)} · {getSyllableJamo(syllable).join(' + ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  syllable: { color: colors.primary, fontWeight: '800' },
});
