import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { CardWorkspace } from '../features/card-maker/editor/CardWorkspace';
import { HistoryButtons } from '../features/card-maker/editor/HistoryButtons';
import { useCardEditor } from '../features/card-maker/editor/useCardEditor';
import { useSessionCleanup } from '../features/card-maker/editor/useSessionCleanup';
import { DeliveryButtons } from '../features/card-maker/export/DeliveryButtons';
import { useCardContent } from '../features/card-maker/renderer/useCardContent';
import { useCard } from '../features/cards/cardHooks';
import { CardStepHeader } from '../features/cards/CardStepHeader';
import { PaperButton } from '../features/worksheet/PaperButton';

export function CardMakerScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const { t } = useTranslation('cardMaker');
  const { status } = useCard(cardId);
  const editor = useCardEditor(cardId);
  const content = useCardContent(cardId);
  useSessionCleanup(cardId);

  const headerButtons = (
    <>
      <HistoryButtons cardId={cardId} />
      {status === 'finished' && <PaperButton cardId={cardId} variant="icon" />}
    </>
  );

  return (
    <Screen
      header={
        <CardStepHeader
          cardId={cardId}
          step="decorate"
          title={t('title')}
          trailing={headerButtons}
        />
      }
      footer={content && <DeliveryButtons cardId={cardId} content={content} />}
      isScrollable={false}
      contentStyle={styles.content}
    >
      {editor && content ? (
        <CardWorkspace cardId={cardId} content={content} editor={editor} />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
});
