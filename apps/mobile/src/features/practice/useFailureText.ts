import { useTranslation } from 'react-i18next';

import type { ProgressResult } from '../../hangul';

/** Returns the sentence that names the cause of a failed result, else null. */
export function useFailureText(result: ProgressResult): string | null {
  const { t } = useTranslation('practice');
  if (result.status !== 'failed') return null;
  return t(`failures.${result.cause}`, { stroke: result.nextGuideIndex + 1 });
}
