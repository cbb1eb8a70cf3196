import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { IconLine } from '../components/IconLine';
import { Panel } from '../components/Panel';
import { Mascot } from '../components/pixel/Mascot';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { TextButton } from '../components/TextButton';
import { useSettingsStore } from '../features/settings/settingsStore';
import { spacing } from '../theme';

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
      <View style={styles.introduction}>
        <Mascot width={130} />
        <AppText role="heading" variant="display" isCentered>
          {t('consentTitle')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('consentMessage')}
        </AppText>
      </View>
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
  introduction: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
});
