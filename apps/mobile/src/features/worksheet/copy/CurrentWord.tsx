import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CopyStep } from './copySteps';
import { WordGrid } from './WordGrid';
import { AppText } from '../../../components/AppText';
import { ListenButton } from '../../../components/ListenButton';
import { MascotMessage } from '../../../components/MascotMessage';
import { romanizeText } from '../../../hangul';
import { ltrStyle, spacing } from '../../../theme';

interface Props {
  step: CopyStep;
  isFirst: boolean;
}

/** Below this window height, the hint is a plain caption, which leaves more room for the word. */
const MIN_MASCOT_WINDOW_HEIGHT = 700;

/** The word to copy, with its romanization and a hint on where to write it. */
export function CurrentWord({ step, isFirst }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const hasMascot = useWindowDimensions().height >= MIN_MASCOT_WINDOW_HEIGHT;
  const hint = t(`copy.hints.${isFirst ? 'start' : step.separator}`);

  return (
    <View style={styles.word}>
      <View style={[styles.reading, ltrStyle]}>
        <AppText
          language="ko"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.romanization}
        >
          {romanizeText(step.text)}
        </AppText>
        <ListenButton koreanText={step.text} />
      </View>
      <WordGrid segments={step.segments} />
      <View style={styles.hint}>
        {hasMascot ? (
          <MascotMessage message={hint} tone={step.separator === 'space' ? 'neutral' : 'info'} />
        ) : (
          <AppText variant="captionStrong" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  word: { flex: 1, marginTop: -spacing.sm },
  reading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  romanization: { flex: 1 },
  hint: { marginTop: spacing.md },
});
