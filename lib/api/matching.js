import { collection, getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';

import { comparePeriods } from '../../functions/domain/periods.js';
import { fetchRecords, watchRecords } from './records.js';
import { awaitRequest, callFunction } from './requests.js';
import { createShiftsQuery } from './shifts.js';

const RECENT_SHIFT_COUNT = 5;

/** The rules allow this for the poster through `posterId`, and for coordinators through `organisationId`. */
function createResponsesQuery(firebase, { posterId, organisationId }, ...constraints) {
  return query(
    collection(firebase.firestore, 'responses'),
    where('posterId', '==', posterId),
    where('organisationId', '==', organisationId),
    ...constraints,
  );
}

export function watchShiftResponses(firebase, shift, observer) {
  return watchRecords(createResponsesQuery(firebase, shift, where('shiftId', '==', shift.id)), observer);
}

/** Watches the `sent` responses to the series of `shift`. A single shift is its own series. */
export function watchSeriesResponses(firebase, shift, observer) {
  const seriesFilter = shift.seriesId ? where('seriesId', '==', shift.seriesId) : where('shiftId', '==', shift.id);
  return watchRecords(createResponsesQuery(firebase, shift, seriesFilter, where('status', '==', 'sent')), observer);
}

function createMatchedShiftsQuery(firebase, { posterId, locumId }, constraint) {
  return createShiftsQuery(
    firebase,
    where('posterId', '==', posterId),
    where('matchedUserId', '==', locumId),
    orderBy('date', 'desc'),
    constraint,
  );
}

/** Counts the shifts before `dateBefore` that `locumId` worked for `posterId`. The user must be one of the two. */
export async function countWorkedShifts(firebase, { dateBefore, ...parties }) {
  const shiftsQuery = createMatchedShiftsQuery(firebase, parties, where('date', '<', dateBefore));
  return (await awaitRequest(getCountFromServer(shiftsQuery))).data().count;
}

/** Returns the latest shifts on which the user and a colleague are matched, in either role, newest first. */
export async function fetchSharedShifts(firebase, { userId, colleagueId }) {
  const shiftLists = await Promise.all(
    [
      { posterId: userId, locumId: colleagueId },
      { posterId: colleagueId, locumId: userId },
    ].map((parties) => fetchRecords(createMatchedShiftsQuery(firebase, parties, limit(RECENT_SHIFT_COUNT)))),
  );
  return shiftLists
    .flat()
    .sort((left, right) => comparePeriods(right, left))
    .slice(0, RECENT_SHIFT_COUNT);
}

export function matchResponse(firebase, input) {
  return callFunction(firebase, 'matchResponse', input);
}

export function matchResponses(firebase, input) {
  return callFunction(firebase, 'matchResponses', input);
}

export function undoMatch(firebase, input) {
  return callFunction(firebase, 'undoMatch', input);
}

export function fetchMatchContact(firebase, shiftId) {
  return callFunction(firebase, 'getMatchContact', { shiftId });
}
