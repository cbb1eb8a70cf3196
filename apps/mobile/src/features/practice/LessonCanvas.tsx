import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttemptCanvas } from './AttemptCanvas';
import { acceptsStrokes, isLessonCompleted, type Lesson } from './lesson';
import { StrokeCue } from './StrokeCue';
import { Badge } from '../../components/Badge';
import { GuideGlyph } from '../../components/ink/GuideGlyph';
import { StrokeAnimation } from '../../components/ink/StrokeAnimation';
import type { StrokeGestureOptions } from '../../components/ink/useStrokeGesture';
import { getGuideStrokes } from '../../hangul';

interface Props extends Omit<StrokeGestureOptions, 'disabled'> {
  lesson: Lesson;
  onReplayFinish(): void;
}

/** A hint gives a stroke's start and direction, and leaves its shape to the learner. */
const HINT_ARROW_LENGTH = 0.15;

export function LessonCanvas({ lesson, onReplayFinish, ...gestureOptions }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { character, stage, attempt, isReplaying, isHintShown, replayCount } = lesson;
  const { result } = attempt;
  const hasFailed = result.status === 'failed';
  const guideIndex = result.status === 'passed' ? undefined : result.nextGuideIndex;
  const guideStroke = guideIndex === undefined ? undefined : getGuideStrokes(character)[guideIndex];
  const isGuided = hasFailed || (stage === 'trace' && result.status === 'pending');

  const overlay = (
    <>
      {isReplaying && (
        <StrokeAnimation
          key={replayCount}
          character={character}
          strokeIndex={hasFailed ? guideIndex : undefined}
          color={stage === 'watch' ? 'text' : 'primary'}
          onFinish={onReplayFinish}
        />
      )}
      {guideStroke && (isGuided || isHintShown) && (
        <StrokeCue stroke={guideStroke} arrowLength={isGuided ? undefined : HINT_ARROW_LENGTH} />
      )}
    </>
  );

  return (
    <View>
      <AttemptCanvas
        {...gestureOptions}
        character={character}
        attempt={attempt}
        disabled={!acceptsStrokes(lesson)}
        overlay={overlay}
      >
        {(isGuided || isReplaying) && <GuideGlyph character={character} />}
        {isGuided && (
          <GuideGlyph character={character} strokeIndex={guideIndex} color="guideActive" />
        )}
        {stage === 'watch' && !isReplaying && (
          <GuideGlyph character={character} color="text" isNumbered />
        )}
      </AttemptCanvas>
      {stage === 'blank' && isLessonCompleted(lesson) && (
        <View style={styles.badge}>
          <Badge tone="success" isSolid icon={Check} label={t('practised')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The badge sits on the outline, clear of the ink.
  badge: { position: 'absolute', bottom: -10, alignSelf: 'center', pointerEvents: 'none' },
});
