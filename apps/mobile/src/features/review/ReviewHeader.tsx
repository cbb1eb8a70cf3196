import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlphabetButton } from './AlphabetButton';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ReviewHeader(): ReactNode {
  const { t } = useTranslation('review');

  return (
    <ScreenHeader title={t('title')} leading="close" trailing={<AlphabetButton variant="icon" />} />
  );
}
