import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';

export function CharacterCount({ length, limit }: { length: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  const isOverLimit = length > limit;

  return (
    <AppText
      variant={isOverLimit ? 'captionStrong' : 'caption'}
      color={isOverLimit ? 'error' : 'textMuted'}
    >
      {t('characterCount', { length, limit })}
    </AppText>
  );
}
