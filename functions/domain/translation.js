import { createInstance } from 'i18next';

import { DATE_PATTERNS, formatLocalisedDate } from './dateFormats.js';

/**
 * Returns an i18next instance with each language's bundles merged. Texts can format a date with any key of
 * `DATE_PATTERNS`, as in `{{date, shortDate}}`.
 */
export function createTranslations(bundlesByLanguage) {
  const i18n = createInstance();
  i18n.init({
    lng: 'nl',
    fallbackLng: false,
    resources: {},
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) => console.error(`No translation for key=${key} in ${languages}`),
  });
  for (const [language, bundles] of Object.entries(bundlesByLanguage)) {
    bundles.forEach((bundle) => i18n.addResourceBundle(language, 'translation', bundle, true));
  }
  for (const style of Object.keys(DATE_PATTERNS)) {
    i18n.services.formatter.add(style, (date, language) => formatLocalisedDate(date, style, language));
  }
  return i18n;
}
