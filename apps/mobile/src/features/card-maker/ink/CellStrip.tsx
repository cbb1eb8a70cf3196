import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { InkCells } from './cardInk';
import { AppText } from '../../../components/AppText';
import { InkGlyph } from '../../../components/ink/InkGlyph';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { colors, ltrStyle, pressedStyle, sizes, spacing } from '../../../theme';
import type { LetterCharacter } from '../text/cardLetter';

interface Props {
  characters: LetterCharacter[];
  cells: InkCells;
  position: number;
  onSelect(position: number): void;
}

const CELL_MARGIN = 3;
const CELL_SPACING = sizes.touchTarget + 2 * CELL_MARGIN;
const STRIP_PADDING = spacing.lg - CELL_MARGIN;
/**
 * Only the cells this near the scroll position are mounted. FlatList is not used, because it
 * reverses its offsets on a right-to-left phone, even inside a left-to-right view.
 */
const MOUNTED_CELL_RADIUS = 16;
const SCROLL_THROTTLE_MS = 50;

/** Every character of the letter, with the current one centred. A written cell shows its ink. */
export function CellStrip({ characters, cells, position, onSelect }: Props): ReactNode {
  const { t } = useTranslation('ink');
  const scrollRef = useRef<ScrollView>(null);
  const [scrollPosition, setScrollPosition] = useState(position);
  const isMotionReduced = useReducedMotion();
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });

  useEffect(() => {
    const x = Math.max(0, STRIP_PADDING + (position + 0.5) * CELL_SPACING - width / 2);
    if (width > 0) scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [position, width, isMotionReduced]);

  function renderCell({ index, text }: LetterCharacter, cellPosition: number): ReactNode {
    const strokes = cells.get(index);
    return (
      <Pressable
        key={index}
        role="radio"
        aria-label={t(strokes ? 'writtenCell' : 'unwrittenCell', { character: text })}
        aria-checked={cellPosition === position}
        onPress={() => onSelect(cellPosition)}
        style={({ pressed }) => [
          styles.cell,
          { left: spacing.lg + cellPosition * CELL_SPACING },
          strokes && styles.written,
          cellPosition === position && styles.current,
          pressed && pressedStyle,
        ]}
      >
        {strokes ? (
          <InkGlyph strokes={strokes} size={32} color="success" penWidth={0.07} />
        ) : (
          <AppText language="ko" variant="korean" color="textMuted" maxFontSizeMultiplier={1.2}>
            {text}
          </AppText>
        )}
      </Pressable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) =>
        setScrollPosition(Math.round(nativeEvent.contentOffset.x / CELL_SPACING))
      }
      onLayout={handleLayout}
      style={[ltrStyle, styles.strip]}
    >
      <View
        style={{
          width: characters.length * CELL_SPACING + 2 * STRIP_PADDING,
          height: sizes.touchTarget,
        }}
      >
        {characters.map(
          (character, cellPosition) =>
            Math.abs(cellPosition - scrollPosition) <= MOUNTED_CELL_RADIUS &&
            renderCell(character, cellPosition),
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  cell: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceMuted,
  },
  written: { backgroundColor: colors.successSurface },
  current: { borderWidth: sizes.outlineWidth, borderColor: colors.outline },
});
