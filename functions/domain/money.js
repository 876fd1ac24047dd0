// An amount is an integer number of euro cents.
import { removeInvisibleCharacters } from './text.js';

const SEPARATORS_BY_LANGUAGE = { nl: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } };
const NO_BREAK_SPACE = '\u00a0';

const AMOUNT_PATTERNS = [
  /^(\d{1,9})(?:[.,](\d{0,2}))?$/, // 107,46 and 107.46
  /^(\d{1,3}(?:\.\d{3}){1,2}),(\d{0,2})$/, // 1.035,50
  /^(\d{1,3}(?:,\d{3}){1,2})\.(\d{0,2})$/, // 1,035.50
];

/** Drops the currency, and the dash that stands for zero cents in `85,-`. */
function normaliseAmountText(text) {
  return removeInvisibleCharacters(text)
    .replace(/^\s*(€|euro?)|(€|euro?)\s*$/i, '')
    .trim()
    .replace(/([.,]) ?[-–—=]{1,2}$/, '$1');
}

/** Returns the cents in a typed amount, or null. `getAmountErrorReason` gives the cause of a null. */
export function parseCents(text) {
  const amountText = normaliseAmountText(text);
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amountText)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, euros, decimals = ''] = match;
  return Number(euros.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

/** Returns the error reason for a `text` that `parseCents` refuses. */
export function getAmountErrorReason(text) {
  const amountText = normaliseAmountText(text);
  if (/^[-−]/.test(amountText)) {
    return 'AMOUNT_NEGATIVE';
  }
  // The separator in `1.035` can group thousands or start the decimals.
  if (/^\d{1,3}[.,]\d{3}$/.test(amountText)) {
    return 'AMOUNT_AMBIGUOUS';
  }
  return /^\d+[.,]\d{3,}$/.test(amountText) ? 'TOO_MANY_DECIMALS' : 'AMOUNT_INVALID';
}

/** `1035,00`, to prefill a field. Null gives an empty string. */
export function formatCentsInput(cents, language) {
  if (cents === null) {
    return '';
  }
  const digits = String(cents).padStart(3, '0');
  return digits.slice(0, -2) + SEPARATORS_BY_LANGUAGE[language].decimal + digits.slice(-2);
}

/** `€ 1.035,00` or `− € 0,01`, with no-break spaces. */
export function formatCents(cents, language) {
  const { group } = SEPARATORS_BY_LANGUAGE[language];
  const amountText = formatCentsInput(Math.abs(cents), language).replace(/\B(?=(\d{3})+\D)/g, group);
  return [...(cents < 0 ? ['−'] : []), '€', amountText].join(NO_BREAK_SPACE);
}
