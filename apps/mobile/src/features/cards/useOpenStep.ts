import { useNavigation } from '@react-navigation/native';

import { type CardStep, hasReachedStep } from './card';
import { useCardRepository } from './cardHooks';

const STEP_ROUTES = {
  write: 'Write',
  translate: 'Translation',
  practise: 'Practice',
  decorate: 'CardMaker',
} as const;

/** Returns the function that opens a step of the card and records it as reached. */
export function useOpenStep(cardId: string): (step: CardStep) => void {
  const cards = useCardRepository();
  const navigation = useNavigation();

  return (step) => {
    if (!hasReachedStep(cards.getCard(cardId), step))
      cards.updateCard(cardId, { reachedStep: step });
    navigation.navigate(STEP_ROUTES[step], { cardId }, { pop: true });
  };
}
