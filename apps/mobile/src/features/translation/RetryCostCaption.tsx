import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useQuota } from '../premium/useQuota';

export function RetryCostCaption(): ReactNode {
  const { t } = useTranslation('translation');
  const { remainingCount, limit } = useQuota();

  return (
    <AppText variant="caption" maxFontSizeMultiplier={1.5} color="textMuted" isCentered>
      {remainingCount === 0 ? t('limit.title') : t('retry.cost', { count: remainingCount, limit })}
    </AppText>
  );
}
