import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet } from 'react-native';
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

/** Every character of the letter, with the current one centred. A written cell shows its ink. */
export function CellStrip({ characters, cells, position, onSelect }: Props): ReactNode {
  const { t } = useTranslation('ink');
  const listRef = useRef<FlatList<LetterCharacter>>(null);
  const isMotionReduced = useReducedMotion();
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });

  useEffect(() => {
    const offset = Math.max(0, STRIP_PADDING + (position + 0.5) * CELL_SPACING - width / 2);
    if (width > 0) listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [position, width, isMotionReduced]);

  function renderCell({ index, text }: LetterCharacter, cellPosition: number): ReactElement {
    const strokes = cells.get(index);
    return (
      <Pressable
        role="radio"
        aria-label={t(strokes ? 'writtenCell' : 'unwrittenCell', { character: text })}
        aria-checked={cellPosition === position}
        onPress={() => onSelect(cellPosition)}
        style={({ pressed }) => [
          styles.cell,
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
    <FlatList
      ref={listRef}
      horizontal
      data={characters}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item, index }) => renderCell(item, index)}
      getItemLayout={(_, index) => ({
        index,
        length: CELL_SPACING,
        offset: STRIP_PADDING + index * CELL_SPACING,
      })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={[ltrStyle, styles.strip]}
      contentContainerStyle={styles.cells}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  cells: { paddingHorizontal: STRIP_PADDING },
  cell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceMuted,
  },
  written: { backgroundColor: colors.successSurface },
  current: { borderWidth: sizes.outlineWidth, borderColor: colors.outline },
});
