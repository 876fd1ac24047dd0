import { createTranslations } from '../domain/translation.js';
import { ENGLISH_BUNDLES } from './en/index.js';
import { DUTCH_BUNDLES } from './nl/index.js';

const i18n = createTranslations({ nl: DUTCH_BUNDLES, en: ENGLISH_BUNDLES });

/** Returns `t` for the notification and PDF texts in `language`. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
