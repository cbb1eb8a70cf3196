import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { PlanEntry } from './practicePlan';
import { SyllableTile } from './SyllableTile';
import { useLayoutSize } from '../../components/useLayoutSize';
import { ltrStyle, sizes, spacing } from '../../theme';

interface Props {
  plan: PlanEntry[];
  currentSyllable: string;
  onSelect(syllable: string): void;
}

const TILE_WIDTH = sizes.touchTarget;
const TILE_GAP = 6;

/** The syllables to practise, in one row that keeps the current one centred. */
export function SyllableStrip({ plan, currentSyllable, onSelect }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const currentIndex = plan.findIndex(({ syllable }) => syllable === currentSyllable);

  useEffect(() => {
    if (width === 0) return;
    const tileOffset = spacing.lg + currentIndex * (TILE_WIDTH + TILE_GAP);
    const x = Math.max(0, tileOffset - (width - TILE_WIDTH) / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentIndex, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      style={[styles.strip, ltrStyle]}
      contentContainerStyle={styles.tiles}
    >
      {plan.map((entry, index) => (
        <SyllableTile
          key={entry.syllable}
          entry={entry}
          isCurrent={index === currentIndex}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
  tiles: { gap: TILE_GAP, paddingHorizontal: spacing.lg },
});
