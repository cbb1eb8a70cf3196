import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Translation } from './translation';
import { useTranslationStore } from './translationStore';
import { VersionSummary } from './VersionSummary';
import { AppText } from '../../components/AppText';
import { RadioCard } from '../../components/RadioCard';
import { Sheet } from '../../components/Sheet';
import type { Card } from '../cards/card';

interface Props {
  card: Card;
  translations: Translation[];
  onClose(): void;
}

/** Lists the card's translations, newest first, and puts the selected one on the card. */
export function VersionSheet({ card, translations, onClose }: Props): ReactNode {
  const { t } = useTranslation('translation');
  const selectTranslation = useTranslationStore((state) => state.selectTranslation);

  function selectVersion(translationId: string): void {
    if (translationId !== card.translationId) void selectTranslation(card.id, translationId);
    onClose();
  }

  const options = translations.map((translation, index) => (
    <RadioCard
      key={translation.id}
      isSelected={translation.id === card.translationId}
      onPress={() => selectVersion(translation.id)}
    >
      <VersionSummary translation={translation} position={index + 1} />
    </RadioCard>
  ));

  return (
    <Sheet title={t('versions.title')} onClose={onClose}>
      <AppText variant="caption" color="textMuted">
        {t('versions.hint')}
      </AppText>
      {options.reverse()}
    </Sheet>
  );
}
