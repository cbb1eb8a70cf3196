import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { Card } from '../cards/card';
import { useCardRepository, useCardTitle } from '../cards/cardHooks';
import { PaperOptions } from '../worksheet/PaperOptions';

export function CardOptionsSheet({ card, onClose }: { card: Card; onClose(): void }): ReactNode {
  const { t } = useTranslation('home');
  const cards = useCardRepository();
  const derivedTitle = useCardTitle({ ...card, title: '' });
  const [initialTitle] = useState(card.title);

  return (
    <Sheet title={t('options')} onClose={onClose}>
      <TextField
        label={t('cardName')}
        placeholder={derivedTitle}
        defaultValue={initialTitle}
        returnKeyType="done"
        onChangeText={(title) => cards.updateCard(card.id, { title })}
        onSubmitEditing={onClose}
      />
      {card.koreanText !== '' && <PaperOptions cardId={card.id} onOpen={onClose} />}
    </Sheet>
  );
}
