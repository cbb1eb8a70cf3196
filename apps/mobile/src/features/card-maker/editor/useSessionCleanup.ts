import { useEffect } from 'react';

import { getCardEditor } from './cardEditor';
import { useServices } from '../../../services/services';
import { usePersistence } from '../../../storage/persistenceHooks';
import { useCardRepository } from '../../cards/cardHooks';
import { removeUnusedPhotos } from '../photo/removeUnusedPhotos';

/** On unmount, drops the undo history and the photo files that only it referred to. */
export function useSessionCleanup(cardId: string): void {
  const cards = useCardRepository();
  const { fileStorage } = useServices();
  const persistence = usePersistence();

  useEffect(() => {
    const editor = getCardEditor(cards, cardId);
    return () => {
      editor.clearHistory();
      void removeUnusedPhotos(cardId, { editor, fileStorage, persistence });
    };
  }, [cards, cardId, fileStorage, persistence]);
}
