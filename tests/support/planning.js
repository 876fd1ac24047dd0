// Scenarios, calls and readers that the matching and roster tests share.
import { formatNotification } from '../../functions/domain/notifications/formatNotification.js';
import { callFunction } from './backend.js';
import {
  createMember,
  createOrganisation,
  createPoster,
  createResponse,
  createRosterEntry,
  createShift,
  createUser,
  findRecords,
  readRecord,
} from './factories.js';

export const MORNING = { availFrom: '08:00', availTo: '12:00' };
export const AFTERNOON = { availFrom: '13:00', availTo: '17:00' };
export const EVENING_TIMES = { type: 'evening', start: '17:00', end: '23:00' };
export const NIGHT_TIMES = { type: 'night', start: '23:00', end: '08:00' };

export const readShift = (shift) => readRecord(`shifts/${shift.id}`);
export const readResponse = (response) => readRecord(`responses/${response.id}`);
export const readEntry = (entry) => readRecord(`rosterEntries/${entry.id}`);
export const listIds = (records) => records.map((record) => record.id);
export const listSkipReasons = ({ skipped }) => skipped.map((item) => item.reason);

/** Returns the user's notifications with their English `title` and `body`. */
async function readInbox(user) {
  const notifications = await findRecords('notifications', { userId: user.id });
  return notifications.map((notification) => ({ ...notification, ...formatNotification(notification, 'en') }));
}

/** Returns `kind:count` for each of the user's notifications, sorted. */
export async function summariseInbox(user) {
  return (await readInbox(user)).map(({ kind, parameters }) => `${kind}:${parameters.count}`).sort();
}

export async function findNotification(user, kind) {
  return (await readInbox(user)).find((notification) => notification.kind === kind);
}

/** Calls `matchResponse`, and returns the remainder shifts. */
export async function matchResponse(user, response, options = {}) {
  const { remainderIds } = await callFunction(user, 'matchResponse', { responseId: response.id, ...options });
  return Promise.all(remainderIds.map((id) => readShift({ id })));
}

export function undoMatch(user, shift, options = {}) {
  return callFunction(user, 'undoMatch', { shiftId: shift.id, ...options });
}

export function updateShifts(user, shifts, changes) {
  return callFunction(user, 'updateShifts', { shiftIds: listIds(shifts), changes });
}

export function cancelShifts(user, shifts) {
  return callFunction(user, 'cancelShifts', { shiftIds: listIds(shifts) });
}

/** Calls a roster callable that takes `entryIds`, for the organisation of the first entry. */
export function callWithEntries(user, name, entries, options = {}) {
  return callFunction(user, name, { orgId: entries[0].orgId, entryIds: listIds(entries), ...options });
}

export function saveEntries(user, entries) {
  return callFunction(user, 'saveRosterEntries', {
    orgId: entries[0].orgId,
    entries: entries.map(({ id, post, type, date, start, end, userId }) => ({
      id,
      post,
      type,
      date,
      start,
      end,
      userId,
    })),
  });
}

/** Offers `entry`, and returns its shift. */
export async function offerEntry(user, entry) {
  const { shiftIds } = await callWithEntries(user, 'offerRosterEntries', [entry]);
  return readShift({ id: shiftIds[0] });
}

/** An open shift with a response from `locum` (for `window`) and one from `otherLocum` (for `otherWindow`). */
export async function createContestedShift({ window, otherWindow, shiftFields } = {}) {
  const [poster, locum, otherLocum] = await Promise.all([createPoster(), createUser(), createUser()]);
  const shift = await createShift(poster, shiftFields);
  const response = await createResponse(locum, shift, window);
  const otherResponse = await createResponse(otherLocum, shift, otherWindow);
  return { poster, locum, otherLocum, shift, response, otherResponse };
}

/** A contested shift after the poster matched `locum`, with the `remainders` of that match. */
export async function createMatch(options) {
  const scenario = await createContestedShift(options);
  return { ...scenario, remainders: await matchResponse(scenario.poster, scenario.response) };
}

/** An organisation with a coordinator and two members, and a published evening `entry` of `holder`. */
export async function createRosterTeam() {
  const organisation = await createOrganisation();
  const addMember = (userFields, membershipFields) => createMember(organisation, membershipFields, userFields);
  const [coordinator, holder, colleague] = await Promise.all([
    addMember({ name: 'Pieter Smit', role: 'staff' }, { role: 'coordinator' }),
    addMember({ name: 'Joost Mulder' }),
    addMember({ name: 'Lotte Visser' }),
  ]);
  const entry = await createRosterEntry(organisation, holder);
  return { organisation, coordinator, holder, colleague, entry, addMember };
}

/** A roster team in which `holder` offered the entry and `colleague` responded, for `window`. */
export async function createOffer(window) {
  const team = await createRosterTeam();
  const shift = await offerEntry(team.holder, team.entry);
  return { ...team, shift, response: await createResponse(team.colleague, shift, window) };
}

/** An offer after `holder` matched `colleague`, with the `remainders` of that match. */
export async function createTakeover(window, options) {
  const offer = await createOffer(window);
  return { ...offer, remainders: await matchResponse(offer.holder, offer.response, options) };
}
