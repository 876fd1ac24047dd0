import { buildSavedFilter } from '../../functions/domain/savedFilters.js';
import { buildNotification } from '../../functions/src/infrastructure/notifications.js';
import { backend, deliverTrigger } from './backend.js';
import {
  createPoster,
  createSeries,
  createShift,
  createUser,
  findRecords,
  generateTestId,
  getRelativeDate,
  storeRecord,
  storeRecords,
} from './factories.js';

/** A filter of 30 km around the user's home with notifications on, unless the options say otherwise. */
export function createSavedFilter(account, { index = 0, notify = true, ...fields } = {}) {
  const criteria = { nameText: null, place: null, radiusKm: 30, dateFrom: null, dateTo: null, types: [], ...fields };
  return storeRecord('savedFilters', {
    id: `${account.id}_${index}`,
    ...buildSavedFilter({ account, criteria, notify }),
  });
}

/** An unread digest, unless `fields` say otherwise. Nothing is pushed. */
export function createNotification(user, fields) {
  const defaults = { userId: user.id, kind: 'alert_digest', path: 'inbox', parameters: { count: 1 } };
  return storeRecord('notifications', buildNotification({ ...defaults, ...fields }, Date.now()));
}

/** A user with a push token who lives where `poster` does. */
export function createNeighbour({ homeLat, homeLon }, fields = {}) {
  return createUser({ homeLat, homeLon, pushToken: generateTestId(), ...fields });
}

/** A poster, and a locum nearby with one saved filter. */
export async function createAlertScenario({ filterFields, locumFields } = {}) {
  const poster = await createPoster();
  const locum = await createNeighbour(poster, locumFields);
  return { poster, locum, filter: await createSavedFilter(locum, filterFields) };
}

/** Returns `dateCount` consecutive dates, starting a week from today. */
export function listFutureDates(dateCount) {
  return Array.from({ length: dateCount }, (_, index) => getRelativeDate(7 + index));
}

export function markDatesBusy(user, dates) {
  const buildDay = (date) => ({ id: `${user.id}_${date}`, userId: user.id, date, status: 'busy', dayParts: [] });
  return storeRecords('availability', dates.map(buildDay));
}

export function deliverShiftCreated(shift) {
  return deliverTrigger('onShiftCreated', `shifts/${shift.id}`);
}

/** Stores a shift and delivers its trigger. */
export async function postShift(poster, fields) {
  const shift = await createShift(poster, fields);
  await deliverShiftCreated(shift);
  return shift;
}

/** Stores a series and delivers the trigger of every shift. */
export async function postSeries(poster, dates, fields) {
  const shifts = await createSeries(poster, dates, fields);
  await Promise.all(shifts.map(deliverShiftCreated));
  return shifts;
}

export function listPushPayloads(user) {
  return backend.push.sends.filter((send) => send.token === user.pushToken).map((send) => send.payload);
}

export function listInbox(user, filters) {
  return findRecords('notifications', { userId: user.id, ...filters });
}
