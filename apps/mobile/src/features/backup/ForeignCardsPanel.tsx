import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBackupStore } from './backupStore';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { colors } from '../../theme';

/** Asks before uploading the cards that another or a deleted account backed up. */
export function ForeignCardsPanel(): ReactNode {
  const { t } = useTranslation('backup');
  const count = useBackupStore((state) => state.foreignCount);
  const includeForeignCards = useBackupStore((state) => state.includeForeignCards);
  if (count === 0) return null;

  return (
    <Panel style={styles.panel}>
      <AppText role="heading" variant="bodyStrong">
        {t('foreign.title', { count })}
      </AppText>
      <AppText variant="caption">{t('foreign.message')}</AppText>
      <Button icon={CloudUpload} label={t('foreign.include')} onPress={includeForeignCards} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.warningSurface },
});
