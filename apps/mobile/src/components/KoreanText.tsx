import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { type ColorName, ltrStyle, type TextVariant, typography } from '../theme';

interface Props {
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

const WORD_GAP_EM = 0.3;

/**
 * Korean text that wraps between words only. Android has no prop for that, so each word is its
 * own Text. Screen readers get the whole text as one label.
 */
export function KoreanText({ text, variant = 'korean', color }: Props): ReactNode {
  const columnGap = typography[variant].fontSize * WORD_GAP_EM;

  return (
    <View accessible accessibilityLanguage="ko" aria-label={text} style={ltrStyle}>
      {text.split('\n').map((line, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { columnGap }]}>
          {line.split(' ').map((word, wordIndex) => (
            <AppText
              key={wordIndex}
              language="ko"
              variant={variant}
              color={color}
              style={styles.word}
            >
              {word}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { maxWidth: '100%' },
});
