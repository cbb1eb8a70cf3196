import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { AlphabetGroup } from '../features/review/AlphabetGroup';
import { AlphabetProgress } from '../features/review/AlphabetProgress';
import { JAMO_GROUPS } from '../hangul';

export function AlphabetScreen(): ReactNode {
  const { t } = useTranslation('review');

  return (
    <Screen header={<ScreenHeader title={t('alphabet.title')} />}>
      <AlphabetProgress />
      {JAMO_GROUPS.map((group) => (
        <AlphabetGroup key={group.id} group={group} />
      ))}
    </Screen>
  );
}
