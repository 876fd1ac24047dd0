import { DAY_PARTS } from '../../../functions/domain/availability.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';
import { formatList } from '../../../lib/format/text.js';

export const AVAILABILITY_STYLES = {
  available: { tone: 'success', icon: 'check-circle' },
  busy: { tone: 'neutral', icon: 'slash' },
};

/** `dag en avond` */
export function formatDayParts(t, dayParts) {
  return formatList(
    DAY_PARTS.filter((dayPart) => dayParts.includes(dayPart)).map((dayPart) =>
      t(`availability.dayParts.${dayPart}`).toLowerCase(),
    ),
  );
}

/** Returns the calendar dots of `date`: one per booking or, on a free date, one for its availability. */
export function listAgendaMarks(t, { bookings, availabilityDays }, date) {
  const workMarks = bookings
    .filter((booking) => booking.date === date)
    .map(({ type }) => ({ tone: SHIFT_TYPE_STYLES[type].tone, label: t(`agenda.workTypes.${type}`) }));
  const availabilityMarks = availabilityDays
    .filter((day) => day.date === date)
    .map(({ status }) => ({ tone: AVAILABILITY_STYLES[status].tone, label: t(`availability.statuses.${status}`) }));
  return workMarks.length > 0 ? workMarks : availabilityMarks;
}
