import { getMonth, getMonthRange } from '../../../functions/domain/dates.js';
import { formatDateRange, formatDateTitle } from '../../../lib/format/dates.js';
import { i18n } from '../../../lib/i18n/index.js';

/** `Binnen 25 km van Zeist`, or `Binnen 25 km van huis` */
export function formatAreaCriteria({ place, radiusKm }) {
  return place
    ? i18n.t('search.overline', { radiusKm, placeName: place.placeName })
    : i18n.t('savedFilters.homeTitle', { radiusKm });
}

/** `Februari`, `8 t/m 19 februari` or `Vanaf 8 februari`, and null without dates */
export function formatDateCriteria({ dateFrom, dateTo }) {
  if (!dateTo) {
    return dateFrom ? i18n.t('search.fromDate', { date: dateFrom }) : null;
  }
  if (!dateFrom) {
    return i18n.t('search.untilDate', { date: dateTo });
  }
  const monthRange = getMonthRange(getMonth(dateFrom));
  const isWholeMonth = dateFrom === monthRange.dateFrom && dateTo === monthRange.dateTo;
  return isWholeMonth ? formatDateTitle(dateFrom, 'month') : formatDateRange(dateFrom, dateTo);
}
