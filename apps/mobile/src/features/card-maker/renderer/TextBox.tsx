import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CardContent } from './cardContent';
import { LetterPaper } from './LetterPaper';
import { LetterText } from './LetterText';
import type { CardDesign } from '../design/cardDesign';
import { getPaperColor, getTextColor } from '../design/cardPalette';
import { getTextFrame } from '../design/layers';
import { LINE_HEIGHT } from '../text/lineBreaking';
import { layOutTextBox, TEXT_PADDING } from '../text/textLayout';

type TextStyle = Pick<
  CardDesign,
  'format' | 'backgroundId' | 'paperId' | 'textBox' | 'fontId' | 'textColorId' | 'textAlignment'
>;

interface Props extends TextStyle, Pick<CardContent, 'letter' | 'inkCells'> {
  cardWidth: number;
  isUnwrittenFaint: boolean;
}

/** The letter on its paper. It takes single design fields, so a sticker edit does not render it. */
export const TextBox = memo(function TextBox({
  letter,
  inkCells,
  cardWidth,
  isUnwrittenFaint,
  ...style
}: Props): ReactNode {
  const frame = getTextFrame(style);
  const layout = layOutTextBox(style, letter, inkCells);
  const color = getTextColor(style.textColorId, getPaperColor(style));
  const lineHeight = layout.size * LINE_HEIGHT;
  const textTop = (frame.height - layout.lines.length * lineHeight) / 2;

  const isRuled = style.paperId === 'ruled' || !letter.hasBody;
  // The rules continue above and below the text, as far as the paper allows.
  const outerRuleCount = Math.max(0, Math.floor((textTop - TEXT_PADDING) / lineHeight));
  const ruleOffsets = Array.from(
    { length: isRuled ? layout.lines.length + 2 * outerRuleCount : 0 },
    (_, index) => (textTop + (index + 1 - outerRuleCount) * lineHeight) * cardWidth,
  );

  return (
    <>
      <LetterPaper
        paperId={style.paperId}
        backgroundId={style.backgroundId}
        width={frame.width * cardWidth}
        height={frame.height * cardWidth}
        cardWidth={cardWidth}
        lineColor={color}
        ruleOffsets={ruleOffsets}
      />
      <View
        style={{ position: 'absolute', left: TEXT_PADDING * cardWidth, top: textTop * cardWidth }}
      >
        <LetterText
          layout={layout}
          scale={cardWidth}
          fontId={style.fontId}
          color={color}
          isInkMode={inkCells !== null}
          isUnwrittenFaint={isUnwrittenFaint}
        />
      </View>
    </>
  );
});
