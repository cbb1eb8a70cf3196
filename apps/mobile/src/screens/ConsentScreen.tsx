import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '../components/IconLine';
import { MascotIntroduction } from '../components/MascotIntroduction';
import { Notice } from '../components/Notice';
import { Panel } from '../components/Panel';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { ConsentSwitch } from '../features/analytics/ConsentSwitch';
import { useSettingsStore } from '../features/settings/settingsStore';
import { formatDateTime } from '../locales/dates';
import { useLanguage } from '../locales/useLanguage';

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation(['privacy', 'settings', 'onboarding']);
  const { navigate } = useNavigation();
  const language = useLanguage();
  const changedAt = useSettingsStore((state) => state.consent.changedAt);
  const date = formatDateTime(new Date(changedAt), language);

  return (
    <Screen header={<ScreenHeader title={t('settings:consent')} />}>
      <MascotIntroduction
        pose="standing"
        stickerIds={['flower', 'star']}
        title={t('consent.title')}
        message={t('consent.message')}
      />
      <ConsentSwitch />
      <Notice tone="neutral" icon={Clock} message={t('consent.changedAt', { date })} />
      <Panel>
        <IconLine icon={ChartColumn} tone="info" text={t('consent.shared')} />
        <IconLine icon={EyeOff} tone="success" text={t('onboarding:consentNeverShared')} />
        <IconLine icon={ShieldCheck} tone="warning" text={t('consent.anonymous')} />
      </Panel>
      <TextButton label={t('settings:privacy')} onPress={() => navigate('Privacy')} />
    </Screen>
  );
}
