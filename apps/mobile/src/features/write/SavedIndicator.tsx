import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { usePersistenceStatus } from '../../storage/persistenceHooks';
import { spacing } from '../../theme';
import { useCardIds } from '../cards/cardHooks';

/** Shows that the card is stored. It is hidden for an untouched card and after a failed write. */
export function SavedIndicator({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation('write');
  const isStored = useCardIds().includes(cardId);
  const hasFailedWrite = usePersistenceStatus((status) => status.hasFailedWrite);
  if (!isStored || hasFailedWrite) return null;

  return (
    <View style={styles.indicator}>
      <Icon icon={Check} color="textMuted" size={16} />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {t('saved')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginStart: spacing.sm,
    marginEnd: spacing.md,
  },
});
