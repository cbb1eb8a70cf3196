import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuotaMeter } from './QuotaMeter';
import { useQuota } from './useQuota';
import { AppText } from '../../components/AppText';
import { Tile } from '../../components/Tile';

/** The translations left today, on Home. It opens Premium. */
export function QuotaTile(): ReactNode {
  const { t } = useTranslation('premium');
  const { navigate } = useNavigation();
  const { remainingCount, limit } = useQuota();

  return (
    <Tile
      tone="warning"
      title={t('remaining', { count: remainingCount, limit })}
      accessibilityLabel={t('tileLabel', { count: remainingCount, limit })}
      accessory={
        <AppText variant="labelStrong" color="warning" maxFontSizeMultiplier={1.4}>
          {t('title')}
        </AppText>
      }
      onPress={() => navigate('Premium')}
    >
      <QuotaMeter remainingCount={remainingCount} limit={limit} />
    </Tile>
  );
}
