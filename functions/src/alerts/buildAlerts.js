import { ACCESS } from '../../domain/access.js';
import { removeDuplicates, splitIntoChunks } from '../../domain/arrays.js';
import { getResponseId } from '../../domain/ids.js';
import { getRecord, getRecordsByIds } from '../infrastructure/records.js';
import { listAcceptedMemberships } from '../organisations/memberships.js';
import { MAX_DISJUNCTION_COUNT } from './findAlertMatches.js';

async function listVisibleShifts(firestore, { userId, shifts }) {
  if (shifts.every((shift) => shift.organisationId === null)) {
    return shifts;
  }
  const orgIds = (await listAcceptedMemberships(firestore, userId)).map((membership) => membership.orgId);
  return shifts.filter((shift) => shift.organisationId === null || orgIds.includes(shift.organisationId));
}

/** A count is billed as one read per 30 dates, where listing the documents would cost one per busy date. */
async function countBusyDates(firestore, userId, dates) {
  const busyQuery = firestore.collection('availability').where('userId', '==', userId).where('status', '==', 'busy');
  const snapshots = await Promise.all(
    splitIntoChunks(dates, MAX_DISJUNCTION_COUNT).map((dateChunk) =>
      busyQuery.where('date', 'in', dateChunk).count().get(),
    ),
  );
  return snapshots.reduce((total, snapshot) => total + snapshot.data().count, 0);
}

/** The partial match that creates a remainder has already notified the responders of its source shift. */
async function wasNotifiedByMatch(firestore, userId, { sourceShiftId }) {
  if (!sourceShiftId) {
    return false;
  }
  const response = await getRecord(firestore.doc(`responses/${getResponseId(sourceShiftId, userId)}`));
  return ['matched', 'declined'].includes(response?.status);
}

async function buildAlert(firestore, firstShiftId, match) {
  const { userId, filterId } = match;
  const shifts = await listVisibleShifts(firestore, match);
  const dates = removeDuplicates(shifts.map((shift) => shift.date));
  const count = dates.length - (await countBusyDates(firestore, userId, dates));
  if (count === 0 || (await wasNotifiedByMatch(firestore, userId, shifts[0]))) {
    return null;
  }
  const id = `alert_${firstShiftId}_${userId}`;
  const { id: shiftId, practiceName, placeName, type, date, start, end } = shifts[0];
  const candidates = shifts.map((shift) => ({ id: shift.id, date: shift.date }));
  return {
    id,
    userId,
    filterId,
    shiftId,
    kind: dates.length > 1 ? 'series_alert' : 'shift_alert',
    // Which of several candidates to open is decided at the tap, when earlier ones may have been filled.
    path: shifts.length > 1 ? `alerts/${id}` : `shifts/${shiftId}`,
    parameters: { practiceName, placeName, type, date, start, end, lastDate: dates.at(-1), count, candidates },
  };
}

/** Returns an alert for each match of a verified user who may see one of its shifts on a date not marked busy. */
export async function buildAlerts(firestore, { firstShiftId, matches }) {
  const userIds = matches.map((match) => match.userId);
  const users = await getRecordsByIds(firestore.collection('users'), userIds);
  const verifiedMatches = matches.filter((_, index) => ACCESS.verified(users[index]));
  const alerts = await Promise.all(verifiedMatches.map((match) => buildAlert(firestore, firstShiftId, match)));
  return alerts.filter(Boolean);
}
