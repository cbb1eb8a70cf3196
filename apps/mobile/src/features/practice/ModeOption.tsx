import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PracticeMode } from './practiceDocument';
import { countRemainingStrokes, estimateMinutes, getPlan, isPlanCompleted } from './practicePlan';
import type { PracticeSession } from './usePracticeSession';
import { AppText } from '../../components/AppText';
import { RadioCard } from '../../components/RadioCard';

interface Props {
  session: PracticeSession;
  mode: PracticeMode;
}

/** One practice mode, with its syllable count and the time that remains. */
export function ModeOption({ session, mode }: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { practice, text, progressBySyllable, selectMode } = session;
  const plan = getPlan({ ...practice, mode }, text);
  const minutes = estimateMinutes(countRemainingStrokes(plan, progressBySyllable));
  const status = isPlanCompleted(plan) ? t('practised') : t('overview.minutes', { minutes });

  return (
    <RadioCard isSelected={practice.mode === mode} onPress={() => selectMode(mode)}>
      <AppText variant="bodyStrong">{t(`modes.${mode}`)}</AppText>
      <AppText variant="captionStrong">
        {t('overview.syllableCount', { count: plan.length })} · {status}
      </AppText>
      <AppText variant="caption">{t(`modeDescriptions.${mode}`)}</AppText>
    </RadioCard>
  );
}
