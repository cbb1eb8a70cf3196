import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson } from './lesson';
import { getLessonPrompt } from './lessonGuidance';
import { useFailureText } from './useFailureText';
import { MascotMessage } from '../../components/MascotMessage';
import { getGuideStrokes } from '../../hangul';

export function LessonMessage({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation('practice');
  const { result } = lesson.attempt;
  const failureText = useFailureText(result);

  if (failureText !== null) {
    // A new key announces the message again when the same failure repeats.
    return (
      <MascotMessage key={lesson.missCount} tone="error" pose="puzzled" message={failureText} />
    );
  }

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
