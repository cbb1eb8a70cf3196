import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CARD_STEPS, type CardStep, hasReachedStep } from './card';
import { useCard } from './cardHooks';
import { useOpenStep } from './useOpenStep';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StepIndicator } from '../../components/StepIndicator';

interface Props {
  cardId: string;
  step: CardStep;
  title: string;
  trailing?: ReactNode;
}

/** The header that the four steps share. A step that the card has reached opens from it. */
export function CardStepHeader({ cardId, step, title, trailing }: Props): ReactNode {
  const { t } = useTranslation('cards');
  const card = useCard(cardId);
  const openStep = useOpenStep(cardId);
  const steps = CARD_STEPS.map((value) => ({
    value,
    label: t(`steps.${value}`),
    isEnabled: hasReachedStep(card, value),
  }));

  return (
    <>
      <ScreenHeader title={title} trailing={trailing} />
      <StepIndicator steps={steps} currentValue={step} onSelect={openStep} />
    </>
  );
}
