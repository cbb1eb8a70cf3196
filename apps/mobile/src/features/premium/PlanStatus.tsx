import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuota } from './useQuota';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../locales/dates';
import { useLanguage } from '../../locales/useLanguage';

/** The active purchase with its end date, and today's usage. */
export function PlanStatus(): ReactNode {
  const { t } = useTranslation('premium');
  const language = useLanguage();
  const { entitlement, remainingCount, limit } = useQuota();
  const { tier, source, expiresAt } = entitlement;

  return (
    <>
      {source !== null && expiresAt !== null && (
        <Notice
          tone="success"
          icon={CalendarCheck}
          message={t(`offers.${source}.status`, {
            date: formatDateTime(new Date(expiresAt), language),
          })}
        />
      )}
      <Notice
        tone="neutral"
        icon={Clock}
        message={t(`usage.${tier}`, { count: remainingCount, limit })}
      />
    </>
  );
}
