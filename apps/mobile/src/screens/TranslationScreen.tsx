import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LoadingView } from '../components/LoadingView';
import { useCard } from '../features/cards/cardHooks';
import { TranslationEmpty } from '../features/translation/TranslationEmpty';
import { TranslationFailure } from '../features/translation/TranslationFailure';
import { TranslationLayout } from '../features/translation/TranslationLayout';
import { TranslationProgress } from '../features/translation/TranslationProgress';
import { getReusableRequest, isInFlight } from '../features/translation/translationRequest';
import { TranslationResult } from '../features/translation/TranslationResult';
import { useTranslationStore } from '../features/translation/translationStore';
import { useCardTranslations } from '../features/translation/useCardTranslations';

export function TranslationScreen({ route }: StaticScreenProps<{ cardId: string }>): ReactNode {
  const { cardId } = route.params;
  const card = useCard(cardId);
  const translations = useCardTranslations(card);
  const storedRequest = useTranslationStore((state) => state.requests[cardId]);
  const visibleRequest = storedRequest?.isDismissed ? undefined : storedRequest;
  // The failure of an earlier message no longer applies.
  const request = getReusableRequest(visibleRequest, card);

  if (isInFlight(visibleRequest)) return <TranslationProgress cardId={cardId} />;
  if (request?.error)
    return <TranslationFailure card={card} error={request.error} options={request.options} />;
  if (card.koreanText === '') return <TranslationEmpty card={card} />;
  if (translations) return <TranslationResult card={card} translations={translations} />;
  return (
    <TranslationLayout cardId={cardId}>
      <LoadingView />
    </TranslationLayout>
  );
}
