import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user-round';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Mascot } from '../../components/pixel/Mascot';
import { Wordmark } from '../../components/pixel/Wordmark';
import { spacing } from '../../theme';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();

  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label="Ttobak" style={styles.logo}>
        <Mascot width={52} />
        <Wordmark height={26} />
      </View>
      <IconButton icon={CircleUser} label={t('account')} onPress={() => navigate('Account')} />
      <IconButton icon={Settings} label={t('title')} onPress={() => navigate('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  logo: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
