import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { CardStepHeader } from '../cards/CardStepHeader';

interface Props {
  cardId: string;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that every state of the Translation screen shares. */
export function TranslationLayout({ cardId, trailing, footer, children }: Props): ReactNode {
  const { t } = useTranslation('translation');

  return (
    <Screen
      header={
        <CardStepHeader cardId={cardId} step="translate" title={t('title')} trailing={trailing} />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
