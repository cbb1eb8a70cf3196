import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CopyLetterButton } from './CopyLetterButton';
import { LetterPanel } from './LetterPanel';
import { ResultActions } from './ResultActions';
import { isTranslatable } from './sourceMessage';
import {
  findSelectedTranslation,
  findSuggestedName,
  getMessageStatus,
  type Translation,
} from './translation';
import { TranslationLayout } from './TranslationLayout';
import { useStartTranslation } from './useStartTranslation';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Card } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';
import { useOpenStep } from '../cards/useOpenStep';
import { PaperButton } from '../worksheet/PaperButton';

interface Props {
  card: Card;
  translations: Translation[];
}

export function TranslationResult({ card, translations }: Props): ReactNode {
  const { t } = useTranslation('translation');
  const cards = useCardRepository();
  const openStep = useOpenStep(card.id);
  const startTranslation = useStartTranslation(card.id);
  const translation = findSelectedTranslation(card, translations);
  const suggestedName = findSuggestedName(card, translations);

  return (
    <TranslationLayout
      cardId={card.id}
      trailing={
        <>
          <PaperButton cardId={card.id} variant="icon" />
          <CopyLetterButton card={card} />
        </>
      }
      footer={<Button label={t('practise')} onPress={() => openStep('practise')} />}
    >
      {getMessageStatus(card, translation) === 'changed' && (
        <Notice
          tone="warning"
          message={t('messageChanged')}
          action={
            isTranslatable(card) ? { label: t('translate'), onPress: startTranslation } : undefined
          }
        />
      )}
      {suggestedName !== undefined && (
        <Notice
          tone="info"
          icon={Languages}
          message={t('nameSuggestion', { name: card.recipient.trim(), hangul: suggestedName })}
          action={{
            label: t('useName'),
            onPress: () => cards.updateCard(card.id, { recipient: suggestedName }),
          }}
        />
      )}
      <LetterPanel card={card} translation={translation} />
      <ResultActions card={card} translations={translations} />
    </TranslationLayout>
  );
}
