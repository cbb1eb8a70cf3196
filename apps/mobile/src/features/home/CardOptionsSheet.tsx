import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardNameField } from './CardNameField';
import { useDeleteCard } from './useDeleteCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListPanel } from '../../components/ListPanel';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCard, useCardTitle } from '../cards/cardHooks';
import { PaperOptions } from '../worksheet/PaperOptions';

interface Props {
  cardId: string;
  onClose(): void;
}

/** Deletion is confirmed inside the sheet, because iOS presents one modal at a time. */
export function CardOptionsSheet({ cardId, onClose }: Props): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const card = useCard(cardId);
  const deleteCard = useDeleteCard(cardId);
  const title = useCardTitle(card);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  useAnnouncement(isConfirmingDeletion ? t('deleteTitle') : undefined);

  if (isConfirmingDeletion) {
    // Cancel takes the position of the Delete row, so that a double tap deletes nothing.
    const footer = (
      <>
        <Button variant="destructive" label={t('common:delete')} onPress={deleteCard} />
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={() => setIsConfirmingDeletion(false)}
        />
      </>
    );
    return (
      <Sheet title={t('deleteTitle')} footer={footer} onClose={onClose}>
        <AppText color="textMuted">{t('deleteMessage', { title })}</AppText>
      </Sheet>
    );
  }

  return (
    <Sheet title={t('options')} onClose={onClose}>
      <CardNameField card={card} onSubmit={onClose} />
      {card.koreanText !== '' && <PaperOptions cardId={cardId} onOpen={onClose} />}
      <ListPanel>
        <ListRow
          icon={Trash}
          color="error"
          title={t('common:delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListPanel>
    </Sheet>
  );
}
