import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n, DEFAULT_LANGUAGE, LANGUAGE_NAMES } from '../locales';
import { useDependencies } from './DependenciesContext';
import { useSession } from './SessionContext';
import { createFormatters } from '../utils/formatters';

const FormattersContext = createContext(null);

/** The language is the account's, or the phone's while nobody is signed in. */
export function LocaleProvider({ children }) {
  const { system } = useDependencies();
  const { user } = useSession();
  const language =
    system.useLanguages(user?.locale).find((code) => code in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(language, i18n.t), [language, i18n]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters() {
  return useContext(FormattersContext);
}
