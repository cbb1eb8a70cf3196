import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KoreanEditorSheet } from './KoreanEditorSheet';
import { RetryCostCaption } from './RetryCostCaption';
import { RetrySheet } from './RetrySheet';
import { isTranslatable } from './sourceMessage';
import { findSelectedTranslation, type Translation } from './translation';
import { useTranslationStore } from './translationStore';
import { VersionSheet } from './VersionSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { TextButton } from '../../components/TextButton';
import type { Card } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';

interface Props {
  card: Card;
  translations: Translation[];
}

/** Retry, Edit Korean and Versions, with their sheets. */
export function ResultActions({ card, translations }: Props): ReactNode {
  const { t } = useTranslation(['translation', 'common']);
  const { navigate } = useNavigation();
  const cards = useCardRepository();
  const canRequestTranslation = useTranslationStore((state) => state.canRequestTranslation);
  const [openSheet, setOpenSheet] = useState<'retry' | 'editor' | 'versions' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const canRetry = isTranslatable(card);

  function openRetry(): void {
    if (canRequestTranslation(card.id)) setOpenSheet('retry');
    else navigate('Premium');
  }

  return (
    <>
      <ButtonRow>
        {canRetry && (
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('common:retry')}
            onPress={openRetry}
          />
        )}
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('editor.title')}
          onPress={() => setOpenSheet('editor')}
        />
      </ButtonRow>
      {canRetry && <RetryCostCaption />}
      {translations.length > 1 && (
        <TextButton
          icon={Layers}
          label={t('versions.open', { total: translations.length })}
          onPress={() => setOpenSheet('versions')}
        />
      )}
      {openSheet === 'retry' && <RetrySheet cardId={card.id} onClose={closeSheet} />}
      {openSheet === 'versions' && (
        <VersionSheet card={card} translations={translations} onClose={closeSheet} />
      )}
      {openSheet === 'editor' && (
        <KoreanEditorSheet
          title={t('editor.title')}
          initialText={card.koreanText}
          originalText={findSelectedTranslation(card, translations)?.koreanText}
          onSave={(koreanText) => cards.updateCard(card.id, { koreanText })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
