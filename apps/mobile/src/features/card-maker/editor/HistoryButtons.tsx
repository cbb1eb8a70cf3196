import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getCardEditor } from './cardEditor';
import { IconButton } from '../../../components/IconButton';
import { useCardRepository } from '../../cards/cardHooks';

export function HistoryButtons({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation('cardMaker');
  const { historyStore, undoEdit, redoEdit } = getCardEditor(useCardRepository(), cardId);
  const canUndo = useStore(historyStore, ({ undoStack }) => undoStack.length > 0);
  const canRedo = useStore(historyStore, ({ redoStack }) => redoStack.length > 0);

  return (
    <>
      <IconButton
        icon={Undo2}
        isDirectional
        label={t('undo')}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon={Redo2}
        isDirectional
        label={t('redo')}
        disabled={!canRedo}
        onPress={redoEdit}
      />
    </>
  );
}
