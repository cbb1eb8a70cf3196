import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { IconLine } from '../components/IconLine';
import { MascotIntroduction } from '../components/MascotIntroduction';
import { Panel } from '../components/Panel';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { useSettingsStore } from '../features/settings/settingsStore';

export function OnboardingConsentScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'settings']);
  const navigation = useNavigation();
  const setAnalyticsConsent = useSettingsStore((state) => state.setAnalyticsConsent);

  return (
    <Screen
      header={<ScreenHeader />}
      contentStyle={styles.content}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('deny')}
            onPress={() => setAnalyticsConsent(false)}
          />
          <Button
            variant="secondary"
            label={t('allow')}
            onPress={() => setAnalyticsConsent(true)}
          />
        </ButtonRow>
      }
    >
      <MascotIntroduction
        pose="standing"
        stickerIds={['star', 'heart']}
        title={t('consentTitle')}
        message={t('consentMessage')}
      />
      <Panel>
        <IconLine icon={ChartColumn} tone="info" text={t('consentShared')} />
        <IconLine icon={EyeOff} tone="success" text={t('consentNeverShared')} />
        <IconLine icon={ShieldCheck} tone="warning" text={t('consentChange')} />
      </Panel>
      <TextButton label={t('settings:privacy')} onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
