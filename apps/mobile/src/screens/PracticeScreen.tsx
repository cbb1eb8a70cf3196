import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { PracticeFlow } from '../features/practice/PracticeFlow';
import { PracticeHeader } from '../features/practice/PracticeHeader';
import { usePracticeSession } from '../features/practice/usePracticeSession';
import { useReviewStore } from '../features/review/reviewStore';
import { PaperButton } from '../features/worksheet/PaperButton';

export function PracticeScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const learnedJamo = useReviewStore(useShallow((state) => Object.keys(state.items)));
  const enqueueJamo = useReviewStore((state) => state.enqueueJamo);
  const session = usePracticeSession({ cardId, learnedJamo, onJamoLearned: enqueueJamo });

  if (!session) {
    return (
      <Screen header={<PracticeHeader cardId={cardId} />}>
        <LoadingView />
      </Screen>
    );
  }
  // The text can be edited while this screen is lower in the stack; the key restarts the flow.
  return (
    <PracticeFlow
      key={session.text}
      cardId={cardId}
      session={session}
      paperButton={<PaperButton cardId={cardId} variant="button" />}
    />
  );
}
