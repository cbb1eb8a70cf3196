import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { usePersistenceStatus } from '../../storage/persistenceHooks';
import { spacing } from '../../theme';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { QuotaTile } from '../premium/QuotaTile';
import { ReviewTile } from '../review/ReviewTile';

/** Everything on Home above the card list. */
export function HomeSummary(): ReactNode {
  const { t } = useTranslation(['home', 'settings']);
  const { navigate } = useNavigation();
  const unreadableCount = usePersistenceStatus((status) => status.unreadableNames.length);

  return (
    <View style={styles.summary}>
      <SessionExpiredNotice />
      {unreadableCount > 0 && (
        <Notice tone="warning" message={t('unreadable', { count: unreadableCount })} />
      )}
      <View style={styles.tiles}>
        <ReviewTile />
        <QuotaTile />
      </View>
      <View style={styles.listHeading}>
        <AppText role="heading" variant="title">
          {t('yourCards')}
        </AppText>
        <TextButton
          icon={ShieldCheck}
          label={t('settings:consent')}
          variant="caption"
          color="textMuted"
          onPress={() => navigate('Consent')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingVertical: spacing.xs },
  tiles: { flexDirection: 'row', gap: spacing.md },
  listHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
