import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InkGallery } from './InkGallery';
import { PracticeHeader } from './PracticeHeader';
import { isPlanCompleted } from './practicePlan';
import type { PracticeSession } from './usePracticeSession';
import { Button } from '../../components/Button';
import { MascotIntroduction } from '../../components/MascotIntroduction';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing } from '../../theme';
import { useOpenStep } from '../cards/useOpenStep';

interface Props {
  cardId: string;
  session: PracticeSession;
  paperButton: ReactNode;
  onKeepPractising(): void;
}

function getOutcome({ plan }: PracticeSession): 'completed' | 'partial' | 'empty' {
  if (plan.length === 0) return 'empty';
  return isPlanCompleted(plan) ? 'completed' : 'partial';
}

/** Shown when no syllable remains: each is completed or deferred, or the message has none. */
export function PracticeSummary({
  cardId,
  session,
  paperButton,
  onKeepPractising,
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const openStep = useOpenStep(cardId);
  const outcome = getOutcome(session);
  const title = t(`summary.${outcome}.title`);
  const message = t(`summary.${outcome}.message`);
  useAnnouncement(title);

  return (
    <Screen
      header={<PracticeHeader cardId={cardId} canSkip={false} />}
      footer={<Button label={t('summary.decorate')} onPress={() => openStep('decorate')} />}
    >
      {outcome === 'empty' ? (
        <StateView pose="puzzled" title={title} message={message} />
      ) : (
        <>
          <View style={styles.result}>
            <MascotIntroduction
              pose={outcome === 'completed' ? 'cheering' : 'standing'}
              stickerIds={['star', 'heart']}
              title={title}
              message={message}
            />
            <InkGallery session={session} />
          </View>
          {paperButton}
          <TextButton label={t('summary.keepPractising')} onPress={onKeepPractising} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
