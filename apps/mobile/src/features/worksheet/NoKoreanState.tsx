import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '../../components/StateView';

/** The state of a card that has no Korean to copy or to practise. */
export function NoKoreanState(): ReactNode {
  const { t } = useTranslation('worksheet');
  return <StateView pose="sleeping" title={t('noKorean.title')} message={t('noKorean.message')} />;
}
