import { useLocales } from 'expo-localization';
import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../lib/i18n/index.js';
import { useStoredState } from './useStoredState.js';

const LanguageContext = createContext(null);

export function LanguageProvider({ children }) {
  const [systemLocale] = useLocales();
  const systemLanguage = systemLocale.languageCode === 'en' ? 'en' : 'nl';
  const [preferredLanguage, setPreferredLanguage] = useStoredState('preferredLanguage');
  const language = preferredLanguage ?? systemLanguage;
  const value = useMemo(
    () => ({ language, preferredLanguage, setPreferredLanguage }),
    [language, preferredLanguage, setPreferredLanguage],
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  if (preferredLanguage === undefined) {
    return null;
  }
  return (
    <LanguageContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

/** Returns `{ language, preferredLanguage, setPreferredLanguage }`. A null preference follows the phone. */
export function useLanguage() {
  return useContext(LanguageContext);
}
