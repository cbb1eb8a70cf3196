import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { SampleCardFan } from '../features/card-maker/SampleCardFan';
import { LanguagePicker } from '../features/settings/LanguagePicker';
import { useSettingsStore } from '../features/settings/settingsStore';
import { sizes, spacing } from '../theme';

/** The illustration's largest width as a share of the window height, which keeps the list in view. */
const ILLUSTRATION_SCALE = 0.42;

export function OnboardingLanguageScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const language = useSettingsStore((state) => state.settings.uiLang);
  const setUiLanguage = useSettingsStore((state) => state.setUiLanguage);
  const [isSearching, setIsSearching] = useState(false);
  const contentWidth = Math.min(window.width, sizes.maxContentWidth) - 2 * spacing.lg;

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => navigation.navigate('OnboardingConsent')}
        />
      }
    >
      {/* Search results need the space above the keyboard. */}
      {!isSearching && (
        <View style={styles.introduction}>
          <View style={styles.illustration}>
            <SampleCardFan width={Math.min(contentWidth, window.height * ILLUSTRATION_SCALE)} />
          </View>
          <AppText role="heading" variant="display">
            {t('headline')}
          </AppText>
        </View>
      )}
      <AppText color="textMuted">{t('languageQuestion')}</AppText>
      <LanguagePicker
        selectedLanguage={language}
        onSelect={setUiLanguage}
        onQueryChange={(query) => setIsSearching(query !== '')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.lg },
  introduction: { gap: spacing.md },
  illustration: { alignSelf: 'center' },
});
