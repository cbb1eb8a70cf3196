import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CanvasSizer } from './CanvasSizer';
import { LESSON_CONTROLS_HEIGHT, LessonView } from './LessonView';
import { PlanProgressButton } from './PlanProgressButton';
import { PracticeHeader } from './PracticeHeader';
import { getLessonStart, type PlanEntry } from './practicePlan';
import { SyllableDetails } from './SyllableDetails';
import { SyllableSheet } from './SyllableSheet';
import { SyllableStrip } from './SyllableStrip';
import type { PracticeSession } from './usePracticeSession';
import { ListenButton } from '../../components/ListenButton';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme';

interface Props {
  cardId: string;
  session: PracticeSession;
  entry: PlanEntry;
  onSelect(syllable: string): void;
  onNext(): void;
  onDefer(): void;
  onChangeMode(): void;
}

/** On a shorter screen the canvas gets the strip's height, and the sheet selects syllables. */
const MIN_HEIGHT_WITH_STRIP = 680;

export function SyllableLesson({
  cardId,
  session,
  entry,
  onSelect,
  onNext,
  onDefer,
  onChangeMode,
}: Props): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasStrip = height - insets.top - insets.bottom >= MIN_HEIGHT_WITH_STRIP;
  const { syllable } = entry;

  function selectFromSheet(selectedSyllable: string): void {
    setIsSheetOpen(false);
    onSelect(selectedSyllable);
  }

  return (
    <Screen
      header={<PracticeHeader cardId={cardId} />}
      isScrollable={false}
      contentStyle={{ gap: hasStrip ? spacing.sm : spacing.xs }}
    >
      {hasStrip && (
        <SyllableStrip plan={session.plan} currentSyllable={syllable} onSelect={onSelect} />
      )}
      <View style={styles.row}>
        <View style={[styles.row, styles.details]}>
          <SyllableDetails text={session.text} syllable={syllable} />
          <ListenButton koreanText={syllable} />
        </View>
        <PlanProgressButton plan={session.plan} onPress={() => setIsSheetOpen(true)} />
      </View>
      <CanvasSizer controlsHeight={LESSON_CONTROLS_HEIGHT}>
        {(canvasSize) => (
          <LessonView
            key={syllable}
            start={getLessonStart(entry, session.progressBySyllable)}
            canvasSize={canvasSize}
            onBlankAttempt={session.recordAttempt}
            onNext={onNext}
            onDefer={onDefer}
          />
        )}
      </CanvasSizer>
      {isSheetOpen && (
        <SyllableSheet
          session={session}
          currentSyllable={syllable}
          onSelect={selectFromSheet}
          onChangeMode={onChangeMode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, justifyContent: 'space-between' },
});
