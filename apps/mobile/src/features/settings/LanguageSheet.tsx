import type { ReactNode } from 'react';

import { LanguagePicker } from './LanguagePicker';
import { Sheet } from '../../components/Sheet';
import type { Language } from '../../locales/languages';

interface Props {
  title: string;
  selectedLanguage: Language;
  onSelect(language: Language): void;
  onClose(): void;
}

/** The language picker in a sheet that closes on selection. */
export function LanguageSheet({ title, selectedLanguage, onSelect, onClose }: Props): ReactNode {
  function selectLanguage(language: Language): void {
    onSelect(language);
    onClose();
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <LanguagePicker selectedLanguage={selectedLanguage} onSelect={selectLanguage} />
    </Sheet>
  );
}
