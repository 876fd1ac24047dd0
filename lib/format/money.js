import { formatCents } from '../../functions/domain/money.js';
import { i18n } from '../i18n/index.js';

/** `€ 1.035,00` */
export function formatMoney(cents) {
  return formatCents(cents, i18n.language);
}
