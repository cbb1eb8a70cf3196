import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { CopyProgress } from './useCopyProgress';
import { WordChip } from './WordChip';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { ltrStyle, spacing } from '../../../theme';

/** The whole message in one row, centred on the current word. A press selects a word. */
export function WordStrip({ steps, stepIndex, selectStep }: CopyProgress): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const [chipCenters, setChipCenters] = useState<Record<number, number>>({});
  const scrollOffset = Math.max(0, (chipCenters[stepIndex] ?? 0) - width / 2);

  const saveChipCenter = useCallback((index: number, centerX: number) => {
    setChipCenters((centers) => ({ ...centers, [index]: centerX }));
  }, []);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <View role="tablist" style={[styles.strip, ltrStyle]} onLayout={handleLayout}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {steps.map((step, index) => (
          <WordChip
            key={index}
            step={step}
            stepIndex={index}
            isCopied={index < stepIndex}
            isCurrent={index === stepIndex}
            onSelect={selectStep}
            onMeasure={saveChipCenter}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.xs + 2, paddingHorizontal: spacing.lg },
});
