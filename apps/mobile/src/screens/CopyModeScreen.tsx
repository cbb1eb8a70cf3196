import type { StaticScreenProps } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useTrackEvent } from '../features/analytics/analyticsStore';
import { CopyControls } from '../features/worksheet/copy/CopyControls';
import { CopyFinished } from '../features/worksheet/copy/CopyFinished';
import { CopyHint } from '../features/worksheet/copy/CopyHint';
import { CopyPositionBar } from '../features/worksheet/copy/CopyPositionBar';
import { CurrentWord } from '../features/worksheet/copy/CurrentWord';
import { useCopyProgress } from '../features/worksheet/copy/useCopyProgress';
import { WordStrip } from '../features/worksheet/copy/WordStrip';
import { NoKoreanState } from '../features/worksheet/NoKoreanState';
import { useNextButtonSide } from '../features/worksheet/preferences';
import { useServices } from '../services/services';

export function CopyModeScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation('worksheet');
  const { system } = useServices();
  const trackEvent = useTrackEvent();
  const progress = useCopyProgress(cardId);
  const [nextButtonSide, saveNextButtonSide] = useNextButtonSide();

  useEffect(() => system.acquireWakeLock(), [system]);
  useEffect(() => trackEvent('copy_mode_opened'), [trackEvent]);

  const renderHeader = (trailing?: ReactNode): ReactNode => (
    <ScreenHeader title={t('copy.title')} leading="close" trailing={trailing} />
  );

  const isLoading = progress === undefined || nextButtonSide === undefined;
  if (isLoading || progress.steps.length === 0) {
    return (
      <Screen header={renderHeader()}>{isLoading ? <LoadingView /> : <NoKoreanState />}</Screen>
    );
  }

  const { steps, stepIndex, selectStep } = progress;
  if (stepIndex === steps.length) {
    return <CopyFinished cardId={cardId} header={renderHeader()} onRestart={() => selectStep(0)} />;
  }

  const otherSide = nextButtonSide === 'left' ? 'right' : 'left';
  return (
    <Screen
      isScrollable={false}
      header={renderHeader(
        <IconButton
          icon={ArrowLeftRight}
          label={t(`copy.moveNext.${otherSide}`)}
          onPress={() => saveNextButtonSide(otherSide)}
        />,
      )}
      footer={<CopyControls {...progress} nextButtonSide={nextButtonSide} />}
    >
      <CopyPositionBar stepIndex={stepIndex} stepCount={steps.length} />
      <WordStrip {...progress} />
      <CurrentWord step={steps[stepIndex]} />
      <CopyHint hintId={stepIndex === 0 ? 'start' : steps[stepIndex].separator} />
    </Screen>
  );
}
