import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListPanel } from '../components/ListPanel';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ProfilePanel } from '../features/account/ProfilePanel';
import { SessionActions } from '../features/account/SessionActions';
import { useSessionStore } from '../features/account/sessionStore';
import { SignInFlow } from '../features/account/SignInFlow';
import { BackupPanel } from '../features/backup/BackupPanel';
import { ForeignCardsPanel } from '../features/backup/ForeignCardsPanel';
import { spacing } from '../theme';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const session = useSessionStore((state) => state.session);
  if (session === null) return <SignInFlow />;

  return (
    <Screen header={<ScreenHeader title={t('account')} />} contentStyle={styles.content}>
      <ProfilePanel email={session.user.email} />
      <ForeignCardsPanel />
      <BackupPanel />
      <ListPanel>
        <ListRow icon={Sparkles} title={t('premium')} onPress={() => navigate('Premium')} />
        <ListRow icon={Lock} title={t('privacy')} onPress={() => navigate('Privacy')} />
      </ListPanel>
      <SessionActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
