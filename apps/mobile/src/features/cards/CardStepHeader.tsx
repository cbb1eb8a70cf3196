import type { ReactNode } from 'react';

import type { CardStep } from './card';
import { CardSteps } from './CardSteps';
import { ScreenHeader } from '../../components/ScreenHeader';

interface Props {
  cardId: string;
  step: CardStep;
  title: string;
  trailing?: ReactNode;
}

/** The header that the four steps share. */
export function CardStepHeader({ cardId, step, title, trailing }: Props): ReactNode {
  return (
    <>
      <ScreenHeader title={title} trailing={trailing} />
      <CardSteps cardId={cardId} currentStep={step} />
    </>
  );
}
