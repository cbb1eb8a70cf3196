import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerOverlay } from './AnswerOverlay';
import { JamoPrompt } from './JamoPrompt';
import { getAutomaticRating, isAttemptOpen } from './question';
import { QuestionMessage } from './QuestionMessage';
import { RatingButtons } from './RatingButtons';
import type { Rating, ReviewItem } from './reviewItem';
import { useReviewStore } from './reviewStore';
import { useQuestion } from './useQuestion';
import { Button } from '../../components/Button';
import { GuideGlyph } from '../../components/ink/GuideGlyph';
import { TextButton } from '../../components/TextButton';
import { sizes, spacing } from '../../theme';
import { AttemptCanvas } from '../practice/AttemptCanvas';
import { CanvasWithMessage } from '../practice/CanvasWithMessage';

interface Props {
  /** The item as it was when the session began. Give each item its own key. */
  item: ReviewItem;
  canvasSize: number;
  nextLabel: string;
  onNext(): void;
}

const PROMPT_HEIGHT = sizes.touchTarget + spacing.xl;
const BUTTONS_HEIGHT = sizes.buttonHeight + sizes.touchTarget + spacing.sm;

export const QUESTION_CONTROLS_HEIGHT = PROMPT_HEIGHT + BUTTONS_HEIGHT;

/** Asks for one jamo. The automatic rating is stored at once, and a manual one replaces it. */
export function QuestionView({ item, canvasSize, nextLabel, onNext }: Props): ReactNode {
  const { t } = useTranslation(['review', 'practice', 'common']);
  const { jamo } = item;
  const rateItem = useReviewStore((state) => state.rateItem);
  const { question, clearCanvas, handleStrokeStart, handleStrokeEnd } = useQuestion(
    jamo,
    (rating) => rateItem(item, rating),
  );
  const [isRating, setIsRating] = useState(false);
  const automaticRating = getAutomaticRating(question);
  const isMissed = automaticRating === 'again';
  const isAnswerShown = isMissed || isRating;

  function rateManually(rating: Rating): void {
    rateItem(item, rating);
    onNext();
  }

  function renderMainAction(): ReactNode {
    if (isRating) return <RatingButtons item={item} onRate={rateManually} />;
    if (automaticRating) return <Button label={nextLabel} onPress={onNext} />;
    if (!isAttemptOpen(question))
      return <Button label={t('practice:actions.retry')} onPress={clearCanvas} />;
    return (
      <Button
        variant="secondary"
        icon={Eraser}
        label={t('practice:actions.clear')}
        onPress={clearCanvas}
      />
    );
  }

  return (
    <>
      <View style={styles.prompt}>
        <JamoPrompt jamo={jamo} isHidden={question.isWriting && !isRating} />
      </View>
      <CanvasWithMessage
        message={<QuestionMessage item={item} question={question} isRating={isRating} />}
      >
        <AttemptCanvas
          character={jamo}
          attempt={question.attempt}
          size={canvasSize}
          disabled={isRating || !isAttemptOpen(question)}
          onStrokeStart={handleStrokeStart}
          onStrokeEnd={handleStrokeEnd}
          overlay={isAnswerShown && <AnswerOverlay jamo={jamo} isAnimated={isMissed} />}
        >
          {isAnswerShown && <GuideGlyph character={jamo} />}
        </AttemptCanvas>
      </CanvasWithMessage>
      <View style={styles.buttons}>
        {renderMainAction()}
        <TextButton
          label={isRating ? t('common:cancel') : t('rateMyself')}
          onPress={() => setIsRating(!isRating)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { height: PROMPT_HEIGHT, justifyContent: 'center' },
  buttons: { minHeight: BUTTONS_HEIGHT },
});
