import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '../../components/MascotMessage';
import type { FailureDetails } from '../../hangul';

/** Names the cause of a failed stroke. */
export function FailureMessage({ failure }: { failure: FailureDetails }): ReactNode {
  const { t } = useTranslation('practice');
  const message = t(`failures.${failure.cause}`, { stroke: failure.nextGuideIndex + 1 });
  return <MascotMessage tone="error" pose="puzzled" message={message} />;
}
