import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { OverflowSvg } from './OverflowSvg';
import { TypedText } from './TypedText';
import { INK_BOX_SIZE } from '../../../components/ink/inkStroke';
import type { FontId } from '../design/cardDesign';
import { INK_PEN_WIDTH } from '../ink/inkGlyph';
import { useCardFonts } from '../text/fonts';
import { LINE_HEIGHT } from '../text/lineBreaking';
import { getLineInkPath, getLineText, type TextLayout, type TextLine } from '../text/textLayout';
import { getTypedRuns } from '../text/typedRuns';

interface Props {
  layout: TextLayout;
  /** Points per unit of layout. */
  scale: number;
  fontId: FontId;
  color: string;
  isInkMode: boolean;
  isUnwrittenFaint: boolean;
}

/** Draws the lines of a letter. In ink mode, a character without ink is set in the font. */
export function LetterText({
  layout,
  scale,
  fontId,
  color,
  isInkMode,
  isUnwrittenFaint,
}: Props): ReactNode {
  const areFontsReady = useCardFonts();
  const size = layout.size * scale;
  const width = layout.width * scale;
  const height = layout.lines.length * LINE_HEIGHT * size;

  function renderTypedText(line: TextLine, lineIndex: number): ReactNode {
    const lineProps = { fontId, color, size, lineIndex, width };
    if (!isInkMode) {
      return (
        <TypedText
          key={lineIndex}
          {...lineProps}
          text={getLineText(line)}
          left={0}
          alignment={line.alignment}
        />
      );
    }
    return getTypedRuns(line).map(({ text, x, isWritable }, runIndex) => (
      <TypedText
        key={runIndex}
        {...lineProps}
        text={text}
        left={x * size}
        alignment="left"
        isFaint={isUnwrittenFaint && isWritable}
      />
    ));
  }

  return (
    <View aria-hidden style={{ width, height }}>
      {isInkMode && (
        <OverflowSvg width={width} height={height} margin={0}>
          <G
            transform={`scale(${size / INK_BOX_SIZE})`}
            fill="none"
            stroke={color}
            strokeWidth={INK_PEN_WIDTH * INK_BOX_SIZE}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {layout.lines
              .map(getLineInkPath)
              .map((path, index) => path !== '' && <Path key={index} d={path} />)}
          </G>
        </OverflowSvg>
      )}
      {areFontsReady && layout.lines.map(renderTypedText)}
    </View>
  );
}
