import { addDaysToDate, getWeekday } from './dates.js';

/** Gauss's Easter algorithm with the constants for 1900–2099. */
function getEasterSunday(year) {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const correction = fullMoonOffset >= 28 && sundayOffset === 6 ? 7 : 0;
  return addDaysToDate(`${year}-03-22`, fullMoonOffset + sundayOffset - correction);
}

function getHolidaysByDate(year) {
  const easterSunday = getEasterSunday(year);
  const kingsDay = getWeekday(`${year}-04-27`) === 7 ? `${year}-04-26` : `${year}-04-27`;
  return {
    [`${year}-01-01`]: 'newYear',
    [addDaysToDate(easterSunday, -2)]: 'goodFriday',
    [easterSunday]: 'easterSunday',
    [addDaysToDate(easterSunday, 1)]: 'easterMonday',
    [kingsDay]: 'kingsDay',
    [`${year}-05-05`]: 'liberationDay',
    [addDaysToDate(easterSunday, 39)]: 'ascensionDay',
    [addDaysToDate(easterSunday, 49)]: 'whitSunday',
    [addDaysToDate(easterSunday, 50)]: 'whitMonday',
    [`${year}-12-25`]: 'christmasDay',
    [`${year}-12-26`]: 'boxingDay',
  };
}

/** Returns the key of the Dutch public holiday on `date`, or null. */
export function findPublicHoliday(date) {
  return getHolidaysByDate(Number(date.slice(0, 4)))[date] ?? null;
}
