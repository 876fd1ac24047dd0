// A candidate is a `sent` response with its coverage. A plan lists at most one candidate per shift.
import { groupByKey } from './arrays.js';
import { comparePeriods, hasOverlap } from './periods.js';
import { getCoverage } from './responses.js';

export const NO_PLAN_EDITS = { pinnedIds: [], excludedIds: [] };

function getWindowKey({ availDate, availFrom, availTo }) {
  return `${availDate} ${availFrom} ${availTo}`;
}

/** Returns the candidates for `shifts`, in shift order. Coverage is computed once per distinct window. */
export function listSeriesCandidates(shifts, responses) {
  const sentResponses = responses.filter((response) => response.status === 'sent');
  const responsesByShiftId = groupByKey(sentResponses, (response) => response.shiftId);
  return shifts.flatMap((shift) =>
    [...groupByKey(responsesByShiftId.get(shift.id) ?? [], getWindowKey).values()].flatMap((windowResponses) => {
      const coverage = getCoverage(windowResponses[0], shift);
      return coverage.coveredPeriod ? windowResponses.map((response) => ({ ...response, ...coverage })) : [];
    }),
  );
}

/** Returns the pinned one of a shift's `candidates`, or else all those that cover the most minutes. */
function listBestCandidates(candidates, pinnedIds) {
  const pinnedCandidate = candidates.find((candidate) => pinnedIds.includes(candidate.id));
  if (pinnedCandidate) {
    return [pinnedCandidate];
  }
  const maxMinutes = Math.max(...candidates.map((candidate) => candidate.coveredMinutes));
  return candidates.filter((candidate) => candidate.coveredMinutes === maxMinutes);
}

/** Returns the candidate of the first of `userIds` who has one, or undefined. */
function findCandidate(candidates, userIds) {
  return userIds.map((userId) => candidates.find((candidate) => candidate.userId === userId)).find(Boolean);
}

/** Returns the user who appears in the most lists. A tie goes to the earliest response. */
function findMostAvailableUserId(candidateLists) {
  const users = [...groupByKey(candidateLists.flat(), (candidate) => candidate.userId)].map(([userId, candidates]) => ({
    userId,
    shiftCount: candidates.length,
    createdAt: Math.min(...candidates.map((candidate) => candidate.createdAt)),
  }));
  return users.sort((left, right) => right.shiftCount - left.shiftCount || left.createdAt - right.createdAt)[0].userId;
}

/** Greedy set cover: returns users who together appear in every list, in the order of choice. */
function chooseUserIds(candidateLists) {
  if (candidateLists.length === 0) {
    return [];
  }
  const userId = findMostAvailableUserId(candidateLists);
  return [userId, ...chooseUserIds(candidateLists.filter((candidates) => !findCandidate(candidates, [userId])))];
}

/** An early greedy choice is redundant when the later choices together cover all of its shifts. */
function removeRedundantUserIds(userIds, candidateLists) {
  let keptIds = userIds;
  for (const userId of [...userIds].reverse()) {
    const otherIds = keptIds.filter((keptId) => keptId !== userId);
    if (candidateLists.every((candidates) => findCandidate(candidates, otherIds))) {
      keptIds = otherIds;
    }
  }
  return keptIds;
}

/** Returns two planned candidates of one user that overlap, a pinned one first, or null. */
function findDoubleBooking(plan, pinnedIds) {
  const previousByUserId = new Map();
  for (const candidate of [...plan].sort((left, right) => comparePeriods(left.coveredPeriod, right.coveredPeriod))) {
    const previous = previousByUserId.get(candidate.userId);
    if (previous && hasOverlap(previous.coveredPeriod, candidate.coveredPeriod)) {
      return pinnedIds.includes(candidate.id) ? [candidate, previous] : [previous, candidate];
    }
    previousByUserId.set(candidate.userId, candidate);
  }
  return null;
}

/**
 * Proposes who takes which shift: each gets its best cover, from as few users as a greedy choice finds, and
 * nobody gets two overlapping shifts. `pinnedIds` are responses to keep, and `excludedIds` responses to ignore.
 */
export function planSeriesCoverage(candidates, { pinnedIds, excludedIds } = NO_PLAN_EDITS) {
  const eligibleCandidates = candidates.filter((candidate) => !excludedIds.includes(candidate.id));
  const candidateLists = [...groupByKey(eligibleCandidates, (candidate) => candidate.shiftId).values()].map(
    (shiftCandidates) => listBestCandidates(shiftCandidates, pinnedIds),
  );
  const userIds = removeRedundantUserIds(chooseUserIds(candidateLists), candidateLists);
  const plan = candidateLists.map((shiftCandidates) => findCandidate(shiftCandidates, userIds));

  const doubleBooking = findDoubleBooking(plan, pinnedIds);
  if (!doubleBooking) {
    return plan;
  }
  const [kept, dropped] = doubleBooking;
  return planSeriesCoverage(eligibleCandidates, { pinnedIds: [...pinnedIds, kept.id], excludedIds: [dropped.id] });
}

/**
 * Returns the edits after the poster gives one user exactly `chosenIds` of their `userCandidates`. The shifts
 * that the user loses are planned again, and the rest of `plan` stays. Choosing none leaves the user out.
 */
export function changeUserShifts(edits, { plan, userCandidates, chosenIds }) {
  const chosenShiftIds = userCandidates.filter(({ id }) => chosenIds.includes(id)).map(({ shiftId }) => shiftId);
  const plannedIds = plan.filter(({ shiftId }) => !chosenShiftIds.includes(shiftId)).map(({ id }) => id);
  const removedIds = userCandidates
    .map(({ id }) => id)
    .filter((id) => chosenIds.length === 0 || plannedIds.includes(id));
  return {
    pinnedIds: [...chosenIds, ...plannedIds.filter((id) => !removedIds.includes(id))],
    excludedIds: [...removedIds, ...edits.excludedIds.filter((id) => !chosenIds.includes(id))],
  };
}
