import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { FontId, TextAlignment } from '../design/cardDesign';
import { FONT_SCALES } from '../text/fontMetrics';
import { LINE_HEIGHT } from '../text/lineBreaking';
import { ALIGNMENT_OFFSETS } from '../text/textLayout';

interface Props {
  text: string;
  fontId: FontId;
  color: string;
  size: number;
  lineIndex: number;
  /** The horizontal span that the text is aligned in. */
  left: number;
  width: number;
  alignment: TextAlignment;
  isFaint?: boolean;
}

/** Android takes a line's direction from its first letter, which can belong to an Arabic name. */
const LEFT_TO_RIGHT_MARK = '\u200E';

/**
 * One line of card text. Its view is much larger than the text, so that the platform never wraps it
 * and clips no glyph that overhangs its advance.
 */
export function TypedText({
  text,
  fontId,
  color,
  size,
  lineIndex,
  left,
  width,
  alignment,
  isFaint = false,
}: Props): ReactNode {
  const overhang = size / 4;

  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        isFaint && styles.faint,
        {
          left: left - width * ALIGNMENT_OFFSETS[alignment] - overhang,
          top: lineIndex * LINE_HEIGHT * size - overhang,
          width: 2 * (width + overhang),
          padding: overhang,
          color,
          fontFamily: fontId,
          fontSize: size * FONT_SCALES[fontId],
          lineHeight: size * LINE_HEIGHT,
          textAlign: alignment,
        },
      ]}
    >
      {LEFT_TO_RIGHT_MARK + text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', includeFontPadding: false, userSelect: 'none' },
  faint: { opacity: 0.3 },
});
