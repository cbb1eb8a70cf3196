import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { type Language, NATIVE_LANGUAGE_NAMES } from '../../locales/languages';
import type { Card } from '../cards/card';
import { useCardRepository } from '../cards/cardHooks';
import { LanguageSheet } from '../settings/LanguageSheet';

export function SourceLanguageButton({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation('write');
  const cards = useCardRepository();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageName = NATIVE_LANGUAGE_NAMES[card.sourceLang];

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectLanguage(sourceLang: Language): void {
    if (sourceLang !== card.sourceLang) cards.updateCard(card.id, { sourceLang });
  }

  return (
    <>
      <TextButton
        icon={Languages}
        label={languageName}
        accessibilityLabel={t('languageLabel', { language: languageName })}
        variant="captionStrong"
        onPress={openSheet}
      />
      {isSheetOpen && (
        <LanguageSheet
          title={t('languageTitle')}
          selectedLanguage={card.sourceLang}
          onSelect={selectLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
