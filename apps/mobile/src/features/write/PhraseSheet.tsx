import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OccasionPicker } from './OccasionPicker';
import { PhraseRow } from './PhraseRow';
import { AppText } from '../../components/AppText';
import { ListPanel } from '../../components/ListPanel';
import { Sheet } from '../../components/Sheet';
import type { Language } from '../../locales/languages';
import type { Occasion } from '../cards/card';
import { PHRASE_SECTIONS } from '../phrases/phraseCatalog';
import { getLocalizedPhrases } from '../phrases/phraseText';

interface Props {
  initialOccasion: Occasion;
  language: Language;
  onSelect(phraseText: string): void;
  onClose(): void;
}

/** The phrase ideas of one occasion, by section. Browsing another occasion changes no card. */
export function PhraseSheet({ initialOccasion, language, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation('write');
  const [occasion, setOccasion] = useState(initialOccasion);
  const phrases = getLocalizedPhrases(language).filter((phrase) => phrase.occasion === occasion);

  return (
    <Sheet title={t('phraseIdeas')} isFullHeight onClose={onClose}>
      <OccasionPicker selectedOccasion={occasion} onSelect={setOccasion} />
      <AppText variant="caption" color="textMuted">
        {t('phraseHint')}
      </AppText>
      {PHRASE_SECTIONS.map((section) => (
        <Fragment key={section}>
          <AppText role="heading" variant="bodyStrong">
            {t(`phraseSections.${section}`)}
          </AppText>
          <ListPanel>
            {phrases
              .filter((phrase) => phrase.section === section)
              .map((phrase) => (
                <PhraseRow
                  key={phrase.id}
                  phrase={phrase}
                  language={language}
                  onPress={() => onSelect(phrase.sourceText)}
                />
              ))}
          </ListPanel>
        </Fragment>
      ))}
    </Sheet>
  );
}
