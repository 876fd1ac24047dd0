import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { parseISO } from 'date-fns/parseISO';

const DATE_LOCALES = { nl, en: enGB };

export const DATE_PATTERNS = {
  shortDate: 'EEEEEE d MMM', // ma 8 feb
  longDate: 'EEEE d MMMM', // maandag 8 februari
  fullDate: 'd MMMM yyyy', // 8 februari 2027
  mediumDate: 'd MMM yyyy', // 8 feb 2027
  dayMonth: 'd MMMM', // 8 februari
  weekdayDay: 'EEEEEE d', // ma 8
  day: 'd',
  weekday: 'EEEE',
  shortWeekday: 'EEEEEE',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
};

/** Formats a `YYYY-MM-DD` date or `YYYY-MM` month. `style` is a key of `DATE_PATTERNS`. */
export function formatLocalisedDate(date, style, language) {
  // English abbreviates weekdays to three letters, Dutch to two.
  const pattern = language === 'en' ? DATE_PATTERNS[style].replace('EEEEEE', 'EEE') : DATE_PATTERNS[style];
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] }).replace('.', '');
}
