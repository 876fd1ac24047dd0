import { splitIntoChunks } from '../../domain/arrays.js';
import { getEarliestActiveDate, hasEnded } from '../../domain/periods.js';
import { listRecords } from '../infrastructure/records.js';
import { cancelEntryShifts, loadEntryShifts } from './operations/cancelEntryShifts.js';
import { cancelShift } from './operations/cancelShift.js';
import { setResponseStatus } from './operations/changeResponses.js';
import { setEntryHolder } from './operations/moveEntry.js';
import { loadMatchDetails, reopenShift } from './operations/reopenShift.js';
import { addCoordinatorEvents, addPosterEvent, addShiftEvent } from './state/events.js';
import { loadOrganisations, loadShiftDetails } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { findEntryLockReason, listResponses, listResponsibleUserIds } from './state/selectors.js';

const ITEMS_PER_TRANSACTION = 500;

/** Returns `{ shiftId }` for each shift that involves the user, followed by `{ entryId }` for each entry. */
async function listWorkItems({ firestore, now }, { userId, orgId }) {
  const listUpcoming = (query, dateField = 'date') =>
    listRecords(query.where(dateField, '>=', getEarliestActiveDate(now)));
  const createOwnQuery = (collectionName, userField) =>
    firestore.collection(collectionName).where(userField, '==', userId);

  const [postedShifts, matchedShifts, responses, entries] = await Promise.all([
    listUpcoming(createOwnQuery('shifts', 'posterId')),
    listUpcoming(createOwnQuery('shifts', 'matchedUserId')),
    listUpcoming(createOwnQuery('responses', 'userId').where('status', '==', 'sent'), 'shift.date'),
    listUpcoming(createOwnQuery('rosterEntries', 'userId').where('status', 'in', ['draft', 'published'])),
  ]);
  const items = [
    ...[...postedShifts, ...matchedShifts].map((shift) => ({ shiftId: shift.id, orgId: shift.organisationId })),
    ...responses.map((response) => ({ shiftId: response.shiftId, orgId: response.organisationId })),
    ...entries.map((entry) => ({ entryId: entry.id, orgId: entry.orgId })),
  ];
  return items.filter((item) => orgId === null || item.orgId === orgId);
}

function releaseShift(state, shift, userId) {
  listResponses(state, shift, ['sent'])
    .filter((response) => response.userId === userId)
    .forEach((response) => setResponseStatus(state, response, 'withdrawn'));

  // A filled roster shift is its new holder's work for the organisation, so it does not depend on its poster.
  const dependsOnPoster = shift.status === 'open' || (shift.status === 'filled' && !shift.rosterEntryId);
  if (shift.posterId === userId && dependsOnPoster) {
    cancelShift(state, shift);
    for (const recipientId of listResponsibleUserIds(state, shift)) {
      addShiftEvent(state, shift, { userId: recipientId, kind: 'offer_cancelled', variant: 'released' });
    }
  }
  if (shift.matchedUserId === userId && !findEntryLockReason(state, shift)) {
    reopenShift(state, shift, { isLocumWithdrawing: true });
    addPosterEvent(state, shift, { kind: 'match_released', path: `shifts/${shift.id}/responses` });
  }
}

function releaseEntry(state, entry, userId) {
  if (entry.userId !== userId || entry.invoiceId) {
    return;
  }
  cancelEntryShifts(state, entry);
  setEntryHolder(state, entry, null);
  if (entry.status === 'published') {
    addCoordinatorEvents(state, entry, { kind: 'roster_vacated' });
  }
}

async function releaseItems(state, items, userId) {
  const [shifts, entries] = await Promise.all([
    state.shifts.loadByIds(items.map((item) => item.shiftId)),
    state.rosterEntries.loadByIds(items.map((item) => item.entryId)),
  ]);
  const orgIds = items.map((item) => item.orgId);
  const matchedShifts = shifts.filter((shift) => shift.matchedUserId === userId);
  await Promise.all([
    loadShiftDetails(state, shifts),
    loadEntryShifts(state, entries),
    loadOrganisations(state, orgIds),
  ]);
  await loadMatchDetails(state, matchedShifts);

  const isUpcoming = (period) => !hasEnded(period, state.now);
  shifts.filter(isUpcoming).forEach((shift) => releaseShift(state, shift, userId));
  entries.filter(isUpcoming).forEach((entry) => releaseEntry(state, entry, userId));
}

/**
 * Cancels the shifts of `userId` that have not ended, withdraws their responses, releases their matches and
 * roster entries, and tells everyone else concerned. With an `orgId`, only that organisation's work is released.
 *
 * Call it after changing the account status or the membership, which stops new work. It is safe to repeat.
 */
export async function releaseUserWork(context, { userId, orgId = null }) {
  // The action runs on behalf of the released user, so a verifier or coordinator who is affected is told too.
  const releaseContext = { ...context, user: { id: userId }, requestId: null };
  const items = await listWorkItems(context, { userId, orgId });
  for (const chunk of splitIntoChunks(items, ITEMS_PER_TRANSACTION)) {
    await runPlanningAction(releaseContext, (state) => releaseItems(state, chunk, userId));
  }
  if (orgId === null) {
    await context.firestore.doc(`bookingLocks/${userId}`).delete();
  }
}
