import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { countCharacters } from '../../locales/text';
import { useTextDirection } from '../../locales/useLanguage';
import type { Card } from '../cards/card';
import { useCardRepository, useCardTitle } from '../cards/cardHooks';

const MAX_TITLE_LENGTH = 80;

/** Saves each valid change of a card's name. A blank name stands for the derived title. */
export function CardNameField({ card, onSubmit }: { card: Card; onSubmit(): void }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const cards = useCardRepository();
  const writingDirection = useTextDirection();
  const derivedTitle = useCardTitle({ ...card, title: '' });
  const [initialTitle] = useState(card.title);
  const [titleLength, setTitleLength] = useState(0);
  const excessLength = titleLength - MAX_TITLE_LENGTH;

  function changeTitle(title: string): void {
    const length = countCharacters(title.trim());
    setTitleLength(length);
    if (length <= MAX_TITLE_LENGTH) cards.updateCard(card.id, { title });
  }

  return (
    <TextField
      label={t('cardName')}
      placeholder={derivedTitle}
      defaultValue={initialTitle}
      errorMessage={excessLength > 0 ? t('common:tooLong', { count: excessLength }) : undefined}
      returnKeyType="done"
      onChangeText={changeTitle}
      onSubmitEditing={excessLength > 0 ? undefined : onSubmit}
      style={{ writingDirection }}
    />
  );
}
