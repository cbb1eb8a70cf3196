import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { colors } from '../../../../theme';
import type { FontId } from '../../design/cardDesign';
import { FONT_SCALES } from '../../text/fontMetrics';
import { useCardFonts } from '../../text/fonts';

const SAMPLE_TEXT = '사랑';

export function FontSample({ fontId, size }: { fontId: FontId; size: number }): ReactNode {
  if (!useCardFonts()) return null;
  return (
    <Text
      allowFontScaling={false}
      style={{ fontFamily: fontId, fontSize: size * FONT_SCALES[fontId], color: colors.text }}
    >
      {SAMPLE_TEXT}
    </Text>
  );
}
