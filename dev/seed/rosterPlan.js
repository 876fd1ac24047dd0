import { getToday } from '../../functions/domain/amsterdamTime.js';
import {
  addDaysToDate,
  addMonthsToMonth,
  countDaysBetween,
  getMonth,
  getMonthRange,
  getWeekday,
  listDates,
} from '../../functions/domain/dates.js';
import { getWeekRange } from '../../functions/domain/rosterPlanning.js';

const WEEKEND_SLOTS = {
  dayLead: { post: 'Regiearts', type: 'weekend', start: '08:00', end: '17:00' },
  dayVisits: { post: 'Visitearts', type: 'weekend', start: '08:00', end: '16:00' },
};
const DAILY_SLOTS = {
  eveningLead: { post: 'Regiearts', type: 'evening', start: '17:00', end: '23:00' },
  eveningVisits: { post: 'Visitearts', type: 'evening', start: '17:00', end: '23:00' },
  eveningClinic: { post: 'Consultarts', type: 'evening', start: '18:00', end: '00:00' },
  nightClinic: { post: 'Consultarts', type: 'night', start: '23:00', end: '08:00' },
  nightVisits: { post: 'Visitearts', type: 'night', start: '23:00', end: '08:00' },
  nightStandby: { post: 'Achterwacht', type: 'night', start: '23:00', end: '08:00' },
};

/** Holders by days from today and slot, where null is a vacancy. Every other slot follows the rotation. */
const FIXED_HOLDER_IDS = {
  0: {
    eveningLead: 'pieter',
    eveningVisits: 'lotte',
    eveningClinic: 'sanne',
    nightClinic: 'joost',
    nightVisits: null,
    nightStandby: 'eva',
  },
  4: { eveningVisits: null },
  5: { eveningClinic: 'marieke' },
  8: { eveningClinic: 'andre' },
  9: { nightClinic: null },
  16: { eveningClinic: null },
  23: { nightVisits: null, eveningVisits: null },
};
const DRAFT_VACANCY_INTERVAL = 4;

/** Returns the week of drafts that follows the published roster: the first whole week after next month. */
export function getDraftWeek() {
  const nextMonth = addMonthsToMonth(getMonth(getToday(Date.now())), 1);
  return getWeekRange(addDaysToDate(getMonthRange(nextMonth).dateTo, 7));
}

export function getDateFromToday(dayCount) {
  return addDaysToDate(getToday(Date.now()), dayCount);
}

export function getSeedEntryId(dayCount, slotName) {
  return `${getDateFromToday(dayCount)}-${slotName}`;
}

/**
 * Returns the entries from the start of last month to the end of the draft week, with `userIds` taking turns.
 * `isAvailable(userId, date)` makes the rotation skip a member.
 */
export function planRosterEntries(userIds, isAvailable) {
  const today = getToday(Date.now());
  const draftWeek = getDraftWeek();
  const rotation = [...userIds];

  function takeNextUserId(date, excludedIds) {
    // Skipping a few members by weekday keeps anyone from always getting the same slot.
    const firstIndex = getWeekday(date) % 4;
    const index = rotation.findIndex(
      (userId, userIndex) => userIndex >= firstIndex && !excludedIds.includes(userId) && isAvailable(userId, date),
    );
    rotation.push(...rotation.splice(index, 1));
    return rotation.at(-1);
  }

  return listDates(`${addMonthsToMonth(getMonth(today), -1)}-01`, draftWeek.dateTo).flatMap((date) => {
    const dayCount = countDaysBetween(today, date);
    const fixedIds = FIXED_HOLDER_IDS[dayCount] ?? {};
    const nearbyFixedIds = [-1, 0, 1].flatMap((offset) => Object.values(FIXED_HOLDER_IDS[dayCount + offset] ?? {}));
    const status = date < draftWeek.dateFrom ? 'published' : 'draft';
    const slots = getWeekday(date) > 5 ? { ...WEEKEND_SLOTS, ...DAILY_SLOTS } : DAILY_SLOTS;

    return Object.entries(slots).map(([slotName, slot], index) => {
      const entry = { id: getSeedEntryId(dayCount, slotName), ...slot, date, status };
      if (slotName in fixedIds) {
        return { ...entry, userId: fixedIds[slotName] };
      }
      const isVacant = status === 'draft' && (getWeekday(date) - 1 + index) % DRAFT_VACANCY_INTERVAL === 0;
      return { ...entry, userId: isVacant ? null : takeNextUserId(date, nearbyFixedIds) };
    });
  });
}
