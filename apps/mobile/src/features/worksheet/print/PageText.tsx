import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps, TSpan } from 'react-native-svg';

import { unescapeText } from '../sheets/markup';

/** Arabic, the Indic scripts and Thai. */
const SHAPED_SCRIPT_PATTERN = /[\u0600-\u0E7F]/;
/** Wider than any paper, so that a text never wraps. */
const INLINE_SIZE = 300;
const ANCHOR_OFFSETS = { start: 0, middle: INLINE_SIZE / 2, end: INLINE_SIZE };
const LEFT_TO_RIGHT_MARK = '\u200E';

/** A text element of a parsed page. The parser of react-native-svg leaves entities encoded. */
export function PageText({ children, ...textProps }: TextProps): ReactNode {
  const text = unescapeText(String(children));
  if (Platform.OS !== 'android' || !SHAPED_SCRIPT_PATTERN.test(text)) {
    return <Text {...textProps}>{text}</Text>;
  }

  // Android draws SVG text one character at a time, which leaves Arabic letters unjoined. A TSpan
  // with an inlineSize is shaped by the system instead, and is aligned in a box that starts at x.
  // The mark keeps 'start' on the left of that box.
  const { x, textAnchor = 'start' } = textProps;
  return (
    <Text {...textProps} x={Number(x) - ANCHOR_OFFSETS[textAnchor]}>
      <TSpan inlineSize={INLINE_SIZE}>{LEFT_TO_RIGHT_MARK + text}</TSpan>
    </Text>
  );
}
