// An availability day is `{ date, status, dayParts }`, where `status` is `available` or `busy`.
import { addDaysToDate } from './dates.js';
import { getDurationMinutes, intersectPeriods } from './periods.js';
import { DEFAULT_TIMES_BY_TYPE } from './shifts.js';

const TIMES_BY_DAY_PART = {
  day: DEFAULT_TIMES_BY_TYPE.practice_day,
  evening: DEFAULT_TIMES_BY_TYPE.evening,
  night: DEFAULT_TIMES_BY_TYPE.night,
};
// A practice day from 07:30 to 18:00 is still only a day.
const TOLERATED_OVERLAP_MINUTES = 120;

export const DAY_PARTS = Object.keys(TIMES_BY_DAY_PART);

/** Returns the day part that holds most of `shift`, and every other that holds more than two hours of it. */
function listRequiredDayParts(shift) {
  return [-1, 0, 1]
    .map((dayOffset) => addDaysToDate(shift.date, dayOffset))
    .flatMap((date) =>
      DAY_PARTS.map((dayPart) => {
        const overlap = intersectPeriods(shift, { date, ...TIMES_BY_DAY_PART[dayPart] });
        return { date, dayPart, minutes: overlap ? getDurationMinutes(overlap) : 0 };
      }),
    )
    .sort((left, right) => right.minutes - left.minutes)
    .filter(({ minutes }, index) => index === 0 || minutes > TOLERATED_OVERLAP_MINUTES);
}

export function isAvailableForShift(availabilityDays, shift) {
  return listRequiredDayParts(shift).every(({ date, dayPart }) =>
    availabilityDays.some((day) => day.date === date && day.status === 'available' && day.dayParts.includes(dayPart)),
  );
}

/** Returns the busy dates as bookings. They start with the day, so that the night before does not conflict. */
export function listBusyBookings(availabilityDays) {
  return availabilityDays
    .filter((day) => day.status === 'busy')
    .map(({ id, date }) => ({
      id,
      source: 'busy',
      type: 'other',
      date,
      start: TIMES_BY_DAY_PART.day.start,
      end: '00:00',
    }));
}
