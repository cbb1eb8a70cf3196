import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { InkCells } from './cardInk';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { colors, ltrStyle, sizes, spacing } from '../../../theme';
import { LetterText } from '../renderer/LetterText';
import type { CardLetter, LetterCharacter } from '../text/cardLetter';
import { LINE_HEIGHT } from '../text/lineBreaking';
import { layOutLetter } from '../text/textLayout';

interface Props {
  letter: CardLetter;
  cells: InkCells;
  currentCharacter: LetterCharacter;
}

const FONT_ID = 'poor-story';
/** In points. */
const TEXT_SIZE = 28;
const INITIAL_SIZE = { width: 320, height: 120 };

/** The letter on ruled paper as it is written, scrolled to the highlighted current character. */
export function InkPreview({ letter, cells, currentCharacter }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, handleLayout] = useLayoutSize(INITIAL_SIZE);
  const layout = useMemo(
    () =>
      layOutLetter(letter, {
        area: { width: width - 2 * spacing.md, height: Infinity },
        maxSize: TEXT_SIZE,
        fontId: FONT_ID,
        alignment: 'left',
        inkCells: cells,
      }),
    [letter, cells, width],
  );
  const lineSpacing = layout.size * LINE_HEIGHT;
  const placements = layout.lines.map(({ words }) =>
    words.flat().find(({ character }) => character === currentCharacter),
  );
  const blankLineCount = Math.max(0, Math.floor(height / lineSpacing) - placements.length);
  const ruledLines = [...placements, ...Array<undefined>(blankLineCount)];
  const visibleLineCount = Math.round(height / lineSpacing);
  const topLineIndex = placements.findIndex(Boolean) - Math.floor(visibleLineCount / 2);
  const scrollOffset = Math.max(0, topLineIndex) * lineSpacing;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <View
      accessible
      role="img"
      aria-label={letter.text}
      accessibilityLanguage="ko"
      style={[ltrStyle, styles.paper]}
    >
      <ScrollView ref={scrollRef} onLayout={handleLayout} showsVerticalScrollIndicator={false}>
        <View style={[styles.lines, { height: ruledLines.length * lineSpacing }]}>
          {ruledLines.map((placement, lineIndex) => (
            <View
              key={lineIndex}
              style={[styles.rule, { top: lineIndex * lineSpacing, height: lineSpacing }]}
            >
              {placement && (
                <View
                  style={[
                    styles.highlight,
                    {
                      left: placement.x * layout.size - 2,
                      width: placement.width * layout.size + 4,
                    },
                  ]}
                />
              )}
            </View>
          ))}
          <LetterText
            layout={layout}
            scale={1}
            fontId={FONT_ID}
            color={colors.text}
            isInkMode
            isUnwrittenFaint
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineMuted,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  lines: { marginHorizontal: spacing.md },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  highlight: {
    flex: 1,
    marginVertical: 3,
    borderRadius: sizes.radiusSmall,
    backgroundColor: colors.selected,
  },
});
