import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureMessage } from './FailureMessage';
import type { Lesson } from './lesson';
import { getLessonPrompt } from './lessonGuidance';
import { MascotMessage } from '../../components/MascotMessage';
import { getGuideStrokes } from '../../hangul';

export function LessonMessage({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation('practice');
  const { result } = lesson.attempt;
  // The key has a repeated failure announced again.
  if (result.status === 'failed') return <FailureMessage key={lesson.missCount} failure={result} />;

  const hasPassed = result.status === 'passed';
  const prompt = getLessonPrompt(lesson);
  const total = getGuideStrokes(lesson.character).length;

  return (
    <MascotMessage
      tone={hasPassed || prompt === 'traceNext' ? 'success' : 'neutral'}
      pose={hasPassed ? 'cheering' : 'standing'}
      message={t(`prompts.${prompt}`, {
        stroke: hasPassed ? total : result.nextGuideIndex + 1,
        total,
      })}
    />
  );
}
