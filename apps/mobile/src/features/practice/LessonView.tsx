import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CanvasWithMessage } from './CanvasWithMessage';
import {
  applyHint,
  clearCanvas,
  endReplay,
  type Lesson,
  LESSON_STAGES,
  type LessonStart,
  REQUIRED_PASS_COUNT,
  selectStage,
  startReplay,
} from './lesson';
import { LessonButtons } from './LessonButtons';
import { LessonCanvas } from './LessonCanvas';
import { getLessonActions } from './lessonGuidance';
import { LessonMessage } from './LessonMessage';
import { useLesson } from './useLesson';
import { SegmentedControl } from '../../components/SegmentedControl';
import { sizes, spacing } from '../../theme';

interface Props {
  /** Read on mount only: give each character its own key. */
  start: LessonStart;
  canvasSize: number;
  onBlankAttempt(lesson: Lesson): void;
  /** Leaves a completed lesson. */
  onNext(): void;
  /** Leaves an incomplete lesson after repeated misses. */
  onDefer(): void;
}

/** The stage tabs and the buttons, with their margins. */
export const LESSON_CONTROLS_HEIGHT =
  sizes.touchTarget + spacing.sm + sizes.buttonHeight + spacing.lg;

/** Teaches one character: watch, trace, then write it from memory. */
export function LessonView({
  start,
  canvasSize,
  onBlankAttempt,
  onNext,
  onDefer,
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { lesson, updateLesson, handleStrokeStart, handleStrokeEnd } = useLesson(
    start,
    onBlankAttempt,
  );
  const segments = LESSON_STAGES.map((value) => ({
    value,
    label: t(`stages.${value}`, { passed: lesson.passCount, required: REQUIRED_PASS_COUNT }),
  }));

  return (
    <>
      <View style={styles.stages}>
        <SegmentedControl
          segments={segments}
          selectedValue={lesson.stage}
          onSelect={(stage) => updateLesson((current) => selectStage(current, stage))}
        />
      </View>
      <CanvasWithMessage message={<LessonMessage lesson={lesson} />}>
        <LessonCanvas
          lesson={lesson}
          size={canvasSize}
          onStrokeStart={handleStrokeStart}
          onStrokeEnd={handleStrokeEnd}
          onReplayFinish={() => updateLesson(endReplay)}
        />
      </CanvasWithMessage>
      <LessonButtons
        actions={getLessonActions(lesson)}
        handlers={{
          replay: () => updateLesson(startReplay),
          trace: () => updateLesson((current) => selectStage(current, 'trace')),
          clear: () => updateLesson(clearCanvas),
          retry: () => updateLesson(clearCanvas),
          rewrite: () => updateLesson(clearCanvas),
          hint: () => updateLesson(applyHint),
          defer: onDefer,
          next: onNext,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stages: { marginBottom: spacing.sm },
});
