import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotIntroduction } from '../components/MascotIntroduction';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { PrivacyTopic } from '../features/analytics/PrivacyTopic';

/** The server's retention periods, which docs/privacy.md lists. */
const RETENTION_PERIODS = { translationHours: 24, usageDays: 7, purchaseDays: 30, eventDays: 90 };

const TOPICS = [
  { name: 'phone', icon: Smartphone, tone: 'success' },
  { name: 'translation', icon: Languages, tone: 'info' },
  { name: 'usage', icon: Mail, tone: 'warning' },
  { name: 'account', icon: CloudCheck, tone: 'success' },
  { name: 'purchases', icon: ReceiptText, tone: 'warning' },
  { name: 'analytics', icon: ChartColumn, tone: 'info' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation(['privacy', 'settings']);

  return (
    <Screen header={<ScreenHeader title={t('settings:privacy')} />}>
      <MascotIntroduction
        pose="standing"
        stickerIds={['envelope', 'wax-seal']}
        title={t('title')}
        message={t('message')}
      />
      {TOPICS.map(({ name, icon, tone }) => (
        <PrivacyTopic
          key={name}
          icon={icon}
          tone={tone}
          title={t(`topics.${name}.title`)}
          text={t(`topics.${name}.text`)}
          retention={t(`topics.${name}.retention`, RETENTION_PERIODS)}
        />
      ))}
    </Screen>
  );
}
