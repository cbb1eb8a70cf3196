import { type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';

import { getTextDirection, type Language } from '../../locales/languages';
import { colors, ltrStyle } from '../../theme';

interface Props extends TextInputProps {
  language: Language;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 32;
const MIN_LINE_COUNT = 4;
const MAX_FONT_SCALE = 2;

/** A multiline input on ruled paper. It grows with its text and follows language's direction. */
export function RuledTextInput({ language, ...inputProps }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [contentHeight, setContentHeight] = useState(0);
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const lineCount = Math.max(MIN_LINE_COUNT, Math.round(contentHeight / lineHeight));
  const writingDirection = getTextDirection(language);

  return (
    // A right-to-left layout can swap the meaning of textAlign.
    <View style={ltrStyle}>
      <View style={StyleSheet.absoluteFill}>
        {Array.from({ length: lineCount }, (_, index) => (
          <View key={index} style={[styles.rule, { height: lineHeight }]} />
        ))}
      </View>
      <TextInput
        multiline
        scrollEnabled={false}
        accessibilityLanguage={language}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={colors.primary}
        placeholderTextColor={colors.textMuted}
        {...inputProps}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        style={[
          styles.input,
          {
            minHeight: lineCount * lineHeight,
            textAlign: writingDirection === 'rtl' ? 'right' : 'left',
            writingDirection,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  input: {
    padding: 0,
    // iOS gives a multiline input a top padding that `padding` does not replace.
    paddingTop: 0,
    color: colors.text,
    fontSize: 17,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
