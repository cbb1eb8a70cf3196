import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CARD_STEPS, type CardStep, hasReachedStep } from './card';
import { useCardRepository } from './cardHooks';
import { useOpenStep } from './useOpenStep';
import { StepIndicator } from '../../components/StepIndicator';

interface Props {
  cardId: string;
  currentStep: CardStep;
}

/** The four steps of a card. A step that the card has reached opens from it. */
export const CardSteps = memo(function CardSteps({ cardId, currentStep }: Props): ReactNode {
  const { t } = useTranslation('cards');
  const cardStore = useCardRepository().getCardStore(cardId);
  const reachedStep = useStore(cardStore, (state) => state.card.reachedStep);
  const openStep = useOpenStep(cardId);
  const steps = CARD_STEPS.map((value) => ({
    value,
    label: t(`steps.${value}`),
    isEnabled: hasReachedStep({ reachedStep }, value),
  }));

  return <StepIndicator steps={steps} currentValue={currentStep} onSelect={openStep} />;
});
