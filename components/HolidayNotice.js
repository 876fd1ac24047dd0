import { useTranslation } from 'react-i18next';

import { findPublicHoliday } from '../functions/domain/holidays.js';
import { formatDate } from '../lib/format/dates.js';
import { formatList } from '../lib/format/text.js';
import { Button, InlineAlert } from './ui/index.js';

/** Names the public holidays among the selected `dates`. Its link calls `onChange` with the other dates. */
export function HolidayNotice({ dates, onChange }) {
  const { t } = useTranslation();
  const holidays = dates
    .filter(findPublicHoliday)
    .map((date) =>
      t('dateSelection.holiday', { holiday: t(`holidays.${findPublicHoliday(date)}`), date: formatDate(date) }),
    );
  if (holidays.length === 0) {
    return null;
  }

  const removeHolidays = () => onChange(dates.filter((date) => !findPublicHoliday(date)));
  return (
    <InlineAlert
      tone="warning"
      icon="flag"
      message={t('dateSelection.holidays', { count: holidays.length, holidays: formatList(holidays) })}
      action={<Button variant="link" label={t('dateSelection.skipHolidays')} onPress={removeHolidays} />}
    />
  );
}
