import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSessionStore } from './sessionStore';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { colors, sizes, spacing } from '../../theme';

export function SessionExpiredNotice(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const dismissExpiry = useSessionStore((state) => state.dismissExpiry);
  if (!hasExpired) return null;

  return (
    <View style={styles.notice}>
      <Notice tone="warning" message={t('expired.message')} />
      <View style={styles.actions}>
        <TextButton
          label={t('expired.dismiss')}
          color="warning"
          variant="caption"
          onPress={dismissExpiry}
        />
        <TextButton
          label={t('signIn')}
          color="text"
          variant="captionStrong"
          onPress={() => navigate('Account')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: sizes.radius, backgroundColor: colors.warningSurface },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
