import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from './LanguageRow';
import { searchLanguages } from './searchLanguages';
import { Icon } from '../../components/Icon';
import { ListPanel } from '../../components/ListPanel';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { loadResources } from '../../locales/i18n';
import { type Language, LANGUAGES } from '../../locales/languages';
import { useLanguage } from '../../locales/useLanguage';

interface Props {
  selectedLanguage: Language;
  onSelect(language: Language): void;
  onQueryChange?(query: string): void;
}

/** A search field and the language list. The language selected at mount stays first. */
export function LanguagePicker({ selectedLanguage, onSelect, onQueryChange }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const localizedNames = loadResources(useLanguage()).languages;
  const [orderedLanguages] = useState(() => [...new Set([selectedLanguage, ...LANGUAGES])]);
  const [query, setQuery] = useState('');
  const languages = searchLanguages(orderedLanguages, localizedNames, query);

  function changeQuery(text: string): void {
    setQuery(text);
    onQueryChange?.(text);
  }

  return (
    <>
      <TextField
        label={t('searchLanguages')}
        isLabelHidden
        placeholder={t('searchLanguages')}
        leading={<Icon icon={Search} color="textMuted" size={20} />}
        inputMode="search"
        autoCorrect={false}
        onChangeText={changeQuery}
      />
      {languages.length === 0 ? (
        <Notice tone="neutral" message={t('noLanguageFound')} />
      ) : (
        <ListPanel>
          {languages.map((language) => (
            <LanguageRow
              key={language}
              language={language}
              isSelected={language === selectedLanguage}
              onSelect={onSelect}
            />
          ))}
        </ListPanel>
      )}
    </>
  );
}
