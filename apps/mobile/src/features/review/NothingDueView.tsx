import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlphabetButton } from './AlphabetButton';
import { getNextDueTime } from './reviewItem';
import { useReviewStore } from './reviewStore';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { formatDateTime } from '../../locales/dates';
import { useLanguage } from '../../locales/useLanguage';

/** Says when the next review is due, or how to fill an empty queue. */
export function NothingDueView(): ReactNode {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const nextDueTime = getNextDueTime(Object.values(useReviewStore((state) => state.items)));

  return (
    <Screen
      header={<ScreenHeader title={t('title')} leading="close" />}
      footer={<AlphabetButton variant="button" />}
    >
      {nextDueTime ? (
        <StateView
          pose="sleeping"
          title={t('nothingDue.title')}
          message={t('nothingDue.message', { time: formatDateTime(nextDueTime, language) })}
        />
      ) : (
        <StateView pose="standing" title={t('empty.title')} message={t('empty.message')} />
      )}
    </Screen>
  );
}
