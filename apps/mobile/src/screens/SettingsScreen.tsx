import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { ListPanel } from '../components/ListPanel';
import { ListRow } from '../components/ListRow';
import { Mascot } from '../components/pixel/Mascot';
import { Wordmark } from '../components/pixel/Wordmark';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { LanguageSheet } from '../features/settings/LanguageSheet';
import { useSettingsStore } from '../features/settings/settingsStore';
import { NATIVE_LANGUAGE_NAMES } from '../locales/languages';
import { spacing } from '../theme';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const language = useSettingsStore((state) => state.settings.uiLang);
  const setUiLanguage = useSettingsStore((state) => state.setUiLanguage);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('title')} />} contentStyle={styles.content}>
      <ListPanel>
        <ListRow
          icon={Languages}
          title={t('appLanguage')}
          subtitle={NATIVE_LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ListRow icon={LayoutGrid} title={t('alphabet')} onPress={() => navigate('Alphabet')} />
      </ListPanel>
      <ListPanel>
        <ListRow icon={CircleUser} title={t('account')} onPress={() => navigate('Account')} />
        <ListRow icon={Sparkles} title={t('premium')} onPress={() => navigate('Premium')} />
      </ListPanel>
      <ListPanel>
        <ListRow icon={ShieldCheck} title={t('consent')} onPress={() => navigate('Consent')} />
        <ListRow icon={Lock} title={t('privacy')} onPress={() => navigate('Privacy')} />
      </ListPanel>
      <View style={styles.about}>
        <Mascot width={78} />
        <Wordmark height={20} />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('about', { word: '또박또박' })}
        </AppText>
      </View>
      {isLanguageSheetOpen && (
        <LanguageSheet
          title={t('appLanguage')}
          selectedLanguage={language}
          onSelect={setUiLanguage}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  about: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
