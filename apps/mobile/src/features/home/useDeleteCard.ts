import { useTrackEvent } from '../analytics/analyticsStore';
import { useCardRepository } from '../cards/cardHooks';

export function useDeleteCard(cardId: string): () => void {
  const cards = useCardRepository();
  const trackEvent = useTrackEvent();

  return () => {
    cards.deleteCard(cardId);
    trackEvent('card_deleted');
  };
}
