import { type ReactNode, useState } from 'react';

import { PracticeOverview } from './PracticeOverview';
import { findNextSyllable, findResumeSyllable } from './practicePlan';
import { PracticeSummary } from './PracticeSummary';
import { SyllableLesson } from './SyllableLesson';
import type { PracticeSession } from './usePracticeSession';

interface Props {
  cardId: string;
  session: PracticeSession;
  /** Opens copy mode and printing. */
  paperButton: ReactNode;
}

/** Leads from the mode choice through the syllables to the summary. A started practice resumes. */
export function PracticeFlow(props: Props): ReactNode {
  const { cardId, session } = props;
  const { plan, practice } = session;
  const [isChoosingMode, setIsChoosingMode] = useState(
    plan.length > 0 && practice.records.length === 0,
  );
  const [currentSyllable, setCurrentSyllable] = useState(() => findResumeSyllable(plan));
  const [deferredSyllables, setDeferredSyllables] = useState<string[]>([]);
  const entry = plan.find(({ syllable }) => syllable === currentSyllable);

  function startPractice(): void {
    setIsChoosingMode(false);
    setDeferredSyllables([]);
    setCurrentSyllable(findResumeSyllable(plan) ?? plan[0].syllable);
  }

  function leaveSyllable(syllable: string): void {
    setCurrentSyllable(findNextSyllable(plan, syllable, deferredSyllables));
  }

  function deferSyllable(syllable: string): void {
    setDeferredSyllables([...deferredSyllables, syllable]);
    leaveSyllable(syllable);
  }

  if (isChoosingMode) return <PracticeOverview {...props} onStart={startPractice} />;
  if (!entry)
    return <PracticeSummary {...props} onKeepPractising={() => setIsChoosingMode(true)} />;
  return (
    <SyllableLesson
      cardId={cardId}
      session={session}
      entry={entry}
      onSelect={setCurrentSyllable}
      onNext={() => leaveSyllable(entry.syllable)}
      onDefer={() => deferSyllable(entry.syllable)}
      onChangeMode={() => setIsChoosingMode(true)}
    />
  );
}
