import { createTranslations } from '../../functions/domain/translation.js';
import { ENGLISH_BUNDLES } from './en/index.js';
import { DUTCH_BUNDLES } from './nl/index.js';

export const i18n = createTranslations({ nl: DUTCH_BUNDLES, en: ENGLISH_BUNDLES });
