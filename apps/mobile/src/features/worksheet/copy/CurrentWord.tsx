import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CopyStep } from './copySteps';
import { WordGrid } from './WordGrid';
import { AppText } from '../../../components/AppText';
import { ListenButton } from '../../../components/ListenButton';
import { useLayoutSize } from '../../../components/useLayoutSize';
import { isSyllable, romanizeText } from '../../../hangul';
import { colors, ltrStyle, sizes, spacing } from '../../../theme';

const MIN_SIZE = { width: 320, height: 200 };
/** A longer romanization needs a smaller font to stay on one line. */
const MAX_TITLE_LENGTH = 21;

/** Fills the free space with the word to copy, above its romanization. */
export function CurrentWord({ step }: { step: CopyStep }): ReactNode {
  const [{ width, height }, handleLayout] = useLayoutSize(MIN_SIZE);
  const romanization = romanizeText(step.text);
  const gridBounds = {
    width: width - 2 * spacing.lg,
    height: height - spacing.sm - sizes.touchTarget,
  };

  return (
    <View style={[styles.backdrop, ltrStyle]} onLayout={handleLayout}>
      {/* The key stops a running animation when the word changes. */}
      <WordGrid key={step.text} segments={step.segments} bounds={gridBounds} />
      {step.segments.some(isSyllable) && (
        <View style={styles.reading}>
          <AppText
            language="ko"
            variant={romanization.length > MAX_TITLE_LENGTH ? 'captionStrong' : 'title'}
            numberOfLines={2}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.romanization}
          >
            {romanization}
          </AppText>
          <ListenButton koreanText={step.text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    minHeight: MIN_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
  reading: {
    height: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
  },
  romanization: { flexShrink: 1, minWidth: 0 },
});
