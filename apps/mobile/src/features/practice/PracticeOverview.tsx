import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePreview } from './MessagePreview';
import { ModeOption } from './ModeOption';
import { PracticeHeader } from './PracticeHeader';
import type { PracticeSession } from './usePracticeSession';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';

interface Props {
  cardId: string;
  session: PracticeSession;
  paperButton: ReactNode;
  onStart(): void;
}

/** The choice between the key syllables and the whole message. */
export function PracticeOverview({ cardId, session, paperButton, onStart }: Props): ReactNode {
  const { t } = useTranslation('practice');

  return (
    <Screen
      header={<PracticeHeader cardId={cardId} />}
      footer={<Button icon={PenLine} label={t('overview.start')} onPress={onStart} />}
    >
      <AppText role="heading" variant="title">
        {t('overview.title')}
      </AppText>
      {session.practice.keySyllables.length > 0 ? (
        <ModeOption session={session} mode="key" />
      ) : (
        <Notice tone="success" message={t('overview.allLettersKnown')} />
      )}
      <ModeOption session={session} mode="whole" />
      <MessagePreview session={session} />
      {paperButton}
    </Screen>
  );
}
