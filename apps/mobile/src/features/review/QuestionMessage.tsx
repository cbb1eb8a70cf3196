import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAutomaticRating, type Question } from './question';
import { computeSchedule, type ReviewItem } from './reviewItem';
import { MascotMessage } from '../../components/MascotMessage';
import { getGuideStrokes } from '../../hangul';
import { useFailureText } from '../practice/useFailureText';

interface Props {
  item: ReviewItem;
  question: Question;
  isRating: boolean;
}

export function QuestionMessage({ item, question, isRating }: Props): ReactNode {
  const { t } = useTranslation(['review', 'practice']);
  const { result, strokes } = question.attempt;
  const rating = getAutomaticRating(question);
  const failureText = useFailureText(result);

  if (isRating) return <MascotMessage tone="neutral" message={t('prompts.rating')} />;
  if (rating === 'again') {
    return (
      <MascotMessage
        tone="warning"
        pose="puzzled"
        message={t('results.again', { failure: failureText })}
      />
    );
  }
  if (rating !== null) {
    const message = t(`results.${rating}`, { count: computeSchedule(item, rating).intervalDays });
    return <MascotMessage tone="success" pose="cheering" message={message} />;
  }
  if (failureText !== null) {
    return <MascotMessage tone="error" pose="puzzled" message={failureText} />;
  }
  if (result.status === 'pending' && strokes.length > 0) {
    const counts = { stroke: result.nextGuideIndex + 1, total: getGuideStrokes(item.jamo).length };
    return <MascotMessage tone="neutral" message={t('practice:prompts.blankNext', counts)} />;
  }
  const prompt = question.failureCount === 0 ? 'firstAttempt' : 'secondAttempt';
  return <MascotMessage tone="neutral" message={t(`prompts.${prompt}`)} />;
}
