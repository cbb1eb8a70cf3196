import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { CanvasSizer } from '../features/practice/CanvasSizer';
import { isLessonCompleted, type Lesson } from '../features/practice/lesson';
import { LESSON_CONTROLS_HEIGHT, LessonView } from '../features/practice/LessonView';
import { JamoPrompt } from '../features/review/JamoPrompt';
import { useReviewStore } from '../features/review/reviewStore';
import { ALL_JAMO } from '../hangul';

/** Teaches the jamo of the route, then the following ones in chart order. */
export function JamoPracticeScreen({ route }: StaticScreenProps<{ jamo: string }>): ReactNode {
  const { t } = useTranslation('practice');
  const { goBack } = useNavigation();
  const enqueueJamo = useReviewStore((state) => state.enqueueJamo);
  const [jamo, setJamo] = useState(route.params.jamo);

  function recordAttempt(lesson: Lesson): void {
    if (isLessonCompleted(lesson)) enqueueJamo([jamo]);
  }

  function showNextJamo(): void {
    const nextJamo = ALL_JAMO.at(ALL_JAMO.indexOf(jamo) + 1);
    if (nextJamo === undefined) goBack();
    else setJamo(nextJamo);
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} />} isScrollable={false}>
      <JamoPrompt jamo={jamo} />
      <CanvasSizer controlsHeight={LESSON_CONTROLS_HEIGHT}>
        {(canvasSize) => (
          <LessonView
            key={jamo}
            start={{ character: jamo, stage: 'watch', passCount: 0 }}
            canvasSize={canvasSize}
            onBlankAttempt={recordAttempt}
            onNext={showNextJamo}
            onDefer={showNextJamo}
          />
        )}
      </CanvasSizer>
    </Screen>
  );
}
