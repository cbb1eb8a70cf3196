import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { CrashView } from '../components/CrashView';
import { createI18n } from '../locales/i18n';
import { selectLanguage } from '../locales/languages';

interface Props {
  /** The phone's languages. The stored language is unknown when storage cannot be read. */
  languageTags: string[];
  onRetry(): void;
}

export function StartupFailure({ languageTags, onRetry }: Props): ReactNode {
  const [i18n] = useState(() => createI18n(selectLanguage(languageTags)));

  return (
    <I18nextProvider i18n={i18n}>
      <CrashView onRetry={onRetry} />
    </I18nextProvider>
  );
}
