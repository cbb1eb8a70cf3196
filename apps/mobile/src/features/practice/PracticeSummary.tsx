import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InkGallery } from './InkGallery';
import { PracticeHeader } from './PracticeHeader';
import { isPlanCompleted } from './practicePlan';
import type { PracticeSession } from './usePracticeSession';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useOpenStep } from '../cards/useOpenStep';

interface Props {
  cardId: string;
  session: PracticeSession;
  paperButton: ReactNode;
  onKeepPractising(): void;
}

const POSES = { completed: 'cheering', partial: 'standing', empty: 'puzzled' } as const;

function getOutcome({ plan }: PracticeSession): keyof typeof POSES {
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
  useAnnouncement(title);

  return (
    <Screen
      header={<PracticeHeader cardId={cardId} canSkip={false} />}
      footer={<Button label={t('summary.decorate')} onPress={() => openStep('decorate')} />}
    >
      <StateView pose={POSES[outcome]} title={title} message={t(`summary.${outcome}.message`)}>
        <InkGallery session={session} />
      </StateView>
      {outcome !== 'empty' && (
        <>
          {paperButton}
          <TextButton label={t('summary.keepPractising')} onPress={onKeepPractising} />
        </>
      )}
    </Screen>
  );
}
