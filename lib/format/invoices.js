import { formatLocalisedDate } from '../../functions/domain/dateFormats.js';
import { getMonth, getMonthRange } from '../../functions/domain/dates.js';
import { formatHours } from '../../functions/domain/hours.js';
import { sumTotalHours } from '../../functions/domain/invoiceTotals.js';
import { i18n } from '../i18n/index.js';
import { formatDate, formatDateRange, formatDateTitle } from './dates.js';
import { formatNumber } from './numbers.js';
import { capitaliseText, formatList, joinDetails } from './text.js';

/** `7,5 uur` or `0:50 uur`. Unlike `formatDuration` it never rounds, so the amount beside it can be checked. */
export function formatInvoiceHours(hours) {
  const groupedText = formatHours(hours, i18n.language).replace(/\d+/, (wholeHours) =>
    formatNumber(Number(wholeHours)),
  );
  return i18n.t('format.hours', { count: hours, hours: groupedText });
}

/** `Di 5 jan`, in any year: the invoice's period already names it. */
export function formatLineDate(date) {
  return capitaliseText(formatLocalisedDate(date, 'shortDate', i18n.language));
}

/** `Januari 2027` for a whole month, otherwise `8 t/m 19 februari` */
export function formatInvoicePeriod({ periodFrom, periodTo }) {
  const { dateFrom, dateTo } = getMonthRange(getMonth(periodFrom));
  const isWholeMonth = periodFrom === dateFrom && periodTo === dateTo;
  return isWholeMonth ? formatDateTitle(periodFrom, 'monthYear') : formatDateRange(periodFrom, periodTo);
}

/** `2027-0042 · januari` */
export function formatInvoiceReference({ number, periodFrom }) {
  return joinDetails(number, formatDate(periodFrom, 'month'));
}

/** `41 facturen · 812 uur` */
export function formatInvoicesSummary(invoices) {
  return joinDetails(i18n.t('invoices.count', { count: invoices.length }), formatInvoiceHours(sumTotalHours(invoices)));
}

/** `adres en IBAN` */
export function formatBillingDetails(details) {
  return formatList(details.map((detail) => i18n.t(`billing.details.${detail}`)));
}

/** `IBAN ontbreekt` */
export function formatMissingDetails(details) {
  return i18n.t('billing.missing', { count: details.length, details: formatBillingDetails(details) });
}
