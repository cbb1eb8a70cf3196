import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuota } from './useQuota';
import { AppText, type AppTextProps } from '../../components/AppText';

/** The translations left today, as a line beside a button that uses one. */
export function QuotaCaption(textProps: Pick<AppTextProps, 'isCentered' | 'style'>): ReactNode {
  const { t } = useTranslation('premium');
  const { remainingCount, limit } = useQuota();

  return (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5} {...textProps}>
      {t('remainingToday', { count: remainingCount, limit })}
    </AppText>
  );
}
